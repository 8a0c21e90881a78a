import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {
  containsPoint,
  getBoundsAtZoom,
  getZoom,
} from '../../Services/Map/bounds';
import {buildClusterIndex, listVisibleItems} from '../../Services/Map/clusters';
import {BaseMap} from './BaseMap';
import {buildClusterMarker, buildPinMarker} from './markers';

const SAVED_STYLE = {icon: 'heart', color: 'danger'};

/** A BaseMap that renders only the pins and clusters in view. Other props go to BaseMap. */
export function ClusteredMap({
  mapRef,
  pins,
  savedPins,
  selectedPin,
  onSelectPin,
  ...mapProps
}) {
  const {t} = useLocale();
  const {width} = useWindowDimensions();
  const [bounds, setBounds] = useState(mapProps.initialBounds);
  const index = useMemo(() => buildClusterIndex(pins), [pins]);
  const items = listVisibleItems(index, bounds, getZoom(bounds, width));
  const isUnselected = pin => pin && pin.id !== selectedPin?.id;

  function expandCluster(cluster) {
    mapRef.current.fitBounds(
      getBoundsAtZoom(
        cluster,
        index.getClusterExpansionZoom(cluster.id),
        width,
      ),
    );
  }

  const markers = [
    ...items
      .filter(item => item.cluster)
      .map(({cluster}) =>
        buildClusterMarker(cluster, {
          label: t('map.cluster', {total: cluster.count}),
          onPress: () => expandCluster(cluster),
        }),
      ),
    ...items
      .map(item => item.pin)
      .filter(isUnselected)
      .map(pin => buildPinMarker(pin, {onPress: () => onSelectPin(pin)})),
    ...savedPins
      .filter(pin => isUnselected(pin) && containsPoint(bounds, pin))
      .map(pin =>
        buildPinMarker(
          {...pin, ...SAVED_STYLE},
          {onPress: () => onSelectPin(pin)},
        ),
      ),
    ...(selectedPin ? [buildPinMarker(selectedPin, {isSelected: true})] : []),
  ];

  return (
    <BaseMap
      ref={mapRef}
      showsUserLocation
      markers={markers}
      onBoundsChange={setBounds}
      onPress={() => onSelectPin(null)}
      {...mapProps}
    />
  );
}
