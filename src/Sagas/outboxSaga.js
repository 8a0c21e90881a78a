import uuid from 'react-native-uuid';
import {
  call,
  delay,
  put,
  select,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {confirmMessage} from '../Reducers/chatsSlice';
import {selectIsOnline, setOnline} from '../Reducers/deviceSlice';
import {
  discardMessage,
  failMessage,
  queueMessage,
  resendMessage,
  selectNextOutgoingMessage,
  sendMessage,
  sendPhoto,
} from '../Reducers/outboxSlice';
import {selectProfile} from '../Reducers/profileSlice';
import {putMessage} from '../Services/Api/chats';
import {toFailure} from '../Services/Api/client';
import {putMemberPhoto} from '../Services/Api/memberPhotos';
import {
  callApi,
  getAdapters,
  repeatSerially,
  runWhileSignedIn,
} from './effects';
import {pickMemberPhoto} from './photoPicker';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

/** The message has the shape of a stored one. Its id makes a repeated request harmless. */
function* createMessage({
  payload: {chatId, body = '', placeId = null, photo = null},
}) {
  const {clock} = yield getAdapters();
  const {id, displayName} = yield select(selectProfile);
  const createdAt = new Date(clock.getNowMs()).toISOString();
  yield put(
    queueMessage({
      id: uuid.v4(),
      chatId,
      sender: {id, displayName},
      body,
      placeId,
      photo,
      createdAt,
    }),
  );
}

function* createPhotoMessage({payload: chatId}) {
  const path = yield call(pickMemberPhoto);
  if (path) {
    yield put(
      sendMessage({
        chatId,
        photo: {id: uuid.v4(), url: path, thumbnailUrl: path},
      }),
    );
  }
}

function* deleteLocalPhoto({photo}) {
  const {fileSystem} = yield getAdapters();
  if (photo) {
    yield call(fileSystem.remove, photo.url);
  }
}

function* uploadMessage(message) {
  const {fileSystem} = yield getAdapters();
  const {photo} = message;
  if (photo) {
    yield call(
      callApi,
      putMemberPhoto,
      photo.id,
      yield call(fileSystem.getUploadPart, photo.url),
    );
  }
  yield put(
    confirmMessage(
      yield call(callApi, putMessage, {...message, photoId: photo?.id}),
    ),
  );
  yield call(deleteLocalPhoto, message);
}

/** An attempt that ends offline is not counted: the message waits for the connection. */
function* deliverMessage(message) {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return yield call(uploadMessage, message);
    } catch (error) {
      if (!(yield select(selectIsOnline))) {
        return;
      }
      if (error.isRejection || retryCount === RETRY_DELAYS_MS.length) {
        return yield put(
          failMessage({id: message.id, failure: toFailure(error)}),
        );
      }
    }
    yield delay(RETRY_DELAYS_MS[retryCount]);
  }
}

function* flushOutbox() {
  while (yield select(selectIsOnline)) {
    const message = yield select(selectNextOutgoingMessage);
    if (!message) {
      return;
    }
    yield call(deliverMessage, message);
  }
}

function* runOutbox() {
  yield takeEvery(sendMessage, createMessage);
  yield takeLeading(sendPhoto, createPhotoMessage);
  yield takeEvery(discardMessage, ({payload}) => deleteLocalPhoto(payload));
  yield call(
    repeatSerially,
    [queueMessage, resendMessage, setOnline],
    flushOutbox,
  );
}

export const watchOutbox = () => runWhileSignedIn(runOutbox);
