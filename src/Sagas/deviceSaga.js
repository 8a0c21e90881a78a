import {all, call, put, select} from 'redux-saga/effects';
import {
  refreshContent,
  selectIsForeground,
  selectIsOnline,
  setForeground,
  setNow,
  setOnline,
} from '../Reducers/deviceSlice';
import {getAdapters, watchAdapter} from './effects';

export function* updateClock() {
  const {clock} = yield getAdapters();
  yield put(setNow(clock.getNowMs()));
}

function* updateNetworkState(isOnline) {
  const wasOnline = yield select(selectIsOnline);
  yield put(setOnline(isOnline));
  if (isOnline && !wasOnline) {
    yield put(refreshContent());
  }
}

function* updateAppState(isForeground) {
  if (isForeground === (yield select(selectIsForeground))) {
    return;
  }
  yield put(setForeground(isForeground));
  if (isForeground) {
    yield call(updateClock);
    yield put(refreshContent());
  }
}

export function* watchDevice() {
  const {appState, clock, network} = yield getAdapters();
  yield all([
    call(watchAdapter, clock, updateClock),
    call(watchAdapter, network, updateNetworkState),
    call(watchAdapter, appState, updateAppState),
  ]);
}
