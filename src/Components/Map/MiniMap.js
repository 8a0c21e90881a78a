import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useHasMapTiles} from '../../Hooks/useHasMapTiles';
import {useLocale} from '../../Hooks/useLocale';
import {selectRegion} from '../../Reducers/regionSelectors';
import {containsPoint, getBoundsAround} from '../../Services/Map/bounds';
import {ROUTES} from '../../Services/routeNames';
import {RADII} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {BaseMap} from './BaseMap';
import {buildPinMarker} from './markers';

// The side of the square that fits the map's height: about zoom 14, which the base pack holds.
const SPAN_M = 1300;

/**
 * A still map that opens full screen. `location` is `{name, lat, lng, icon, color}`.
 * It is hidden for a location beyond the region's map, such as a distant island.
 */
export function MiniMap({location, caption}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {bbox} = useSelector(selectRegion);
  const hasTiles = useHasMapTiles(location);
  if (bbox && !containsPoint(bbox, location)) {
    return null;
  }

  return (
    <Card
      aria-label={t('map.openMapOf', {name: location.name})}
      onPress={() => navigation.navigate(ROUTES.LOCATION_MAP, {location})}>
      {hasTiles && (
        <View aria-hidden style={styles.map}>
          <BaseMap
            isInteractive={false}
            initialBounds={getBoundsAround(location, SPAN_M)}
            markers={[
              buildPinMarker({id: 'location', ...location}, {isSelected: true}),
            ]}
          />
        </View>
      )}
      <ListRow
        icon="map-outline"
        title={caption ?? t('map.seeOnMap')}
        trailing={<Icon name="expand-outline" size={18} color="primary" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 148,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
