import {call, put, select, takeLatest} from 'redux-saga/effects';
import {
  failCatalogRefresh,
  finishCatalogRefresh,
  receiveCatalog,
  requestRegion,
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
import {callApi, callStorage, getAdapters, repeatSerially} from './effects';

const getSnapshotName = regionId => `catalog-${regionId}`;

function* readCatalog(regionId) {
  const adapters = yield getAdapters();
  return yield call(readSnapshot, adapters, getSnapshotName(regionId));
}

export function* restoreCatalog() {
  const stored = yield call(readCatalog, yield select(selectRegionId));
  if (stored) {
    yield put(receiveCatalog(stored));
  }
}

/** Returns the places of `catalog`, and those of the other regions that this phone has stored. */
function* listStoredPlaces(catalog) {
  let {places} = catalog;
  for (const {id, status} of catalog.regions) {
    if (status === 'live' && id !== catalog.regionId) {
      const stored = yield call(readCatalog, id);
      places = places.concat(stored?.body.places ?? []);
    }
  }
  return places;
}

function* persistResponse(regionId, response, refreshedAtMs) {
  const adapters = yield getAdapters();
  const name = getSnapshotName(regionId);
  if (response) {
    yield call(storeSnapshot, adapters, name, {...response, refreshedAtMs});
    const places = yield call(listStoredPlaces, response.body);
    yield call(deleteUnlistedPhotos, adapters, places);
  } else {
    yield call(storeRefreshTime, adapters, name, refreshedAtMs);
  }
}

/** Returns the new snapshot, or only `refreshedAtMs` when the catalog still has the ETag `etag`. */
function* downloadCatalog(regionId, etag) {
  const {clock} = yield getAdapters();
  const language = yield select(selectLanguage);
  const response = yield call(callApi, fetchCatalog, {
    regionId,
    language,
    etag,
  });
  const refreshedAtMs = clock.getNowMs();
  // Stored first, so that whatever the screen has shown is also there after a restart.
  yield call(callStorage, persistResponse, regionId, response, refreshedAtMs);
  return {...response, refreshedAtMs};
}

function* refreshCatalog() {
  const regionId = yield select(selectRegionId);
  const etag = yield select(selectCatalogEtag);
  yield put(startCatalogRefresh());
  try {
    const snapshot = yield call(downloadCatalog, regionId, etag);
    if (snapshot.body && regionId === (yield select(selectRegionId))) {
      yield put(receiveCatalog(snapshot));
    }
    yield put(finishCatalogRefresh(snapshot.refreshedAtMs));
  } catch (error) {
    yield put(failCatalogRefresh(toFailure(error)));
  }
}

/** The region changes only once its catalog is on the phone, so a failure leaves a usable app. */
function* switchRegion({payload: regionId}) {
  try {
    const snapshot =
      (yield call(readCatalog, regionId)) ??
      (yield call(downloadCatalog, regionId));
    yield put(receiveCatalog(snapshot));
    yield put(setRegion(regionId));
  } catch {
    yield put(showToast({textKey: 'regions.switchFailed'}));
  }
}

export function* watchCatalog() {
  yield takeLatest(requestRegion, switchRegion);
  // Refreshes run one at a time, so that two never write the catalog files at once.
  yield call(
    repeatSerially,
    [refreshContent, setLanguage, setRegion],
    refreshCatalog,
  );
}
