import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {BackButton} from '../Common/BackButton';
import {Screen} from '../Common/Screen';
import {BaseMap} from './BaseMap';
import {MapOverlayInset, MapTopOverlay} from './MapOverlay';
import {MissingMapNotice} from './MissingMapNotice';

/** A full-screen map of `focusPoint` above a panel of `children`. `mapProps` go to BaseMap. */
export function MapScreenLayout({focusPoint, mapProps, actions, children}) {
  const {colors, isDark, shadows} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Screen statusBarStyle={isDark ? 'light-content' : 'dark-content'}>
      <BaseMap
        showsUserLocation
        attributionStyle={styles.attribution}
        {...mapProps}
      />
      <MapTopOverlay>
        <MapOverlayInset style={styles.buttons}>
          <BackButton variant="floating" />
          {actions}
        </MapOverlayInset>
        <MapOverlayInset>
          <MissingMapNotice point={focusPoint} />
        </MapOverlayInset>
      </MapTopOverlay>
      <View
        style={[
          styles.panel,
          shadows.floating,
          {
            backgroundColor: colors.surface,
            paddingBottom: Math.max(insets.bottom, SPACING.lg),
          },
        ]}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  attribution: {left: SCREEN_MARGIN, bottom: RADII.sheet + SPACING.sm},
  buttons: {flexDirection: 'row', justifyContent: 'space-between'},
  panel: {
    gap: SPACING.md,
    marginTop: -RADII.sheet,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
