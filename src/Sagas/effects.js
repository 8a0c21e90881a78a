import {buffers, eventChannel} from 'redux-saga';
import {
  actionChannel,
  call,
  getContext,
  put,
  race,
  select,
  take,
  takeLatest,
} from 'redux-saga/effects';
import {
  clearMemberState,
  endSession,
  expireSession,
  selectIsSignedIn,
  selectToken,
  startSession,
} from '../Reducers/sessionSlice';
import {selectLanguage} from '../Reducers/settingsSlice';
import {showToast} from '../Reducers/toastSlice';
import {createApiClient} from '../Services/Api/client';

export const getAdapters = () => getContext('adapters');

export function* createClient(token) {
  const {apiUrl, httpAdapter} = yield getAdapters();
  return createApiClient({
    apiUrl,
    httpAdapter,
    token,
    language: yield select(selectLanguage),
  });
}

/** Calls a function of Services/Api with the current token. A 401 expires that token's session. */
export function* callApi(request, ...requestArguments) {
  const token = yield select(selectToken);
  const client = yield call(createClient, token);
  try {
    return yield call(request, client, ...requestArguments);
  } catch (error) {
    if (
      error.status === 401 &&
      token &&
      token === (yield select(selectToken))
    ) {
      yield put(expireSession());
    }
    throw error;
  }
}

/** Calls `accessStorage`, and tells the user if it fails. Returns whether it succeeded. */
export function* callStorage(accessStorage, ...storageArguments) {
  try {
    yield call(accessStorage, ...storageArguments);
    return true;
  } catch {
    yield put(showToast({textKey: 'errors.storage'}));
    return false;
  }
}

/** Runs `handleValue(value)` for each value of an adapter's `subscribe`, until cancelled. */
export function* watchAdapter(adapter, handleValue) {
  const channel = eventChannel(
    emit => adapter.subscribe(value => emit({value})),
    buffers.expanding(),
  );
  try {
    while (true) {
      const {value} = yield take(channel);
      yield call(handleValue, value);
    }
  } finally {
    channel.close();
  }
}

/** Runs `saga` for each session, and cancels it when that session ends. */
export function* runWhileSignedIn(saga) {
  yield takeLatest([startSession, endSession, expireSession], function* () {
    if (yield select(selectIsSignedIn)) {
      yield call(saga);
    }
  });
}

/** Keeps a slow response from writing one member's files after that member has signed out. */
export function* runUntilSignOut(saga, argument) {
  yield race([call(saga, argument), take(clearMemberState)]);
}

/** Runs `saga` now and after each match of `pattern`. Matches during a run cause one more run. */
export function* repeatSerially(pattern, saga) {
  const triggers = yield actionChannel(pattern, buffers.sliding(1));
  try {
    while (true) {
      yield call(saga);
      yield take(triggers);
    }
  } finally {
    triggers.close();
  }
}
