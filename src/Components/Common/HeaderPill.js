import {StyleSheet} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {MIN_TARGET_SIZE, RADII} from '../../Theme/layout';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A labelled button on the header gradient or the hero. */
export function HeaderPill({
  label,
  icon,
  hasChevron = false,
  variant = 'label',
  style,
  ...props
}) {
  const {colors} = useTheme();

  return (
    <Touchable
      style={[styles.pill, {backgroundColor: colors.headerControl}, style]}
      {...props}>
      {icon && <Icon name={icon} size={16} color="accent" />}
      <Text
        variant={variant}
        color="onHeader"
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={16} color="onHeader" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
  label: {flexShrink: 1},
});
