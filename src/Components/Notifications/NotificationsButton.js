import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectUnreadNotificationCount} from '../../Reducers/notificationsSlice';
import {ROUTES} from '../../Services/routeNames';
import {CountButton} from '../Common/CountBadge';

export function NotificationsButton() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const count = useSelector(selectUnreadNotificationCount);
  return (
    <CountButton
      icon="notifications-outline"
      label={t('notifications.title')}
      count={count}
      onPress={() => navigation.navigate(ROUTES.NOTIFICATIONS)}
    />
  );
}
