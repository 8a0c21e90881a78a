import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectPlaces} from '../Reducers/placeSelectors';
import {selectLocalTime} from '../Reducers/regionSelectors';
import {sortByDistance} from '../Services/distance';
import {filterPlaces} from '../Services/placeFilters';

/** Returns `{matches, unconfirmed}`: nearest to `origin` first, or in recommended order without one. */
export function useFilteredPlaces(filters, origin = null) {
  const places = useSelector(selectPlaces);
  const localTime = useSelector(state =>
    filters.isOpenNow ? selectLocalTime(state) : null,
  );

  return useMemo(() => {
    const {matches, unconfirmed} = filterPlaces(places, filters, localTime);
    const sortPlaces = list => (origin ? sortByDistance(list, origin) : list);
    return {matches: sortPlaces(matches), unconfirmed: sortPlaces(unconfirmed)};
  }, [places, filters, localTime, origin]);
}
