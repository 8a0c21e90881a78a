import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import NativeMapView, {Marker, Polyline, UrlTile} from 'react-native-maps';
import {resolvePath} from './fileSystem';

const TILE_SIZE_PX = 512;
const MIN_ZOOM = 9;
const MAX_ZOOM = 19;
const ANIMATION_DURATION_MS = 350;
const MARKER_DRAW_DURATION_MS = 500;
const DASH_PATTERN = [2, 10];
const Z_INDEXES = {tiles: 0, overlay: 1, lines: 2};

const toCoordinate = ({lat, lng}) => ({latitude: lat, longitude: lng});

function toRegion([west, south, east, north]) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function toBounds({latitude, longitude, latitudeDelta, longitudeDelta}) {
  return [
    longitude - longitudeDelta / 2,
    latitude - latitudeDelta / 2,
    longitude + longitudeDelta / 2,
    latitude + latitudeDelta / 2,
  ];
}

/** A marker's content is drawn once, so a marker whose look changes needs a new `id`. */
function MapMarker({marker}) {
  const {width, height, anchorY = 0.5} = marker;
  // Android redraws the marker's bitmap on every frame while this is true.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setTracksViewChanges(false),
      MARKER_DRAW_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(marker)}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={{x: 0.5, y: anchorY}}
      centerOffset={{x: 0, y: (0.5 - anchorY) * height}}
      zIndex={marker.zIndex}
      tracksViewChanges={tracksViewChanges}
      accessibilityLabel={marker.label}
      stopPropagation
      onPress={marker.onPress}>
      <View collapsable={false} style={{width, height}}>
        {marker.content}
      </View>
    </Marker>
  );
}

/** Components/Map/BaseMap.js documents the props. */
export function MapView({
  ref,
  initialBounds,
  tiles,
  overlay,
  markers,
  lines,
  isInteractive,
  isAnimated,
  isDark,
  onBoundsChange,
  onPan,
  onPress,
}) {
  const mapRef = useRef(null);
  useImperativeHandle(ref, () => ({
    fitBounds: bounds =>
      mapRef.current.animateToRegion(
        toRegion(bounds),
        isAnimated ? ANIMATION_DURATION_MS : 0,
      ),
  }));

  // iOS caches any response body in `tileCachePath`, so only an offline layer gets a pack's directory.
  const offlineProps = tiles.directory && {
    offlineMode: true,
    tileCachePath: resolvePath(tiles.directory),
  };

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      initialRegion={toRegion(initialBounds)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={region => onBoundsChange(toBounds(region))}
      onPanDrag={onPan}
      onPress={({nativeEvent}) =>
        nativeEvent.action !== 'marker-press' && onPress?.()
      }>
      <UrlTile
        // The native layer never unsets `tileCachePath`, so each source gets a new layer.
        key={tiles.directory ?? tiles.urlTemplate}
        urlTemplate={tiles.urlTemplate}
        tileSize={TILE_SIZE_PX}
        maximumNativeZ={tiles.maxNativeZoom}
        shouldReplaceMapContent
        zIndex={Z_INDEXES.tiles}
        {...offlineProps}
      />
      {overlay && (
        <UrlTile
          key={overlay.urlTemplate}
          urlTemplate={overlay.urlTemplate}
          maximumNativeZ={overlay.maxNativeZoom}
          opacity={overlay.opacity}
          zIndex={Z_INDEXES.overlay}
        />
      )}
      {lines.map(({id, points, color, width, isDashed}, index) => (
        <Polyline
          key={id}
          coordinates={points.map(toCoordinate)}
          strokeColor={color}
          strokeWidth={width}
          lineCap="round"
          lineJoin="round"
          lineDashPattern={isDashed ? DASH_PATTERN : undefined}
          zIndex={Z_INDEXES.lines + index}
        />
      ))}
      {markers.map(marker => (
        <MapMarker key={marker.id} marker={marker} />
      ))}
    </NativeMapView>
  );
}
