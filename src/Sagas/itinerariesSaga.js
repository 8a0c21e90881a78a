import {call, delay, put, select, takeLatest} from 'redux-saga/effects';
import {refreshContent, selectIsOnline} from '../Reducers/deviceSlice';
import {
  discardItinerary,
  getItineraryRecordKey,
  receiveGeneration,
  receiveItineraries,
  selectItineraries,
} from '../Reducers/itinerariesSlice';
import {
  endSession,
  expireSession,
  selectIsSignedIn,
} from '../Reducers/sessionSlice';
import {
  completeSyncEntry,
  selectQueuedRecordKeys,
} from '../Reducers/syncQueueSlice';
import {
  deleteItinerary,
  fetchItineraries,
  fetchItinerary,
  putItinerary,
} from '../Services/Api/itineraries';
import {callApi} from './effects';

const FIRST_POLLING_INTERVAL_MS = 250;
const MAX_POLLING_INTERVAL_MS = 3000;
const POLLING_BACKOFF_FACTOR = 1.15;

export const ITINERARY_SENDERS = {
  putItinerary: itinerary => callApi(putItinerary, itinerary),
  deleteItinerary: ({id}) => callApi(deleteItinerary, id),
};

export function* refreshItineraries() {
  const itineraries = yield call(callApi, fetchItineraries);
  const queuedRecordKeys = yield select(selectQueuedRecordKeys);
  yield put(receiveItineraries({itineraries, queuedRecordKeys}));
}

/** Returns the ids of the generations that the server has accepted and can be asked about. */
function selectPollableIds(state) {
  if (!selectIsSignedIn(state) || !selectIsOnline(state)) {
    return [];
  }
  const queuedRecordKeys = selectQueuedRecordKeys(state);
  return selectItineraries(state)
    .filter(itinerary => itinerary.status === 'generating')
    .map(itinerary => itinerary.id)
    .filter(id => !queuedRecordKeys.includes(getItineraryRecordKey(id)));
}

function* pollGeneration(id) {
  try {
    const itinerary = yield call(callApi, fetchItinerary, id);
    yield put(receiveGeneration(itinerary));
  } catch (error) {
    // The next poll retries after any other failure.
    if (error.code === 'record_deleted') {
      yield put(discardItinerary(id));
    }
  }
}

function* pollGenerations() {
  let intervalMs = FIRST_POLLING_INTERVAL_MS;
  while ((yield select(selectPollableIds)).length > 0) {
    yield delay(intervalMs);
    for (const id of yield select(selectPollableIds)) {
      yield call(pollGeneration, id);
    }
    intervalMs = Math.min(
      intervalMs * POLLING_BACKOFF_FACTOR,
      MAX_POLLING_INTERVAL_MS,
    );
  }
}

/** After a restart, the sync loop's first refresh resumes the polling. */
export function* watchItineraries() {
  yield takeLatest(
    [
      completeSyncEntry,
      receiveItineraries,
      refreshContent,
      endSession,
      expireSession,
    ],
    pollGenerations,
  );
}
