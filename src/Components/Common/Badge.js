import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {TONES} from '../../Theme/colors';
import {RADII, SPACING} from '../../Theme/layout';
import {Icon} from './Icon';
import {Text} from './Text';

export function Badge({label, icon, tone = 'neutral', style}) {
  const {colors} = useTheme();
  const {color, backgroundColor} = TONES[tone];

  return (
    <View
      style={[styles.badge, {backgroundColor: colors[backgroundColor]}, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="micro" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.thumbnail,
  },
  label: {flexShrink: 1},
});
