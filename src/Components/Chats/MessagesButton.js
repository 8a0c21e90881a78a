import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectUnreadChatCount} from '../../Reducers/chatsSlice';
import {selectRequestCount} from '../../Reducers/friendsSlice';
import {ROUTES} from '../../Services/routeNames';
import {CountButton} from '../Common/CountBadge';

export function MessagesButton() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const count =
    useSelector(selectUnreadChatCount) + useSelector(selectRequestCount);
  return (
    <CountButton
      icon="chatbubbles-outline"
      label={t('chats.title')}
      count={count}
      onPress={() => navigation.navigate(ROUTES.CHATS)}
    />
  );
}
