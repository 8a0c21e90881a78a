import {buffers, eventChannel} from 'redux-saga';
import {call, getContext, put, select, take} from 'redux-saga/effects';
import {expireSession, selectToken} from '../Reducers/sessionSlice';
import {selectLanguage} from '../Reducers/settingsSlice';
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
