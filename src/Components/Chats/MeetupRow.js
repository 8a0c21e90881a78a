import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {selectChat} from '../../Reducers/chatsSlice';
import {ROUTES} from '../../Services/routeNames';
import {RowGroup} from '../Common/Card';
import {ListRow} from '../Common/ListRow';

export function MeetupRow({eventId}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const chat = useSelector(state => selectChat(state, {eventId}));

  return (
    <RowGroup>
      <ListRow
        icon="chatbubbles-outline"
        title={t(chat ? 'chats.meetup.open' : 'chats.meetup.join')}
        subtitle={
          chat
            ? t('chats.memberCount', {count: chat.memberCount})
            : t('chats.meetup.benefit')
        }
        onPress={() =>
          requireSignIn(() => navigation.navigate(ROUTES.CHAT, {eventId}), {
            title: t('chats.meetup.signIn'),
          })
        }
      />
    </RowGroup>
  );
}
