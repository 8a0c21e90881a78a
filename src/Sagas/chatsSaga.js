import {
  call,
  fork,
  put,
  select,
  takeEvery,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';
import {
  confirmMessage,
  failChats,
  leaveMeetup,
  markChatRead,
  receiveChats,
  receiveNewestMessages,
  receiveOlderMessages,
  refreshChats,
  selectChatThread,
} from '../Reducers/chatsSlice';
import {refreshContent, selectIsForeground} from '../Reducers/deviceSlice';
import {
  failOpenChat,
  loadOlderMessages,
  openChat,
  refreshThread,
  requestChat,
  selectOpenChatId,
} from '../Reducers/openChatSlice';
import {isCompletionOf} from '../Reducers/syncQueueSlice';
import {showToast} from '../Reducers/toastSlice';
import {
  deleteMeetupChat,
  fetchChats,
  fetchMessages,
  putChatReadMark,
  putDirectChat,
  putMeetupChat,
} from '../Services/Api/chats';
import {toFailure} from '../Services/Api/client';
import {callApi, repeatSerially, runWhileSignedIn} from './effects';

export const CHAT_SENDERS = {
  putChatReadMark: mark => callApi(putChatReadMark, mark),
};

function* loadChats() {
  try {
    yield put(receiveChats(yield call(callApi, fetchChats)));
  } catch (error) {
    yield put(failChats(toFailure(error)));
  }
}

function* loadRequestedChat({payload: {chatId, memberId, eventId}}) {
  try {
    if (memberId) {
      yield call(callApi, putDirectChat, memberId);
    } else if (eventId) {
      yield call(callApi, putMeetupChat, eventId);
    } else {
      // Fails with the server's reason if the member is not in this chat.
      yield call(callApi, fetchMessages, chatId);
    }
    yield put(refreshChats());
  } catch (error) {
    yield put(failOpenChat(toFailure(error)));
  }
}

function* markThreadRead(chatId) {
  const newestMessage = (yield select(selectChatThread, chatId))?.items[0];
  const isVisible =
    (yield select(selectIsForeground)) &&
    chatId === (yield select(selectOpenChatId));
  if (newestMessage && isVisible) {
    yield put(markChatRead({chatId, until: newestMessage.createdAt}));
  }
}

function* followThread({payload: chatId}) {
  let keepsHistory = false;

  function* loadNewestMessages() {
    if (chatId !== (yield select(selectOpenChatId))) {
      return;
    }
    try {
      const page = yield call(callApi, fetchMessages, chatId);
      yield put(receiveNewestMessages({chatId, page, keepsHistory}));
      keepsHistory = true;
    } catch (error) {
      yield put(failOpenChat(toFailure(error)));
    }
    yield call(markThreadRead, chatId);
  }

  yield call(
    repeatSerially,
    [refreshThread, refreshContent, confirmMessage],
    loadNewestMessages,
  );
}

function* loadHistory({payload: chatId}) {
  const cursor = (yield select(selectChatThread, chatId))?.nextCursor;
  if (!cursor) {
    return;
  }
  try {
    const page = yield call(callApi, fetchMessages, chatId, cursor);
    yield put(receiveOlderMessages({chatId, cursor, page}));
  } catch (error) {
    yield put(failOpenChat(toFailure(error)));
  }
}

function* sendMeetupLeave({payload: eventId}) {
  try {
    yield call(callApi, deleteMeetupChat, eventId);
    yield put(refreshChats());
  } catch (error) {
    yield put(showToast({failure: toFailure(error)}));
  }
}

function* runChats() {
  yield takeLatest(requestChat, loadRequestedChat);
  yield takeLatest(openChat, followThread);
  yield takeLeading(loadOlderMessages, loadHistory);
  yield takeEvery(leaveMeetup, sendMeetupLeave);
  yield fork(
    repeatSerially,
    [
      refreshChats,
      refreshContent,
      confirmMessage,
      isCompletionOf('putChatReadMark'),
    ],
    loadChats,
  );
}

export const watchChats = () => runWhileSignedIn(runChats);
