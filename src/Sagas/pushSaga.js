import {call, put, select, takeEvery, takeLeading} from 'redux-saga/effects';
import {createI18n} from '../Localization/i18n';
import {refreshChats} from '../Reducers/chatsSlice';
import {selectIsForeground} from '../Reducers/deviceSlice';
import {refreshFriends} from '../Reducers/friendsSlice';
import {
  receiveNewestNotifications,
  refreshNotifications,
  requestPushPermission,
} from '../Reducers/notificationsSlice';
import {refreshThread, selectOpenChatId} from '../Reducers/openChatSlice';
import {selectToken} from '../Reducers/sessionSlice';
import {selectLanguage} from '../Reducers/settingsSlice';
import {describeNotification} from '../Services/notifications';
import {getAdapters, runWhileSignedIn, watchAdapter} from './effects';

/** Events carry only ids, so each one causes the lists that it affects to be fetched. */
const REFRESHES_BY_EVENT_NAME = {
  chatMessage: [refreshThread, refreshChats],
  notification: [refreshNotifications],
  friendship: [refreshFriends, refreshChats, refreshNotifications],
  connection: [
    refreshThread,
    refreshChats,
    refreshFriends,
    refreshNotifications,
  ],
};

const getSubjectKey = ({type, refId}) => `${type}:${refId}`;

function* showNotification(notification) {
  const {id, type, refId, createdAt} = notification;
  if (
    (yield select(selectIsForeground)) &&
    refId === (yield select(selectOpenChatId))
  ) {
    return;
  }
  const {push} = yield getAdapters();
  const {t} = createI18n(yield select(selectLanguage));
  yield call(push.showNotification, {
    id,
    ...describeNotification(notification, t),
    data: {id, type, refId, createdAt},
    channelName: t('notifications.channel'),
  });
}

function* runPush() {
  const {push} = yield getAdapters();
  const token = yield select(selectToken);
  // Subjects that were announced, and whose text has not been fetched yet.
  const pendingSubjectKeys = new Set();

  function* handleEvent({name, data}) {
    if (name === 'notification') {
      pendingSubjectKeys.add(getSubjectKey(data));
    }
    for (const createRefreshAction of REFRESHES_BY_EVENT_NAME[name] ?? []) {
      yield put(createRefreshAction());
    }
  }

  function* showPendingNotifications({payload: {items}}) {
    for (const item of items) {
      if (!item.read && pendingSubjectKeys.delete(getSubjectKey(item))) {
        yield call(showNotification, item);
      }
    }
  }

  yield takeLeading(requestPushPermission, () => push.requestPermission());
  yield takeEvery(receiveNewestNotifications, showPendingNotifications);
  yield call(
    watchAdapter,
    {subscribe: listener => push.registerDevice(token, listener)},
    handleEvent,
  );
}

export const watchPush = () => runWhileSignedIn(runPush);
