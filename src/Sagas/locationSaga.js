import {
  call,
  fork,
  put,
  race,
  select,
  take,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';

import {RESOURCES} from '../Localization/resources';
import {
  requestLocationPermission,
  selectLocationPermission,
  selectPosition,
  setForeground,
  setLocationPermission,
  setPosition,
} from '../Reducers/deviceSlice';
import {selectLanguage} from '../Reducers/settingsSlice';
import {showToast} from '../Reducers/toastSlice';
import {receiveFix, selectLocationMode} from '../Reducers/trackingSlice';
import {measureDistanceM} from '../Services/distance';
import {getAdapters, watchAdapter} from './effects';

const MIN_POSITION_CHANGE_M = 20;

function* storeFix(mode, fix) {
  const position = yield select(selectPosition);
  const isBrowsing = mode === 'browsing';
  if (
    isBrowsing ||
    !position ||
    measureDistanceM(position, fix) >= MIN_POSITION_CHANGE_M
  ) {
    yield put(setPosition({lat: fix.lat, lng: fix.lng}));
  }
  if (!isBrowsing) {
    yield put(receiveFix(fix));
  }
}

function* startForegroundService() {
  const {foregroundService} = yield getAdapters();
  const {recorder} = RESOURCES[yield select(selectLanguage)];
  try {
    yield call(foregroundService.start, recorder.notification);
  } catch {
    yield put(showToast({textKey: 'recorder.serviceFailed'}));
  }
}

function* followPosition(mode) {
  const {foregroundService, location} = yield getAdapters();
  const source = {subscribe: listener => location.subscribe(listener, mode)};
  try {
    if (mode === 'recording') {
      yield fork(startForegroundService);
    }
    yield call(watchAdapter, source, fix => storeFix(mode, fix));
  } finally {
    if (mode === 'recording') {
      yield call(foregroundService.stop);
    }
  }
}

function* waitForModeChange(mode) {
  while ((yield select(selectLocationMode)) === mode) {
    yield take('*');
  }
}

/** Restarts the subscription only when its mode changes, so that locking the screen leaves no gap. */
function* followLocationMode() {
  while (true) {
    const mode = yield select(selectLocationMode);
    yield race([
      call(waitForModeChange, mode),
      ...(mode ? [call(followPosition, mode)] : []),
    ]);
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
  yield fork(followLocationMode);
  yield takeLatest(setForeground, checkPermission);
  yield takeLeading(requestLocationPermission, requestPermission);
  yield fork(checkPermission);
}
