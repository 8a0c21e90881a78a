import {createAction, createSlice} from '@reduxjs/toolkit';
import {appendPage, mergeNewestPage} from './pagedList';
import {prepareQueuedAction} from './syncQueueSlice';

export const refreshChats = createAction('chats/refreshChats');
export const leaveMeetup = createAction('chats/leaveMeetup');
/** Payload: `{chatId, until}`. */
export const markChatRead = createAction('chats/markChatRead', mark =>
  prepareQueuedAction('putChatReadMark', `chatRead:${mark.chatId}`, mark),
);

const pickChats = (valuesByChatId, chats) =>
  Object.fromEntries(
    Object.entries(valuesByChatId).filter(([chatId]) =>
      chats.some(chat => chat.id === chatId),
    ),
  );

/** A thread is a page of messages; see Services/pages.js. */
export const chatsSlice = createSlice({
  name: 'chats',
  initialState: {
    chats: null,
    failure: null,
    threadsByChatId: {},
    draftsByChatId: {},
  },
  reducers: {
    receiveChats(state, {payload: chats}) {
      state.chats = chats;
      state.failure = null;
      state.threadsByChatId = pickChats(state.threadsByChatId, chats);
      state.draftsByChatId = pickChats(state.draftsByChatId, chats);
    },
    failChats(state, {payload}) {
      state.failure = payload;
    },
    /** Without `keepsHistory`, older messages are dropped, and with them any that were since hidden. */
    receiveNewestMessages(state, {payload: {chatId, page, keepsHistory}}) {
      const thread = state.threadsByChatId[chatId];
      state.threadsByChatId[chatId] =
        thread && keepsHistory ? mergeNewestPage(thread, page) : page;
    },
    receiveOlderMessages(state, {payload: {chatId, cursor, page}}) {
      const thread = state.threadsByChatId[chatId];
      if (thread?.nextCursor === cursor) {
        state.threadsByChatId[chatId] = appendPage(thread, page);
      }
    },
    /** Payload: the member's own message, as the server stored it. */
    confirmMessage(state, {payload: message}) {
      state.threadsByChatId[message.chatId] ??= {items: [], nextCursor: null};
      const {items} = state.threadsByChatId[message.chatId];
      if (!items.some(({id}) => id === message.id)) {
        items.unshift(message);
      }
    },
    saveDraft(state, {payload: {chatId, text}}) {
      state.draftsByChatId[chatId] = text;
    },
  },
  extraReducers: builder =>
    builder.addCase(markChatRead, (state, {payload: {chatId}}) => {
      const chat = state.chats?.find(({id}) => id === chatId);
      if (chat) {
        chat.unreadCount = 0;
      }
    }),
  selectors: {
    selectChats: state => state.chats,
    selectChatsFailure: state => state.failure,
    /** The key has one of `chatId`, `memberId` and `eventId`. */
    selectChat: (state, {chatId, memberId, eventId}) =>
      state.chats?.find(
        chat =>
          chat.id === chatId ||
          (memberId && chat.peer?.id === memberId) ||
          (eventId && chat.eventId === eventId),
      ),
    selectChatThread: (state, chatId) => state.threadsByChatId[chatId],
    selectHasChatDrafts: state =>
      Object.values(state.draftsByChatId).some(Boolean),
    selectDraft: (state, chatId) => state.draftsByChatId[chatId] ?? '',
    selectUnreadChatCount: state =>
      state.chats?.filter(chat => chat.unreadCount > 0).length ?? 0,
  },
});

export const {
  confirmMessage,
  failChats,
  receiveChats,
  receiveNewestMessages,
  receiveOlderMessages,
  saveDraft,
} = chatsSlice.actions;
export const {
  selectChat,
  selectChats,
  selectChatsFailure,
  selectDraft,
  selectHasChatDrafts,
  selectChatThread,
  selectUnreadChatCount,
} = chatsSlice.selectors;
