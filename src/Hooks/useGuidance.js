import {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  endGuidance,
  selectGuidance,
  startGuidance,
} from '../Reducers/guidanceSlice';
import {buildRoute} from '../Services/Navigation/route';
import {useAdapters} from './useAdapters';
import {useFix} from './useFix';

/** Guides along `points`, with the screen kept on, while the caller is mounted. */
export function useGuidance(points) {
  const dispatch = useDispatch();
  const {keepAwake} = useAdapters();
  const route = useMemo(() => buildRoute(points), [points]);

  useEffect(() => keepAwake.acquire(), [keepAwake]);

  useEffect(() => {
    dispatch(startGuidance(route));
    return () => {
      dispatch(endGuidance());
    };
  }, [dispatch, route]);

  return {route, fix: useFix(), guidance: useSelector(selectGuidance)};
}
