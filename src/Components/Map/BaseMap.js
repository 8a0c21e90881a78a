import {useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../Hooks/useAdapters';
import {useTheme} from '../../Hooks/useTheme';
import {selectInstalledPacks} from '../../Reducers/packsSlice';
import {
  selectIsServerReachable,
  selectLocalPosition,
} from '../../Reducers/regionSelectors';
import {getCenter, getZoom} from '../../Services/Map/bounds';
import {buildTileSource, findPackAt} from '../../Services/Map/tileSource';
import {LIGHT_COLORS} from '../../Theme/colors';
import {MapAttribution} from './MapAttribution';
import {buildUserMarker} from './markers';

const CASING_WIDTH = 2;
const DEFAULT_LINE_WIDTH = 5;
const OVERLAY_OPACITY = 0.7;
// The most detailed radar tiles that RainViewer's format offers.
const OVERLAY_MAX_NATIVE_ZOOM = 7;

function addCasing(
  {color = 'route', width = DEFAULT_LINE_WIDTH, ...line},
  colors,
) {
  const casing = {
    ...line,
    id: `${line.id}:casing`,
    color: colors.markerOutline,
    width: width + 2 * CASING_WIDTH,
  };
  return [
    ...(line.isDashed ? [] : [casing]),
    {...line, color: colors[color], width},
  ];
}

/**
 * Our map: the server's tiles, or an installed pack's when the server is out of reach.
 *
 * - `label` tells a screen reader what the map shows.
 * - `initialBounds`, `onBoundsChange(bounds)` and `ref.fitBounds(bounds)` use Services/Map/bounds.js.
 * - `onPan` is called when the user drags the map.
 * - `markers` come from ./markers.js: `{id, lat, lng, width, height, anchorY?, zIndex?, label?, content, onPress?}`.
 * - `lines` are `{id, points, color?, width?, isDashed?}`, with a colour name of the theme.
 * - `overlayTileUrl` is a `{z}/{x}/{y}` template drawn over the map.
 * - `attributionStyle` moves the credit clear of whatever covers the bottom left corner.
 */
export function BaseMap({
  ref,
  label,
  initialBounds,
  markers = [],
  lines = [],
  overlayTileUrl,
  isInteractive = true,
  showsUserLocation = false,
  attributionStyle,
  style,
  onBoundsChange,
  onLayout,
  onPan,
  onPress,
}) {
  const {MapView, apiUrl} = useAdapters();
  const {colors, isDark} = useTheme();
  const isMotionReduced = useReducedMotion();
  const {width} = useWindowDimensions();
  const isServerReachable = useSelector(selectIsServerReachable);
  const installedPacks = useSelector(selectInstalledPacks);
  const position = useSelector(state =>
    showsUserLocation ? selectLocalPosition(state) : null,
  );
  const [bounds, setBounds] = useState(initialBounds);
  const pack = isServerReachable
    ? null
    : findPackAt(installedPacks, getCenter(bounds), getZoom(bounds, width));
  // Packs hold only light tiles.
  const mapColors = pack ? LIGHT_COLORS : colors;

  function handleBoundsChange(newBounds) {
    setBounds(newBounds);
    onBoundsChange?.(newBounds);
  }

  return (
    <View
      onLayout={onLayout}
      style={[styles.map, {backgroundColor: mapColors.water}, style]}>
      {/* A sibling, because an accessible parent would hide the markers from screen readers. */}
      {label && (
        <View
          accessible
          role="img"
          aria-label={label}
          style={StyleSheet.absoluteFill}
        />
      )}
      <MapView
        ref={ref}
        initialBounds={initialBounds}
        tiles={buildTileSource({apiUrl, isDark, pack})}
        overlay={
          overlayTileUrl && {
            urlTemplate: overlayTileUrl,
            maxNativeZoom: OVERLAY_MAX_NATIVE_ZOOM,
            opacity: OVERLAY_OPACITY,
          }
        }
        markers={[
          ...markers,
          ...(position ? [buildUserMarker(position)] : []),
        ].map(marker => ({...marker, id: `${marker.id}:${isDark}`}))}
        lines={lines.flatMap(line => addCasing(line, mapColors))}
        isInteractive={isInteractive}
        isAnimated={!isMotionReduced}
        isDark={isDark && !pack}
        onBoundsChange={handleBoundsChange}
        onPan={onPan}
        onPress={onPress}
      />
      <MapAttribution style={attributionStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
});
