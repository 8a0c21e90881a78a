import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../Hooks/useTheme';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Screen} from '../Common/Screen';
import {BaseMap} from '../Map/BaseMap';
import {MapOverlayInset, MapTopOverlay} from '../Map/MapOverlay';

/** A live map between `top` and a panel of `children`. `controls` float above the panel. */
export function TrackingLayout({mapProps, top, controls, children}) {
  const {colors, isDark, shadows} = useTheme();
  const insets = useSafeAreaInsets();
  const panelStyle = {
    backgroundColor: colors.surface,
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
  };

  return (
    <Screen statusBarStyle={isDark ? 'light-content' : 'dark-content'}>
      <View style={styles.map}>
        <BaseMap attributionStyle={styles.attribution} {...mapProps} />
        <View style={styles.controls}>{controls}</View>
      </View>
      <MapTopOverlay>
        <MapOverlayInset>{top}</MapOverlayInset>
      </MapTopOverlay>
      <View style={[styles.panel, shadows.floating, panelStyle]}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, marginBottom: -RADII.sheet},
  attribution: {left: SCREEN_MARGIN, bottom: RADII.sheet + SPACING.sm},
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: RADII.sheet + SPACING.xxxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  panel: {
    gap: SPACING.md,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
