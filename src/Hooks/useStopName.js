import {useSelector} from 'react-redux';
import {
  selectPlace,
  selectWithdrawnPlacesById,
} from '../Reducers/placeSelectors';
import {getDisplayName} from '../Services/names';
import {useLocale} from './useLocale';

/** Also names a place that has left the guide. */
export function useStopName({placeId}) {
  const {t, language} = useLocale();
  const place = useSelector(
    state =>
      selectPlace(state, placeId) ??
      selectWithdrawnPlacesById(state).get(placeId),
  );
  return place ? getDisplayName(place, language) : t('withdrawn.title');
}
