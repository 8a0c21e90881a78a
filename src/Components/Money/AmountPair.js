import {StyleSheet, View} from 'react-native';

import {Text} from '../Common/Text';

/** The trailing figures of a row: baht, with another currency under it. */
export function AmountPair({bahtText, foreignText}) {
  return (
    <View style={styles.pair}>
      <Text variant="subheading" align="right">
        {bahtText}
      </Text>
      {Boolean(foreignText) && (
        <Text variant="caption" color="textSecondary" align="right">
          {foreignText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({pair: {maxWidth: '50%'}});
