import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../Theme/layout';
import {Divider} from './Card';
import {Text} from './Text';

/** `metrics` are `{value, label}`, side by side in large figures. */
export function MetricRow({metrics}) {
  return (
    <View style={styles.row}>
      {metrics.map(({value, label}, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider isVertical />}
          <View accessible style={styles.metric}>
            <Text variant="metric">{value}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  metric: {flexGrow: 1, flexShrink: 1},
});
