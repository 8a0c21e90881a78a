import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {refreshPackList, selectListedPacks} from '../Reducers/packListSlice';

const POLLING_INTERVAL_MS = 3000;

/** Loads the pack list, and again shortly after each response that lacks the pack `isExpected`. */
export function usePackListPolling(isExpected) {
  const dispatch = useDispatch();
  const packs = useSelector(selectListedPacks);
  const isStillBuilding = packs !== null && !packs.some(isExpected);

  useEffect(() => {
    dispatch(refreshPackList());
  }, [dispatch]);

  useEffect(() => {
    const timeoutId = isStillBuilding
      ? setTimeout(() => dispatch(refreshPackList()), POLLING_INTERVAL_MS)
      : undefined;
    return () => clearTimeout(timeoutId);
  }, [dispatch, isStillBuilding, packs]);
}
