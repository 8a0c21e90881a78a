import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../Theme/layout';

/** Controls over the top of a full-screen map. Touches between them reach the map. */
export function MapTopOverlay({children}) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.overlay, {top: insets.top + SPACING.sm}]}>
      {children}
    </View>
  );
}

/** Lays out children of an overlay within the side margins. */
export function MapOverlayInset({style, children}) {
  return <View style={[styles.inset, style]}>{children}</View>;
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
    paddingHorizontal: SPACING.xl,
    pointerEvents: 'box-none',
  },
});
