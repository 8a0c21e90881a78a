import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';
import {Text} from '../Common/Text';

export function ResultBar({matchCount, isNearestFirst, onToggleSort}) {
  const {t} = useLocale();

  return (
    <View style={styles.bar}>
      <Text variant="label" color="textSecondary" aria-live="polite">
        {t('places.count', {count: matchCount})}
      </Text>
      <Button
        variant="link"
        isSmall
        icon="swap-vertical"
        label={t(isNearestFirst ? 'places.nearestFirst' : 'places.recommended')}
        onPress={onToggleSort}
        style={styles.sortButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
  sortButton: {paddingHorizontal: 0},
});
