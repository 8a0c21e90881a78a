import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectPlanContext} from '../Reducers/planSelectors';
import {requestRoads} from '../Reducers/roadsSlice';
import {listRoadRequests} from '../Services/Plan/legs';
import {buildTimeline} from '../Services/Plan/timeline';

/** Returns the day's timeline, and loads its roads while the screen is in front. */
export function useTimeline(itinerary, dayIndex) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const context = useSelector(selectPlanContext);
  const timeline = useMemo(
    () => buildTimeline(itinerary, dayIndex, context),
    [itinerary, dayIndex, context],
  );
  // Compared as text, because each road that arrives rebuilds the timeline.
  const requestsJson = JSON.stringify(listRoadRequests(timeline.entries));

  useEffect(() => {
    if (isFocused) {
      dispatch(requestRoads(JSON.parse(requestsJson)));
    }
  }, [dispatch, isFocused, requestsJson]);

  return timeline;
}
