import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectCuratedPlaces} from '../../Reducers/placeSelectors';
import {findNearbyPlaces} from '../../Services/suggestions';
import {PlaceCarousel} from '../Sections/PlaceCarousel';

/** `origin` is any record with `id`, `lat` and `lng`. */
export function NearbyPlaces({origin}) {
  const {t} = useLocale();
  const curatedPlaces = useSelector(selectCuratedPlaces);
  const places = useMemo(
    () => findNearbyPlaces(curatedPlaces, origin),
    [curatedPlaces, origin],
  );

  return (
    <PlaceCarousel title={t('places.nearby')} places={places} origin={origin} />
  );
}
