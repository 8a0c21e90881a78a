import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';

/** One column of controls over a map, so that none covers another. Touches between them reach the map. */
export function MapOverlay({bottomInset, children}) {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.overlay,
        {top: insets.top + SPACING.sm, bottom: bottomInset},
      ]}>
      {children}
    </View>
  );
}

/** Lays out children of an overlay within the side margins. */
export function MapOverlayInset({style, children}) {
  return <View style={[styles.inset, style]}>{children}</View>;
}

/** The part of an overlay that shrinks, and scrolls, when the overlay lacks room. */
export function MapNotices({children}) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.notices}
      contentContainerStyle={styles.noticeList}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  inset: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  notices: {flexGrow: 0, marginHorizontal: SCREEN_MARGIN},
  noticeList: {gap: SPACING.sm},
});
