import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {createPortal} from 'react-dom';
import {createRemoteTileLayer, createStoredTileLayer} from './leafletTiles';
import {useDeviceState} from './useDeviceState';
import 'leaflet/dist/leaflet.css';

const MIN_ZOOM = 9;
const MAX_ZOOM = 19;

const toLeafletBounds = ([west, south, east, north]) => [
  [south, west],
  [north, east],
];

/** Keeps the layer that `createLayer` returns on `map`, and replaces it when `layerKey` changes. */
function Layer({map, layerKey, createLayer}) {
  const addLayer = useEffectEvent(() => createLayer().addTo(map));

  useEffect(() => {
    const layer = addLayer();
    return () => {
      layer.remove();
    };
  }, [layerKey]);

  return null;
}

function MapMarker({map, marker}) {
  const {
    lat,
    lng,
    width,
    height,
    anchorY = 0.5,
    zIndex = 0,
    label,
    content,
    onPress,
  } = marker;
  const [element] = useState(() => document.createElement('div'));
  const markerRef = useRef(marker);
  markerRef.current = marker;

  function createMarker() {
    const icon = L.divIcon({
      html: element,
      className: '',
      iconSize: [width, height],
      iconAnchor: [width / 2, height * anchorY],
    });
    const isButton = Boolean(onPress);
    return L.marker([lat, lng], {
      icon,
      zIndexOffset: zIndex * 1000,
      interactive: isButton,
      keyboard: isButton,
    })
      .on('add', ({target}) => {
        if (label) {
          Object.assign(target.getElement(), {
            role: isButton ? 'button' : 'img',
            ariaLabel: label,
          });
        }
      })
      .on('click', () => markerRef.current.onPress());
  }

  return (
    <>
      <Layer map={map} layerKey={`${lat},${lng}`} createLayer={createMarker} />
      {createPortal(content, element)}
    </>
  );
}

function createLine({points, color, width, isDashed}) {
  return L.polyline(points, {
    color,
    weight: width,
    dashArray: isDashed ? '2 10' : null,
    interactive: false,
  });
}

/** Returns the preview's stand-in for the MapView adapter. */
export function createLeafletMapView({device, fileSystem}) {
  return function LeafletMapView({
    ref,
    initialBounds,
    tiles,
    overlay,
    markers,
    lines,
    isInteractive,
    isAnimated,
    onBoundsChange,
    onPan,
    onPress,
  }) {
    const containerRef = useRef(null);
    const [map, setMap] = useState(null);
    const {isAirplaneMode} = useDeviceState(device);
    useImperativeHandle(ref, () => ({
      fitBounds: bounds =>
        map?.fitBounds(
          toLeafletBounds(bounds),
          isAnimated ? {} : {animate: false},
        ),
    }));

    const handlePress = useEffectEvent(() => onPress?.());
    const handlePan = useEffectEvent(() => onPan?.());
    const handleMove = useEffectEvent(({target}) => {
      if (target.getSize().x > 0) {
        onBoundsChange(
          target.getBounds().toBBoxString().split(',').map(Number),
        );
      }
    });
    const createMap = useEffectEvent(() =>
      L.map(containerRef.current, {
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        zoomSnap: 0,
        zoomControl: false,
        attributionControl: false,
        // Leaflet throws when a map is removed during its zoom animation.
        zoomAnimation: false,
        dragging: isInteractive,
        keyboard: isInteractive,
        scrollWheelZoom: isInteractive,
        doubleClickZoom: isInteractive,
      })
        .on('moveend', handleMove)
        .on('dragstart', handlePan)
        .on('click', handlePress)
        .fitBounds(toLeafletBounds(initialBounds)),
    );

    useEffect(() => {
      let leafletMap = null;
      // A screen can mount before it has a size, and has none while another screen covers it.
      const observer = new ResizeObserver(([{contentRect}]) => {
        if (contentRect.width > 0) {
          leafletMap ??= createMap();
          leafletMap.invalidateSize();
          setMap(leafletMap);
        }
      });
      observer.observe(containerRef.current);
      return () => {
        observer.disconnect();
        leafletMap?.remove();
      };
    }, []);

    return (
      <div ref={containerRef} className="map" data-testid="map">
        {map && (
          <>
            <Layer
              map={map}
              layerKey={JSON.stringify([tiles, isAirplaneMode])}
              createLayer={() =>
                tiles.directory
                  ? createStoredTileLayer(tiles, fileSystem)
                  : createRemoteTileLayer(tiles, device)
              }
            />
            {overlay && (
              <Layer
                map={map}
                layerKey={overlay.urlTemplate}
                createLayer={() =>
                  createRemoteTileLayer(overlay, device).setZIndex(2)
                }
              />
            )}
            <Layer
              map={map}
              layerKey={JSON.stringify(lines)}
              createLayer={() => L.layerGroup(lines.map(createLine))}
            />
            {markers.map(marker => (
              <MapMarker key={marker.id} map={map} marker={marker} />
            ))}
          </>
        )}
      </div>
    );
  };
}
