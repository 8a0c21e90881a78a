import {StyleSheet} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {MIN_TARGET_SIZE, RADII} from '../../Theme/layout';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  subtle: {color: 'primaryStrong', backgroundColor: 'primarySubtle'},
  primary: {color: 'onPrimary', backgroundColor: 'primaryStrong'},
  header: {color: 'onHeader', backgroundColor: 'headerControl'},
  floating: {color: 'textPrimary', backgroundColor: 'surface'},
  plain: {color: 'textSecondary'},
};

/** A round 44-point button. `label` is what a screen reader says; `children` replace the icon. */
export function IconButton({
  icon,
  label,
  variant = 'subtle',
  style,
  children,
  ...props
}) {
  const {colors, shadows} = useTheme();
  const {color, backgroundColor} = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        {backgroundColor: colors[backgroundColor]},
        variant === 'floating' && shadows.floating,
        style,
      ]}
      {...props}>
      {children ?? <Icon name={icon} size={22} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
