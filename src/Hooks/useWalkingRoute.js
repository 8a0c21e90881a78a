import {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectLocalPosition} from '../Reducers/regionSelectors';
import {
  requestWalkingGraph,
  selectWalkingGraph,
} from '../Reducers/walkingGraphSlice';
import {findWalkingRoute} from '../Services/Routing/walkingRouter';

/**
 * Returns the `route` from the phone to `destination`, null until position and graph are known.
 * `estimateReason` says why a route is only a straight line.
 */
export function useWalkingRoute(destination) {
  const dispatch = useDispatch();
  const position = useSelector(selectLocalPosition);
  const {status, graph} = useSelector(selectWalkingGraph);
  const isSettled = status !== 'idle' && status !== 'loading';

  useEffect(() => {
    if (status === 'idle') {
      dispatch(requestWalkingGraph());
    }
  }, [dispatch, status]);

  const route = useMemo(
    () =>
      position && isSettled
        ? findWalkingRoute(graph, position, destination)
        : null,
    [destination, graph, isSettled, position],
  );
  return {
    route,
    position,
    estimateReason: status === 'ready' ? 'noConnection' : status,
  };
}
