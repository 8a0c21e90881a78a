import {useEffect} from 'react';
import {useAdapters} from '../../Hooks/useAdapters';
import {useOpenNotification} from '../../Hooks/useOpenNotification';

/** Opens the subject of a pressed system notification. Render it once the navigator is ready. */
export function NotificationPressHandler() {
  const {push} = useAdapters();
  const openNotification = useOpenNotification();
  useEffect(
    () => push.subscribeToPresses(openNotification),
    [push, openNotification],
  );
  return null;
}
