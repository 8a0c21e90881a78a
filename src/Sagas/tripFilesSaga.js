/** What a trip needs besides its record: roads, and for offline use, packs and photos. */
import {
  all,
  call,
  delay,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {receiveCatalog, selectCatalog} from '../Reducers/catalogSlice';
import {finishStartUp, refreshContent} from '../Reducers/deviceSlice';
import {requestImage, selectImage} from '../Reducers/imagesSlice';
import {
  receiveItineraries,
  saveItinerary,
  selectItineraries,
  selectItinerary,
} from '../Reducers/itinerariesSlice';
import {receivePackList, refreshPackList} from '../Reducers/packListSlice';
import {downloadPack} from '../Reducers/packsSlice';
import {selectNeededPacks, selectTripContents} from '../Reducers/planSelectors';
import {
  receiveRoads,
  requestRoads,
  selectRoadsByKey,
} from '../Reducers/roadsSlice';
import {fetchDirections} from '../Services/Api/directions';
import {deleteUnusedRoads, readRoad, writeRoad} from '../Services/Plan/legs';
import {callApi, getAdapters, runUntilSignOut} from './effects';

const ROAD_RETRY_DELAY_MS = 15000;
const PACK_LIST_POLLING_INTERVAL_MS = 5000;

function* listMissingRoads(requests) {
  const roadsByKey = yield select(selectRoadsByKey);
  return requests.filter(({key}) => !roadsByKey[key]);
}

function* restoreRoads(requests) {
  const {fileSystem} = yield getAdapters();
  const roads = yield all(
    requests.map(({key}) => call(readRoad, fileSystem, key)),
  );
  const entries = requests
    .map(({key}, index) => [key, roads[index]])
    .filter(([, road]) => road);
  if (entries.length > 0) {
    yield put(receiveRoads(Object.fromEntries(entries)));
  }
}

/** Returns false at the first failure, because the remaining requests would fail too. */
function* downloadRoads(requests) {
  const {fileSystem} = yield getAdapters();
  try {
    for (const {key, origin, destination} of requests) {
      const road = yield call(callApi, fetchDirections, origin, destination);
      yield call(writeRoad, fileSystem, key, road);
      yield put(receiveRoads({[key]: road}));
    }
    return true;
  } catch {
    return false;
  }
}

function* loadRoads(requests) {
  yield call(restoreRoads, yield call(listMissingRoads, requests));
  while (!(yield call(downloadRoads, yield call(listMissingRoads, requests)))) {
    yield race([take(refreshContent), delay(ROAD_RETRY_DELAY_MS)]);
  }
}

function* loadRequestedRoads({payload: requests}) {
  yield call(runUntilSignOut, loadRoads, requests);
}

function selectRoadRequests(state, itineraries) {
  return itineraries.flatMap(
    itinerary => selectTripContents(state, itinerary).roadRequests,
  );
}

function* loadOfflineRoads() {
  const itineraries = (yield select(selectItineraries)).filter(
    itinerary => itinerary.offline,
  );
  yield call(
    runUntilSignOut,
    loadRoads,
    yield select(selectRoadRequests, itineraries),
  );
}

function* deleteObsoleteRoads() {
  const catalog = yield select(selectCatalog);
  const itineraries = yield select(selectItineraries);
  // A stop outside the loaded catalog has no position, so its roads would look unused.
  if (
    catalog &&
    itineraries.every(trip => trip.regionId === catalog.regionId)
  ) {
    const {fileSystem} = yield getAdapters();
    const requests = yield select(selectRoadRequests, itineraries);
    yield call(
      deleteUnusedRoads,
      fileSystem,
      requests.map(({key}) => key),
    );
  }
}

function* storePhotos(itinerary) {
  const {places} = yield select(selectTripContents, itinerary);
  for (const {photos} of places) {
    const source = photos?.[0].thumbnailUrl;
    if (source && !(yield select(selectImage, source))) {
      yield put(requestImage(source));
    }
  }
}

const isOfflineSave = action =>
  saveItinerary.match(action) && action.payload.offline;

/**
 * Requests each pack once per save, so that one that the member deletes does not come back unasked.
 * It follows the list, because a new server lists its packs one by one as it builds them.
 */
function* downloadTripFiles({payload: itinerary}) {
  const handledPackIds = new Set();
  yield call(storePhotos, itinerary);
  while ((yield select(selectItinerary, itinerary.id))?.offline) {
    const packs = yield select(selectNeededPacks, itinerary);
    for (const {id, isInstalled} of packs) {
      if (!isInstalled && !handledPackIds.has(id)) {
        yield put(downloadPack(id));
      }
      handledPackIds.add(id);
    }
    const {isTimedOut} = yield race({
      list: take(receivePackList),
      ...(packs.length === 0 && {
        isTimedOut: delay(PACK_LIST_POLLING_INTERVAL_MS),
      }),
    });
    if (isTimedOut) {
      yield put(refreshPackList());
    }
  }
}

export function* watchTripFiles() {
  yield takeLatest(requestRoads, loadRequestedRoads);
  yield takeLatest(
    [finishStartUp, receiveCatalog, receiveItineraries, saveItinerary],
    loadOfflineRoads,
  );
  yield takeEvery(finishStartUp, deleteObsoleteRoads);
  yield takeLatest(isOfflineSave, downloadTripFiles);
}
