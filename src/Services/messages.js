import {MS_PER_MINUTE} from './localTime';

export const MAX_MESSAGE_LENGTH = 2000;
const MIN_TIMESTAMP_GAP_MS = 15 * MS_PER_MINUTE;

/** True when `message` starts the thread or follows a pause, so that its time is shown. */
export function isAfterPause(message, previousMessage) {
  return (
    !previousMessage ||
    Date.parse(message.createdAt) - Date.parse(previousMessage.createdAt) >=
      MIN_TIMESTAMP_GAP_MS
  );
}

export function buildChatPreview({type, lastMessage}, ownId, t) {
  if (!lastMessage) {
    return t('chats.noMessages');
  }
  const {body, photo, sender} = lastMessage;
  const text = body || t(photo ? 'chats.photo' : 'chats.place');
  if (sender.id === ownId) {
    return t('chats.ownPreview', {text});
  }
  return type === 'meetup' ? `${sender.displayName}: ${text}` : text;
}
