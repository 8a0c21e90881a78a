import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectToday} from '../../Reducers/regionSelectors';
import {listStarterIdeas} from '../../Services/Plan/choices';
import {ROUTES} from '../../Services/routeNames';
import {CATEGORY_THEMES} from '../../Theme/categoryTheme';
import {SPACING} from '../../Theme/layout';
import {Chip} from '../Common/Chip';
import {Text} from '../Common/Text';

export function StarterIdeas() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const today = useSelector(selectToday);

  return (
    <View style={styles.container}>
      <Text variant="caption" color="textSecondary" align="center">
        {t('plan.ideas.title')}
      </Text>
      <View style={styles.ideas}>
        {listStarterIdeas(today).map(({id, category, choices}) => (
          <Chip
            key={id}
            label={t(`plan.ideas.${id}`)}
            icon={CATEGORY_THEMES[category].icon}
            iconColor={CATEGORY_THEMES[category].color}
            onPress={() => navigation.navigate(ROUTES.TRIP_FORM, {choices})}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm, marginTop: SPACING.xs},
  ideas: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
