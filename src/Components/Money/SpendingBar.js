import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {EXPENSE_THEMES} from '../../Theme/moneyTheme';

/** One segment per category, as a share of the budget, or of the spending once that is larger. */
export function SpendingBar({summary: {categories, spentThb, totalThb}}) {
  const {colors} = useTheme();
  const fullThb = Math.max(spentThb, totalThb);

  return (
    <View
      aria-hidden
      style={[styles.bar, {backgroundColor: colors.surfaceMuted}]}>
      {categories.map(item => (
        <View
          key={item.category}
          style={[
            styles.segment,
            {
              width: `${(100 * item.spentThb) / fullThb}%`,
              backgroundColor: colors[EXPENSE_THEMES[item.category].color],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  segment: {flexShrink: 1, minWidth: 3},
});
