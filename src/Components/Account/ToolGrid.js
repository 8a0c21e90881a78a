import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {Text} from '../Common/Text';

const TOOLS = [
  {
    route: ROUTES.TRANSLATE,
    titleKey: 'translator.title',
    icon: 'language-outline',
    color: 'primary',
  },
  {
    route: ROUTES.PHRASEBOOK,
    titleKey: 'phrasebook.title',
    icon: 'book-outline',
    color: 'market',
  },
  {
    route: ROUTES.LESSONS,
    titleKey: 'lessons.title',
    icon: 'school-outline',
    color: 'temple',
  },
  {
    route: ROUTES.TRAILS,
    titleKey: 'trails.title',
    icon: 'trail-sign-outline',
    color: 'trail',
  },
  {
    route: ROUTES.RECORDER,
    titleKey: 'recorder.title',
    icon: 'radio-button-on',
    color: 'event',
  },
  {
    route: ROUTES.CONVERTER,
    titleKey: 'converter.title',
    icon: 'swap-horizontal',
    color: 'primary',
  },
  {
    route: ROUTES.BUDGETS,
    titleKey: 'budget.title',
    icon: 'wallet-outline',
    color: 'temple',
  },
  {
    route: ROUTES.PRICE_GUIDE,
    titleKey: 'prices.title',
    icon: 'pricetags-outline',
    color: 'market',
  },
  {
    route: ROUTES.WEATHER,
    titleKey: 'weather.shortTitle',
    icon: 'partly-sunny-outline',
    color: 'viewpoint',
  },
  {
    route: ROUTES.EVENTS,
    titleKey: 'events.title',
    icon: 'mdi:calendar-star',
    color: 'nightlife',
  },
  {
    route: ROUTES.DAY_PASSES,
    titleKey: 'dayPasses.title',
    icon: 'mdi:pool',
    color: 'dayPass',
  },
  {
    route: ROUTES.BUSES,
    titleKey: 'buses.title',
    icon: 'bus-outline',
    color: 'stay',
  },
  {
    route: ROUTES.CAMS,
    titleKey: 'cams.title',
    icon: 'videocam-outline',
    color: 'beach',
  },
  {
    route: ROUTES.EMERGENCY,
    titleKey: 'emergency.title',
    icon: 'medkit-outline',
    color: 'danger',
  },
];

export function ToolGrid() {
  const {t} = useLocale();
  const navigation = useNavigation();

  return (
    <View style={styles.grid}>
      {TOOLS.map(({route, titleKey, icon, color}) => (
        <Card
          key={route}
          onPress={() => navigation.navigate(route)}
          style={styles.tile}>
          <IconTile icon={icon} color={color} />
          <Text variant="label" align="center">
            {t(titleKey)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  tile: {
    flexBasis: '28%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
