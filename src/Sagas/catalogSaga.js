import {buffers} from 'redux-saga';
import {actionChannel, call, put, select, take} from 'redux-saga/effects';
import {
  failCatalogRefresh,
  finishCatalogRefresh,
  receiveCatalog,
  selectCatalogEtag,
  startCatalogRefresh,
} from '../Reducers/catalogSlice';
import {refreshContent} from '../Reducers/deviceSlice';
import {
  selectLanguage,
  selectRegionId,
  setLanguage,
  setRegion,
} from '../Reducers/settingsSlice';
import {showToast} from '../Reducers/toastSlice';
import {fetchCatalog} from '../Services/Api/snapshots';
import {toFailure} from '../Services/Api/client';
import {
  readSnapshot,
  storeRefreshTime,
  storeSnapshot,
} from '../Services/snapshotStorage';
import {deleteUnlistedPhotos} from '../Services/imageStorage';
import {callApi, getAdapters} from './effects';

const SNAPSHOT_NAME = 'catalog';

export function* restoreCatalog() {
  const stored = yield call(readSnapshot, yield getAdapters(), SNAPSHOT_NAME);
  if (stored) {
    yield put(receiveCatalog(stored));
  }
}

function* persistResponse(response, refreshedAtMs) {
  const adapters = yield getAdapters();
  try {
    if (response) {
      yield call(storeSnapshot, adapters, SNAPSHOT_NAME, {
        ...response,
        refreshedAtMs,
      });
      yield call(deleteUnlistedPhotos, adapters, response.body);
    } else {
      yield call(storeRefreshTime, adapters, SNAPSHOT_NAME, refreshedAtMs);
    }
  } catch {
    yield put(showToast({textKey: 'errors.storage'}));
  }
}

function* refreshCatalog() {
  const {clock} = yield getAdapters();
  yield put(startCatalogRefresh());
  try {
    const response = yield call(callApi, fetchCatalog, {
      regionId: yield select(selectRegionId),
      language: yield select(selectLanguage),
      etag: yield select(selectCatalogEtag),
    });
    const refreshedAtMs = clock.getNowMs();
    // Stored first, so that whatever the screen has shown is also there after a restart.
    yield call(persistResponse, response, refreshedAtMs);
    if (response) {
      yield put(receiveCatalog({...response, refreshedAtMs}));
    }
    yield put(finishCatalogRefresh(refreshedAtMs));
  } catch (error) {
    yield put(failCatalogRefresh(toFailure(error)));
  }
}

/** Refreshes run one at a time, so that two never write the catalog files at once. */
export function* watchCatalog() {
  const triggers = yield actionChannel(
    [refreshContent, setLanguage, setRegion],
    buffers.sliding(1),
  );
  while (true) {
    yield call(refreshCatalog);
    yield take(triggers);
  }
}
