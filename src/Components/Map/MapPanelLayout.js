import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Screen} from '../Common/Screen';
import {BaseMap} from './BaseMap';
import {MapNotices, MapOverlay, MapOverlayInset} from './MapOverlay';

/**
 * A map under `top`, `notices` and `controls`, above a panel. The panel's `children` scroll when
 * they lack room, and its `footer` stays in view. `mapProps` go to BaseMap.
 */
export function MapPanelLayout({
  mapProps,
  top,
  notices,
  controls,
  footer,
  children,
}) {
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
        <MapOverlay bottomInset={RADII.sheet + SPACING.xxxl}>
          <MapOverlayInset>{top}</MapOverlayInset>
          <MapNotices>{notices}</MapNotices>
          {controls && (
            <MapOverlayInset style={styles.controls}>
              {controls}
            </MapOverlayInset>
          )}
        </MapOverlay>
      </View>
      <View style={[styles.panel, shadows.floating, panelStyle]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, marginBottom: -RADII.sheet},
  attribution: {left: SCREEN_MARGIN, bottom: RADII.sheet + SPACING.sm},
  controls: {flexDirection: 'row', alignItems: 'center', marginTop: 'auto'},
  panel: {
    maxHeight: '62%',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  content: {gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN},
});
