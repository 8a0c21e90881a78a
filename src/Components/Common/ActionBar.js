import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useTheme} from '../../Hooks/useTheme';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Button} from './Button';

/** Sticky buttons at the foot of a screen. Each action holds Button's props. */
export function ActionBar({primaryAction, secondaryAction}) {
  const {colors} = useTheme();
  const isNarrow = useIsNarrowScreen();
  const insets = useSafeAreaInsets();
  // Without their icons, two buttons usually still share one line.
  const iconProps = isNarrow && secondaryAction && {icon: null};

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, SPACING.md),
        },
      ]}>
      {secondaryAction && (
        <Button
          variant="secondary"
          style={styles.button}
          {...secondaryAction}
          {...iconProps}
        />
      )}
      <Button style={styles.button} {...primaryAction} {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  button: {flexGrow: 1, flexShrink: 1},
});
