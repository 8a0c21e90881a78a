import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {SPACING} from '../../Theme/layout';
import {Card, Divider, RowGroup} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {Text} from '../Common/Text';

/** `facts` are `{icon, value, label}`, side by side, or in rows on a narrow screen. */
export function KeyFacts({facts}) {
  const isNarrow = useIsNarrowScreen();
  if (facts.length === 0) {
    return null;
  }
  if (isNarrow) {
    return (
      <RowGroup>
        {facts.map(({icon, value, label}) => (
          <ListRow
            key={icon}
            accessible
            icon={icon}
            title={value}
            subtitle={label}
            style={styles.row}
          />
        ))}
      </RowGroup>
    );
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
  row: {paddingVertical: SPACING.sm},
  fact: {flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: SPACING.xs},
});
