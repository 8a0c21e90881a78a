import {createAction, createSlice} from '@reduxjs/toolkit';
import {markChatRead} from './chatsSlice';
import {appendPage, mergeNewestPage} from './pagedList';
import {prepareQueuedAction} from './syncQueueSlice';

export const refreshNotifications = createAction(
  'notifications/refreshNotifications',
);
export const loadOlderNotifications = createAction(
  'notifications/loadOlderNotifications',
);
export const requestPushPermission = createAction(
  'notifications/requestPushPermission',
);
/** Payload: `{id?, until}`. Without `id` it marks every notification. */
export const markNotificationsRead = createAction(
  'notifications/markNotificationsRead',
  mark =>
    prepareQueuedAction(
      'putNotificationReadMark',
      `notificationRead:${mark.id ?? 'all'}`,
      mark,
    ),
);

function markMatchesRead(state, isMatch) {
  for (const item of state.page?.items ?? []) {
    if (!item.read && isMatch(item)) {
      item.read = true;
      state.unreadCount -= 1;
    }
  }
}

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {page: null, unreadCount: 0, failure: null},
  reducers: {
    receiveNewestNotifications(
      state,
      {payload: {items, nextCursor, unreadCount}},
    ) {
      const page = {items, nextCursor};
      state.page = state.page ? mergeNewestPage(state.page, page) : page;
      state.unreadCount = unreadCount;
      state.failure = null;
    },
    receiveOlderNotifications(state, {payload: page}) {
      state.page = appendPage(state.page, page);
    },
    failNotifications(state, {payload}) {
      state.failure = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(markNotificationsRead, (state, {payload: {id}}) => {
        markMatchesRead(state, item => !id || item.id === id);
        if (!id) {
          state.unreadCount = 0;
        }
      })
      .addCase(markChatRead, (state, {payload: {chatId}}) =>
        markMatchesRead(state, item => item.refId === chatId),
      ),
  selectors: {
    selectNotifications: state => state,
    selectUnreadNotificationCount: state => state.unreadCount,
  },
});

export const {
  failNotifications,
  receiveNewestNotifications,
  receiveOlderNotifications,
} = notificationsSlice.actions;
export const {selectNotifications, selectUnreadNotificationCount} =
  notificationsSlice.selectors;
