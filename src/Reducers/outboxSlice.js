import {createAction, createSelector, createSlice} from '@reduxjs/toolkit';
import {
  confirmMessage,
  receiveNewestMessages,
  selectChatThread,
} from './chatsSlice';
import {selectSyncEntries} from './syncQueueSlice';

/** Payload: `{chatId}` with `body` or `placeId`. */
export const sendMessage = createAction('outbox/sendMessage');
/** Opens the photo picker. Payload: the chat's id. */
export const sendPhoto = createAction('outbox/sendPhoto');

function removeMessages(state, removedMessages) {
  state.messages = state.messages.filter(
    ({id}) => !removedMessages.some(removed => removed.id === id),
  );
}

function updateMessage(state, messageId, changes) {
  state.messages = state.messages.map(message =>
    message.id === messageId ? {...message, ...changes} : message,
  );
}

/** Messages that the server has not confirmed, oldest first. `status` is `sending` or `failed`. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {messages: []},
  reducers: {
    queueMessage(state, {payload: message}) {
      state.messages.push({...message, status: 'sending', failure: null});
    },
    failMessage: (state, {payload: {id, failure}}) =>
      updateMessage(state, id, {status: 'failed', failure}),
    resendMessage: (state, {payload: {id}}) =>
      updateMessage(state, id, {status: 'sending', failure: null}),
    discardMessage: (state, {payload: message}) =>
      removeMessages(state, [message]),
  },
  extraReducers: builder =>
    builder
      .addCase(confirmMessage, (state, {payload}) =>
        removeMessages(state, [payload]),
      )
      // The thread also confirms a message whose response was lost.
      .addCase(receiveNewestMessages, (state, {payload}) =>
        removeMessages(state, payload.page.items),
      ),
  selectors: {
    selectOutbox: state => state.messages,
    selectNextOutgoingMessage: state =>
      state.messages.find(message => message.status === 'sending'),
  },
});

export const {discardMessage, failMessage, queueMessage, resendMessage} =
  outboxSlice.actions;
export const {selectNextOutgoingMessage, selectOutbox} = outboxSlice.selectors;

/** The number of writes and messages that signing out would discard. */
export const selectUnsentCount = state =>
  selectSyncEntries(state).length + selectOutbox(state).length;

/** A chat's unsent and stored messages, newest first. */
export const selectMessages = createSelector(
  [selectOutbox, selectChatThread, (state, chatId) => chatId],
  (outbox, thread, chatId) => [
    ...outbox.filter(message => message.chatId === chatId).reverse(),
    ...(thread?.items ?? []),
  ],
);
