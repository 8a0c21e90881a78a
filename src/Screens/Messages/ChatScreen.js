import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ChatMenu} from '../../Components/Chats/ChatMenu';
import {Composer} from '../../Components/Chats/Composer';
import {MessageList} from '../../Components/Chats/MessageList';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {UnavailableView} from '../../Components/Common/UnavailableView';
import {MemberListGate} from '../../Components/Members/MemberListGate';
import {useLocale} from '../../Hooks/useLocale';
import {usePushPermission} from '../../Hooks/usePushPermission';
import {selectChat, selectChatsFailure} from '../../Reducers/chatsSlice';
import {
  closeChat,
  openChat,
  requestChat,
  selectOpenChatFailure,
} from '../../Reducers/openChatSlice';
import {selectIsSignedIn} from '../../Reducers/sessionSlice';

function Thread({chat}) {
  const dispatch = useDispatch();
  const chatId = chat.id;
  usePushPermission();

  useFocusEffect(
    useCallback(() => {
      dispatch(openChat(chatId));
      return () => dispatch(closeChat(chatId));
    }, [dispatch, chatId]),
  );

  return (
    <>
      <MessageList chat={chat} />
      <Composer chat={chat} />
    </>
  );
}

/** Route params: `chatId`, a friend's `memberId`, or the `eventId` of a meetup to join. */
export function ChatScreen({navigation, route: {params}}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  const chat = useSelector(state => selectChat(state, params));
  const failure = useSelector(selectOpenChatFailure);
  const listFailure = useSelector(selectChatsFailure);
  const chatId = chat?.id;
  const isUnavailable = isSignedIn && !chat && failure?.code === 'not_found';

  useEffect(() => {
    if (isSignedIn && !chatId) {
      dispatch(requestChat(params));
    }
  }, [chatId, dispatch, isSignedIn, params]);

  // From here on the chat is addressed by id, so that leaving a meetup does not join it again.
  useEffect(() => {
    if (chatId && !params.chatId) {
      navigation.replaceParams({chatId});
    }
  }, [chatId, navigation, params]);

  const subtitle = chat?.peer
    ? t(`roles.${chat.peer.role}`)
    : chat && t('chats.memberCount', {count: chat.memberCount});
  return (
    <Screen>
      <ScreenHeader
        title={chat?.title ?? t('chats.title')}
        subtitle={subtitle}
        trailing={chat && <ChatMenu chat={chat} />}
      />
      {isUnavailable ? (
        <UnavailableView
          icon="chatbubbles-outline"
          title={t('chats.unavailableTitle')}
          message={t('chats.unavailableMessage')}
        />
      ) : (
        <MemberListGate
          offlineTitle={t('chats.offline')}
          isLoaded={Boolean(chat)}
          failure={chat ? failure : (failure ?? listFailure)}
          onRetry={chat ? undefined : () => dispatch(requestChat(params))}>
          <Thread chat={chat} />
        </MemberListGate>
      )}
    </Screen>
  );
}
