import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../Theme/layout';
import {getInputFont} from '../../Theme/typography';
import {Icon} from './Icon';
import {Text} from './Text';

export function FieldError({message}) {
  return message ? (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  ) : null;
}

/** `isInSheet` makes the enclosing Sheet rise above the keyboard. */
export function TextField({
  label,
  icon,
  error,
  isInSheet = false,
  ...inputProps
}) {
  const {language} = useLocale();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  const validBorderColor = isFocused ? colors.primary : colors.borderStrong;

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View
        style={[
          styles.frame,
          (isFocused || error) && styles.emphasized,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}>
        {icon && <Icon name={icon} color="primary" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            getInputFont(language),
            inputProps.multiline && styles.multiline,
            {color: colors.textPrimary},
          ]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.thumbnail,
  },
  emphasized: {borderWidth: 2, paddingHorizontal: SPACING.lg - 1},
  multiline: {minHeight: 132, maxHeight: 220, textAlignVertical: 'top'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
});
