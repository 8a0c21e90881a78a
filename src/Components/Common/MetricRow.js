import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {SPACING} from '../../Theme/layout';
import {Divider} from './Card';
import {Text} from './Text';

/** `metrics` are `{value, unit?, label}`, side by side in large figures. */
export function MetricRow({metrics, align}) {
  // Large text wraps the row, which would leave a divider at the end of a line.
  const hasDividers = !useIsLargeText();

  return (
    <View style={styles.row}>
      {metrics.map(({value, unit, label}, index) => (
        <Fragment key={label}>
          {hasDividers && index > 0 && <Divider isVertical />}
          <View accessible style={styles.metric}>
            <Text variant="metric" align={align}>
              {value}
              {unit && (
                <Text variant="label" color="textSecondary">{` ${unit}`}</Text>
              )}
            </Text>
            <Text variant="caption" color="textSecondary" align={align}>
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  metric: {flexGrow: 1, flexShrink: 1},
});
