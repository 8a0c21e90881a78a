import {useSelector} from 'react-redux';
import {selectPlace} from '../Reducers/placeSelectors';

/** Returns the photos of the place that `venue` refers to, or undefined. */
export function useVenuePhotos(venue) {
  return useSelector(state => selectPlace(state, venue?.placeId)?.photos);
}
