import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectFix,
  subscribeToFixes,
  unsubscribeFromFixes,
} from '../Reducers/trackingSlice';

/** Returns the latest fix, or null. The phone reports one each second while the caller is mounted. */
export function useFix() {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(subscribeToFixes());
    return () => {
      dispatch(unsubscribeFromFixes());
    };
  }, [dispatch]);

  return useSelector(selectFix);
}
