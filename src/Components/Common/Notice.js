import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useTheme} from '../../Hooks/useTheme';
import {TONES} from '../../Theme/colors';
import {RADII, SPACING} from '../../Theme/layout';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

/** A tinted banner. `action` holds Button's props. */
export function Notice({
  icon,
  tone = 'warning',
  title,
  message,
  action,
  style,
}) {
  const {colors} = useTheme();
  const {color, backgroundColor} = TONES[tone];
  const isNarrow = useIsNarrowScreen();
  const button = action && (
    <Button
      variant="link"
      isSmall
      style={isNarrow ? styles.actionBelow : styles.action}
      {...action}
    />
  );

  return (
    <View
      style={[
        styles.notice,
        isNarrow && styles.stacked,
        {backgroundColor: colors[backgroundColor]},
        style,
      ]}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {Boolean(message) && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
        {isNarrow && button}
      </View>
      {!isNarrow && button}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  stacked: {alignItems: 'flex-start'},
  texts: {flex: 1},
  actionBelow: {alignSelf: 'flex-start', paddingHorizontal: 0},
  action: {maxWidth: '40%', paddingHorizontal: 0},
});
