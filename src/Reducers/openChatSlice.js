import {createAction, createSlice} from '@reduxjs/toolkit';
import {receiveNewestMessages, receiveOlderMessages} from './chatsSlice';

export const refreshThread = createAction('openChat/refreshThread');
/** Payload: the chat's id. */
export const loadOlderMessages = createAction('openChat/loadOlderMessages');

function clearFailure(state) {
  state.failure = null;
}

/** The chat on screen. */
export const openChatSlice = createSlice({
  name: 'openChat',
  initialState: {chatId: null, failure: null},
  reducers: {
    /** Fetches, creates or joins a chat. Payload: the key that selectChat takes. */
    requestChat: clearFailure,
    openChat: (state, {payload: chatId}) => ({chatId, failure: null}),
    closeChat(state, {payload: chatId}) {
      if (state.chatId === chatId) {
        state.chatId = null;
      }
    },
    failOpenChat(state, {payload}) {
      state.failure = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(receiveNewestMessages, clearFailure)
      .addCase(receiveOlderMessages, clearFailure),
  selectors: {
    selectOpenChatId: state => state.chatId,
    selectOpenChatFailure: state => state.failure,
  },
});

export const {closeChat, failOpenChat, openChat, requestChat} =
  openChatSlice.actions;
export const {selectOpenChatFailure, selectOpenChatId} =
  openChatSlice.selectors;
