import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A titled block of a screen. `isFullBleed` lets a carousel reach the screen's edges. */
export function Section({
  title,
  actionLabel,
  onAction,
  isFullBleed = false,
  children,
}) {
  return (
    <View>
      <View style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {actionLabel && (
          <Touchable
            aria-label={`${actionLabel}: ${title}`}
            onPress={onAction}
            style={styles.action}>
            <Text variant="label" color="primary">
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={!isFullBleed && styles.insetContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: {flex: 1},
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  insetContent: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
});
