import {useSelector} from 'react-redux';
import {selectIsOnline} from '../Reducers/deviceSlice';
import {selectNeededPacks, selectTripContents} from '../Reducers/planSelectors';
import {selectRoadsByKey} from '../Reducers/roadsSlice';
import {getOfflineStatus} from '../Services/Plan/offline';

/** Returns the result of getOfflineStatus, with the state 'off' for a trip that is not saved. */
export function useOfflineStatus(itinerary) {
  const {roadRequests} = useSelector(state =>
    selectTripContents(state, itinerary),
  );
  const status = getOfflineStatus({
    packs: useSelector(state => selectNeededPacks(state, itinerary)),
    roadKeys: roadRequests.map(request => request.key),
    roadsByKey: useSelector(selectRoadsByKey),
    isOnline: useSelector(selectIsOnline),
  });
  return itinerary.offline ? status : {...status, state: 'off'};
}
