import {selectPlaces} from '../../Reducers/placeSelectors';
import {EVENT_MAP_LAYER} from '../Events/eventMapLayer';
import {TRAIL_MAP_LAYER} from '../Trails/trailMapLayer';
import {buildPlaceLocation} from './placeLocation';
import {PlacePinCard} from './PlacePinCard';

/**
 * The Map tab's layers, keyed by the type that search documents and favourites give their records.
 * `selectRecords` returns records with `id`, `lat` and `lng`; `describePin` returns a pin's
 * `{name, icon, color}`; `Card` shows the selected `pin`, whose `record` is the record.
 */
export const MAP_LAYERS = {
  place: {
    titleKey: 'map.layers.place',
    selectRecords: selectPlaces,
    describePin: buildPlaceLocation,
    Card: PlacePinCard,
  },
  trail: TRAIL_MAP_LAYER,
  event: EVENT_MAP_LAYER,
};

export function buildPin(type, record, language) {
  return {
    id: `${type}:${record.id}`,
    type,
    record,
    lat: record.lat,
    lng: record.lng,
    priority: record.priority,
    ...MAP_LAYERS[type].describePin(record, language),
  };
}
