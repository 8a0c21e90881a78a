import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../Theme/layout';
import {Card, Divider} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

/** `facts` are `{icon, value, label}`, side by side. */
export function KeyFacts({facts}) {
  if (facts.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      {facts.map(({icon, value, label}, index) => (
        <Fragment key={icon}>
          {index > 0 && <Divider isVertical />}
          <View accessible style={styles.fact}>
            <Icon name={icon} color="primary" />
            <Text variant="label" align="center">
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', paddingVertical: SPACING.md},
  fact: {flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: SPACING.xs},
});
