import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {formatNumber} from '../../Services/formatting';
import {countCharacters, findLengthError} from '../../Services/postText';
import {SPACING} from '../../Theme/layout';
import {Text} from '../Common/Text';
import {TextField} from '../Common/TextField';

/** A field with a counter. Too short a text is an error only once `hasSubmitted`. */
export function PostTextField({value, limits, hasSubmitted, ...props}) {
  const {t, language} = useLocale();
  const errorName = findLengthError(value, limits);
  const isErrorVisible = errorName === 'tooLong' || (errorName && hasSubmitted);
  const maxLength = formatNumber(limits.maxLength, language);

  return (
    <View style={styles.field}>
      <TextField
        value={value}
        error={
          isErrorVisible &&
          t(`posts.${errorName}`, {count: limits.minLength, maxLength})
        }
        {...props}
      />
      <Text
        variant="caption"
        color={errorName === 'tooLong' ? 'danger' : 'textSecondary'}
        align="right">
        {formatNumber(countCharacters(value), language)} / {maxLength}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.xs}});
