import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {
  MIN_TARGET_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../Theme/layout';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A checkbox when `isSelected` is given, and otherwise a button. */
export function Chip({
  label,
  icon,
  iconColor = 'textPrimary',
  trailingIcon,
  isSelected,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  const surface = isSelected
    ? {backgroundColor: colors.primaryStrong, borderColor: colors.primaryStrong}
    : {backgroundColor: colors.surface, borderColor: colors.border};

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, surface, style]}
      {...props}>
      {icon && (
        <Icon name={icon} size={18} color={isSelected ? color : iconColor} />
      )}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** Chips on one line that scrolls sideways. */
export function ChipRow({children}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({children}) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  label: {flexShrink: 1},
  row: {flexGrow: 0, flexShrink: 0},
  rowContent: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 2,
  },
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
