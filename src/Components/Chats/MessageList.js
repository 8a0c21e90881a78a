import {useState} from 'react';
import {ActivityIndicator, FlatList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useInstantFormatter} from '../../Hooks/useInstantFormatter';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {selectChatThread} from '../../Reducers/chatsSlice';
import {
  loadOlderMessages,
  selectOpenChatFailure,
} from '../../Reducers/openChatSlice';
import {selectMessages} from '../../Reducers/outboxSlice';
import {selectProfile} from '../../Reducers/profileSlice';
import {isAfterPause} from '../../Services/messages';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {ScreenScroll} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {ReportSheet} from '../Members/ReportSheet';
import {MessageRow} from './MessageRow';

export function MessageList({chat}) {
  const {t} = useLocale();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const formatTime = useInstantFormatter();
  const ownId = useSelector(selectProfile).id;
  const messages = useSelector(state => selectMessages(state, chat.id));
  const thread = useSelector(state => selectChatThread(state, chat.id));
  const failure = useSelector(selectOpenChatFailure);
  const [reportedMessage, setReportedMessage] = useState(null);

  if (messages.length === 0 && !chat.lastMessage) {
    return (
      <ScreenScroll>
        <StateView
          illustration={{scene: 'beach', palette: 'morning'}}
          icon="chatbubble-ellipses"
          title={t('chats.startTitle')}
          message={t(`chats.startMessage.${chat.type}`)}
        />
      </ScreenScroll>
    );
  }

  function renderMessage({item: message, index}) {
    const isOwn = message.sender.id === ownId;
    const previousMessage = messages[index + 1];
    const hasTimestamp = isAfterPause(message, previousMessage);
    return (
      <MessageRow
        message={message}
        isOwn={isOwn}
        isNewest={index === 0}
        hasSender={chat.type === 'meetup' && !isOwn}
        isContinuation={
          !hasTimestamp && previousMessage?.sender.id === message.sender.id
        }
        timestamp={hasTimestamp && formatTime(message.createdAt)}
        onReport={setReportedMessage}
      />
    );
  }

  const hasOlderMessages = thread?.nextCursor !== null;
  return (
    <>
      <FlatList
        inverted
        testID="message-list"
        data={messages}
        keyExtractor={message => message.id}
        renderItem={renderMessage}
        onEndReached={() => dispatch(loadOlderMessages(chat.id))}
        onEndReachedThreshold={0.5}
        ListFooterComponent={
          hasOlderMessages && !failure ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.primary}
            />
          ) : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <ReportSheet
        isVisible={reportedMessage !== null}
        target={{targetType: 'message', targetId: reportedMessage?.id}}
        onClose={() => setReportedMessage(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md},
});
