import {call, put, select} from 'redux-saga/effects';

import {refreshContent} from '../Reducers/deviceSlice';
import {
  finishPhrasebookRefresh,
  receivePhrasebook,
  selectPhrasebook,
  selectPhrasebookEtag,
  startPhrasebookRefresh,
} from '../Reducers/phrasebookSlice';
import {toFailure} from '../Services/Api/client';
import {fetchPhrasebook} from '../Services/Api/snapshots';
import {storeRecordings} from '../Services/Language/recordings';
import {readSnapshot, storeSnapshot} from '../Services/snapshotStorage';
import {callApi, callStorage, getAdapters, repeatSerially} from './effects';

const SNAPSHOT_NAME = 'phrasebook';

function* refreshPhrasebook() {
  const adapters = yield getAdapters();
  yield put(startPhrasebookRefresh());
  try {
    const response = yield call(callApi, fetchPhrasebook, {
      etag: yield select(selectPhrasebookEtag),
    });
    if (response) {
      yield call(callStorage, storeSnapshot, adapters, SNAPSHOT_NAME, response);
      yield put(receivePhrasebook(response));
    }
    yield put(finishPhrasebookRefresh(null));
    const {lessons} = yield select(selectPhrasebook);
    yield call(storeRecordings, adapters, lessons);
  } catch (error) {
    yield put(finishPhrasebookRefresh(toFailure(error)));
  }
}

/** Fetches at launch, not at first use, because the first use is often offline. */
export function* watchPhrasebook() {
  const stored = yield call(readSnapshot, yield getAdapters(), SNAPSHOT_NAME);
  if (stored) {
    yield put(receivePhrasebook(stored));
  }
  yield call(repeatSerially, refreshContent, refreshPhrasebook);
}
