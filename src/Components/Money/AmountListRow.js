import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {joinDetails} from '../../Services/formatting';
import {ListRow} from '../Common/ListRow';
import {Text} from '../Common/Text';

/** A ListRow that ends in baht, with another currency under it. Large text puts both under the title. */
export function AmountListRow({bahtText, foreignText, subtitle, ...rowProps}) {
  if (useIsLargeText()) {
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails(bahtText, foreignText)}
        detail={subtitle}
        trailing={null}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      trailing={
        <View style={styles.amounts}>
          <Text variant="subheading" align="right">
            {bahtText}
          </Text>
          {Boolean(foreignText) && (
            <Text variant="caption" color="textSecondary" align="right">
              {foreignText}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({amounts: {maxWidth: '50%'}});
