import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../Theme/layout';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {color: 'onPrimary', backgroundColor: 'primaryStrong'},
  secondary: {color: 'primaryStrong', backgroundColor: 'primarySubtle'},
  accent: {color: 'onAccent', backgroundColor: 'accent'},
  danger: {color: 'danger', backgroundColor: 'dangerSubtle'},
  link: {color: 'primary'},
  disabled: {color: 'textSecondary', backgroundColor: 'surfaceMuted'},
};

export function Button({
  label,
  accessibilityLabel,
  icon,
  variant = 'primary',
  isSmall = false,
  isDisabled = false,
  isBusy = false,
  onPress,
  style,
}) {
  const {colors} = useTheme();
  const {color, backgroundColor} = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        {backgroundColor: colors[backgroundColor]},
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text
        variant={isSmall ? 'label' : 'subheading'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  small: {minHeight: MIN_TARGET_SIZE},
  label: {flexShrink: 1},
});
