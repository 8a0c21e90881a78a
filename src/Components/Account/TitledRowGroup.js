import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../Theme/layout';
import {RowGroup} from '../Common/Card';
import {Text} from '../Common/Text';

export function TitledRowGroup({title, children}) {
  return (
    <View style={styles.group}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.sm, paddingTop: SPACING.xs},
});
