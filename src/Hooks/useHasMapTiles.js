import {useSelector} from 'react-redux';
import {selectInstalledPacks} from '../Reducers/packsSlice';
import {selectIsServerReachable} from '../Reducers/regionSelectors';
import {findPackAt} from '../Services/Map/tileSource';

/** Returns whether the server or an installed pack can draw the map at `point`. */
export function useHasMapTiles(point) {
  return useSelector(
    state =>
      selectIsServerReachable(state) ||
      Boolean(findPackAt(selectInstalledPacks(state), point, Infinity)),
  );
}
