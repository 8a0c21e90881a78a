import {buffers} from 'redux-saga';
import {actionChannel, call, put, select, take} from 'redux-saga/effects';
import {receiveCatalog} from '../Reducers/catalogSlice';
import {
  refreshContent,
  selectIsForeground,
  selectNowMs,
  setNow,
  setPosition,
} from '../Reducers/deviceSlice';
import {setLanguage} from '../Reducers/settingsSlice';
import {
  chooseWeatherArea,
  failWeatherRefresh,
  receiveWeather,
  selectTargetAreaId,
} from '../Reducers/weatherSlice';
import {toFailure} from '../Services/Api/client';
import {fetchWeather} from '../Services/Api/weather';
import {MS_PER_MINUTE} from '../Services/localTime';
import {callApi} from './effects';

const REFRESH_INTERVAL_MS = 10 * MS_PER_MINUTE;
const FORCING_ACTIONS = [refreshContent, chooseWeatherArea, setLanguage];
/** These refresh only when the area has changed or the interval has passed. */
const CHECKING_ACTIONS = [receiveCatalog, setNow, setPosition];

function* refreshWeather(areaId) {
  try {
    yield put(receiveWeather(yield call(callApi, fetchWeather, areaId)));
  } catch (error) {
    yield put(failWeatherRefresh(toFailure(error)));
  }
}

export function* watchWeather() {
  const triggers = yield actionChannel(
    [...FORCING_ACTIONS, ...CHECKING_ACTIONS],
    buffers.expanding(),
  );
  let lastAttempt = null;
  while (true) {
    const areaId = yield select(selectTargetAreaId);
    const nowMs = yield select(selectNowMs);
    const isDue =
      lastAttempt?.areaId !== areaId ||
      nowMs - lastAttempt.timeMs >= REFRESH_INTERVAL_MS;
    if (areaId && isDue && (yield select(selectIsForeground))) {
      lastAttempt = {areaId, timeMs: nowMs};
      yield call(refreshWeather, areaId);
    }
    const action = yield take(triggers);
    if (FORCING_ACTIONS.some(creator => creator.match(action))) {
      lastAttempt = null;
    }
  }
}
