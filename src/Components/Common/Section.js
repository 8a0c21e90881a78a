import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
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
  const isLargeText = useIsLargeText();

  return (
    <View>
      <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
        <Text
          variant="heading"
          role="heading"
          style={isLargeText ? styles.wrappingTitle : styles.title}>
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
    columnGap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  wrappingHeader: {flexWrap: 'wrap', alignContent: 'center'},
  title: {flex: 1},
  wrappingTitle: {flexGrow: 1, flexShrink: 1},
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
