import {
  call,
  fork,
  put,
  select,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';
import {
  requestLocationPermission,
  selectIsForeground,
  selectLocationPermission,
  setForeground,
  setLocationPermission,
  setPosition,
} from '../Reducers/deviceSlice';
import {getAdapters, watchAdapter} from './effects';

function* storePosition(position) {
  yield put(setPosition(position));
}

function* followPosition() {
  const isGranted = (yield select(selectLocationPermission)) === 'granted';
  if (isGranted && (yield select(selectIsForeground))) {
    const {location} = yield getAdapters();
    yield call(watchAdapter, location, storePosition);
  }
}

/** Runs on each return to the foreground, because the user may have been in the settings. */
function* checkPermission() {
  const {permissions} = yield getAdapters();
  const status = yield call(permissions.check, 'location');
  // Android reports a blocked permission only in answer to a request.
  const isStillBlocked =
    status === 'undetermined' &&
    (yield select(selectLocationPermission)) === 'blocked';
  yield put(setLocationPermission(isStillBlocked ? 'blocked' : status));
}

/** Shows the system prompt, or the settings once the system no longer prompts. */
function* requestPermission() {
  const {permissions} = yield getAdapters();
  if ((yield select(selectLocationPermission)) === 'blocked') {
    yield call(permissions.openSettings);
  } else {
    yield put(
      setLocationPermission(yield call(permissions.request, 'location')),
    );
  }
}

export function* watchLocation() {
  yield takeLatest(setLocationPermission, followPosition);
  yield takeLatest(setForeground, checkPermission);
  yield takeLeading(requestLocationPermission, requestPermission);
  yield fork(checkPermission);
}
