import {
  call,
  fork,
  put,
  select,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {markChatRead} from '../Reducers/chatsSlice';
import {refreshContent} from '../Reducers/deviceSlice';
import {
  failNotifications,
  loadOlderNotifications,
  markNotificationsRead,
  receiveNewestNotifications,
  receiveOlderNotifications,
  refreshNotifications,
  selectNotifications,
} from '../Reducers/notificationsSlice';
import {clearMemberState} from '../Reducers/sessionSlice';
import {isCompletionOf} from '../Reducers/syncQueueSlice';
import {toFailure} from '../Services/Api/client';
import {
  fetchNotifications,
  putNotificationReadMark,
} from '../Services/Api/notifications';
import {
  callApi,
  getAdapters,
  repeatSerially,
  runWhileSignedIn,
} from './effects';

export const NOTIFICATION_SENDERS = {
  putNotificationReadMark: mark => callApi(putNotificationReadMark, mark),
};

const REFRESH_TRIGGERS = [
  refreshNotifications,
  refreshContent,
  isCompletionOf('putChatReadMark'),
  isCompletionOf('putNotificationReadMark'),
];

function* loadNewestNotifications() {
  try {
    yield put(
      receiveNewestNotifications(yield call(callApi, fetchNotifications)),
    );
  } catch (error) {
    yield put(failNotifications(toFailure(error)));
  }
}

function* loadHistory() {
  const cursor = (yield select(selectNotifications)).page?.nextCursor;
  if (!cursor) {
    return;
  }
  try {
    yield put(
      receiveOlderNotifications(
        yield call(callApi, fetchNotifications, cursor),
      ),
    );
  } catch (error) {
    yield put(failNotifications(toFailure(error)));
  }
}

function* updateSystemNotifications() {
  const {push} = yield getAdapters();
  const {page, unreadCount} = yield select(selectNotifications);
  const unreadIds = (page?.items ?? [])
    .filter(item => !item.read)
    .map(item => item.id);
  yield call(push.markRead, {unreadIds, unreadCount});
}

function* runNotifications() {
  yield takeLeading(loadOlderNotifications, loadHistory);
  yield fork(repeatSerially, REFRESH_TRIGGERS, loadNewestNotifications);
}

export function* watchNotifications() {
  yield takeEvery(
    [
      receiveNewestNotifications,
      markNotificationsRead,
      markChatRead,
      clearMemberState,
    ],
    updateSystemNotifications,
  );
  yield call(runWhileSignedIn, runNotifications);
}
