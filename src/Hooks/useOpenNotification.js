import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {markNotificationsRead} from '../Reducers/notificationsSlice';
import {getSubjectRoute} from '../Services/notifications';

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useCallback(
    notification => {
      dispatch(
        markNotificationsRead({
          id: notification.id,
          until: notification.createdAt,
        }),
      );
      navigation.navigate(...getSubjectRoute(notification));
    },
    [dispatch, navigation],
  );
}
