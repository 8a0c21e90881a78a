import {all, call, put, select} from 'redux-saga/effects';
import {
  refreshContent,
  selectIsForeground,
  selectIsOnline,
  setForeground,
  setNow,
  setOnline,
  setPendingLinkUrl,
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

function* storeLink(url) {
  yield put(setPendingLinkUrl(url));
}

export function* watchDevice() {
  const {appState, clock, linking, network} = yield getAdapters();
  yield all([
    call(watchAdapter, clock, updateClock),
    call(watchAdapter, network, updateNetworkState),
    call(watchAdapter, appState, updateAppState),
    call(watchAdapter, linking, storeLink),
  ]);
}
