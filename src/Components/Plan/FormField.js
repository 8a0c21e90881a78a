import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../Theme/layout';
import {Text} from '../Common/Text';
import {FieldError} from '../Common/TextField';

/** A titled group of a form, with a `hint` opposite the title. */
export function FormField({title, hint, error, children}) {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm, marginTop: SPACING.xs},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
