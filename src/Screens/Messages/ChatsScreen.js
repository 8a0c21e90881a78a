import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Avatar} from '../../Components/Common/Avatar';
import {CountBadge, CountButton} from '../../Components/Common/CountBadge';
import {IconTile} from '../../Components/Common/IconTile';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {ScreenList} from '../../Components/Common/ScreenList';
import {StateView} from '../../Components/Common/StateView';
import {InboxRow} from '../../Components/Members/InboxRow';
import {MemberListGate} from '../../Components/Members/MemberListGate';
import {useLocale} from '../../Hooks/useLocale';
import {usePushPermission} from '../../Hooks/usePushPermission';
import {
  refreshChats,
  selectChats,
  selectChatsFailure,
} from '../../Reducers/chatsSlice';
import {selectRequestCount} from '../../Reducers/friendsSlice';
import {selectProfile} from '../../Reducers/profileSlice';
import {buildChatPreview} from '../../Services/messages';
import {ROUTES} from '../../Services/routeNames';

const AVATAR_SIZE = 40;

export function ChatsScreen({navigation}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const chats = useSelector(selectChats);
  const failure = useSelector(selectChatsFailure);
  const requestCount = useSelector(selectRequestCount);
  const ownId = useSelector(selectProfile)?.id;
  const openFriends = () => navigation.navigate(ROUTES.FRIENDS);
  usePushPermission();

  useEffect(() => {
    dispatch(refreshChats());
  }, [dispatch]);

  const renderChat = ({item: chat}) => (
    <InboxRow
      leading={
        chat.peer ? (
          <Avatar
            name={chat.title}
            source={chat.peer.avatarUrl}
            size={AVATAR_SIZE}
          />
        ) : (
          <IconTile icon="mdi:calendar-star" color="event" />
        )
      }
      title={chat.title}
      preview={buildChatPreview(chat, ownId, t)}
      createdAt={chat.lastMessage?.createdAt}
      unreadMark={
        chat.unreadCount > 0 && <CountBadge count={chat.unreadCount} />
      }
      onPress={() => navigation.navigate(ROUTES.CHAT, {chatId: chat.id})}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('chats.title')}
        trailing={
          <CountButton
            icon="people-outline"
            label={t('friends.title')}
            count={requestCount}
            onPress={openFriends}
          />
        }
      />
      <MemberListGate isLoaded={chats !== null} failure={failure}>
        <ScreenList
          data={chats}
          keyExtractor={chat => chat.id}
          renderItem={renderChat}
          refreshControl={<PullToRefresh />}
          ListEmptyComponent={
            <StateView
              illustration={{scene: 'cafe', palette: 'morning'}}
              icon="chatbubbles"
              title={t('chats.emptyTitle')}
              message={t('chats.emptyMessage')}
              action={{label: t('chats.findFriends'), onPress: openFriends}}
            />
          }
        />
      </MemberListGate>
    </Screen>
  );
}
