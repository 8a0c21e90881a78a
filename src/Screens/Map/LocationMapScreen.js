import {useState} from 'react';
import {Button} from '../../Components/Common/Button';
import {Text} from '../../Components/Common/Text';
import {DirectionsSheet} from '../../Components/Map/DirectionsSheet';
import {MapScreenLayout} from '../../Components/Map/MapScreenLayout';
import {buildPinMarker} from '../../Components/Map/markers';
import {useLocale} from '../../Hooks/useLocale';
import {getBoundsAround} from '../../Services/Map/bounds';

const SPAN_M = 1500;

/** Route params: `location`, as MiniMap takes it. */
export function LocationMapScreen({route}) {
  const {t} = useLocale();
  const {location} = route.params;
  const [isDirectionsVisible, setIsDirectionsVisible] = useState(false);

  return (
    <MapScreenLayout
      focusPoint={location}
      mapProps={{
        label: t('map.labels.overview', {name: location.name}),
        initialBounds: getBoundsAround(location, SPAN_M),
        markers: [
          buildPinMarker({id: 'location', ...location}, {isSelected: true}),
        ],
      }}>
      <Text variant="heading" role="heading">
        {location.name}
      </Text>
      <Button
        icon="navigate-outline"
        label={t('places.directions')}
        onPress={() => setIsDirectionsVisible(true)}
      />
      <DirectionsSheet
        isVisible={isDirectionsVisible}
        destination={location}
        onClose={() => setIsDirectionsVisible(false)}
      />
    </MapScreenLayout>
  );
}
