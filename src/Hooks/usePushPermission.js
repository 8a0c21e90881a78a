import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {requestPushPermission} from '../Reducers/notificationsSlice';
import {selectIsSignedIn} from '../Reducers/sessionSlice';

/** Asks on screens where the benefit is evident. The system shows its prompt only once. */
export function usePushPermission() {
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  useEffect(() => {
    if (isSignedIn) {
      dispatch(requestPushPermission());
    }
  }, [dispatch, isSignedIn]);
}
