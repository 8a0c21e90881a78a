import {REHYDRATE} from 'redux-persist';
import {all, call, delay, fork, put, select, take} from 'redux-saga/effects';
import {findSupportedLanguage} from '../Localization/resources';
import {finishStartUp} from '../Reducers/deviceSlice';
import {selectHasLanguage, setLanguage} from '../Reducers/settingsSlice';
import {showToast} from '../Reducers/toastSlice';
import {restoreCatalog, watchCatalog} from './catalogSaga';
import {watchChats} from './chatsSaga';
import {updateClock, watchDevice} from './deviceSaga';
import {getAdapters} from './effects';
import {watchFriends} from './friendsSaga';
import {watchGuidance} from './guidanceSaga';
import {watchImages} from './imagesSaga';
import {watchItineraries} from './itinerariesSaga';
import {watchLocation} from './locationSaga';
import {watchNotifications} from './notificationsSaga';
import {watchOutbox} from './outboxSaga';
import {restorePacks, watchPacks} from './packsSaga';
import {watchPhrasebook} from './phrasebookSaga';
import {watchPrivacy} from './privacySaga';
import {watchProfile} from './profileSaga';
import {watchPush} from './pushSaga';
import {watchQuestions} from './questionsSaga';
import {watchRates} from './ratesSaga';
import {watchRecorder} from './recorderSaga';
import {watchReviews} from './reviewsSaga';
import {watchRides} from './ridesSaga';
import {restoreSession, watchSession} from './sessionSaga';
import {watchSyncQueue} from './syncSaga';
import {watchTripFiles} from './tripFilesSaga';
import {watchTrailTips} from './trailTipsSaga';
import {watchWalkingGraph} from './walkingGraphSaga';
import {watchWeather} from './weatherSaga';

const RESTART_DELAY_MS = 5000;

const WATCHERS = [
  watchCatalog,
  watchChats,
  watchDevice,
  watchFriends,
  watchGuidance,
  watchImages,
  watchItineraries,
  watchLocation,
  watchNotifications,
  watchOutbox,
  watchPacks,
  watchPhrasebook,
  watchPrivacy,
  watchProfile,
  watchPush,
  watchQuestions,
  watchRates,
  watchRecorder,
  watchReviews,
  watchRides,
  watchSession,
  watchSyncQueue,
  watchTripFiles,
  watchTrailTips,
  watchWalkingGraph,
  watchWeather,
];

function* reportError(error) {
  console.error(error);
  yield put(showToast({textKey: 'errors.unexpected'}));
}

/** Restarts `watcher` after an uncaught error, which would otherwise end every other saga. */
function* superviseWatcher(watcher) {
  while (true) {
    try {
      return yield call(watcher);
    } catch (error) {
      yield call(reportError, error);
      yield delay(RESTART_DELAY_MS);
    }
  }
}

export function* runRootSaga() {
  const {deviceLanguages} = yield getAdapters();
  yield take(REHYDRATE);
  if (!(yield select(selectHasLanguage))) {
    yield put(setLanguage(findSupportedLanguage(deviceLanguages)));
  }
  yield all([call(updateClock), call(restoreCatalog), call(restorePacks)]);
  yield all(WATCHERS.map(watcher => fork(superviseWatcher, watcher)));
  try {
    yield call(restoreSession);
  } catch (error) {
    yield call(reportError, error);
  }
  yield put(finishStartUp());
}
