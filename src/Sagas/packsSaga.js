import {buffers, channel} from 'redux-saga';
import {
  actionChannel,
  call,
  cancel,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {finishStartUp, refreshContent} from '../Reducers/deviceSlice';
import {
  receivePackList,
  refreshPackList,
  selectListedPacks,
} from '../Reducers/packListSlice';
import {
  addInstalledPack,
  cancelPackDownload,
  deletePack,
  downloadPack,
  failPackDownload,
  failPackList,
  removeInstalledPack,
  selectInstalledPacksById,
  selectTransfersById,
  setPackProgress,
} from '../Reducers/packsSlice';
import {
  selectRegionId,
  setLanguage,
  setRegion,
} from '../Reducers/settingsSlice';
import {toFailure} from '../Services/Api/client';
import {fetchPacks} from '../Services/Api/packs';
import {
  PackError,
  deletePackFiles,
  installPack,
  scanInstalledPacks,
} from '../Services/Packs/packStorage';
import {callApi, callStorage, getAdapters} from './effects';

function* addStoredPacks() {
  const {fileSystem} = yield getAdapters();
  for (const pack of yield call(scanInstalledPacks, fileSystem)) {
    yield put(addInstalledPack(pack));
  }
}

export function* restorePacks() {
  yield call(callStorage, addStoredPacks);
}

function* loadPackList() {
  try {
    yield put(
      receivePackList(
        yield call(callApi, fetchPacks, yield select(selectRegionId)),
      ),
    );
  } catch (error) {
    yield put(failPackList(toFailure(error)));
  }
}

function* reportProgress(pack, byteCounts) {
  while (true) {
    const byteCount = yield take(byteCounts);
    yield put(
      setPackProgress({
        packId: pack.id,
        progress: Math.min(byteCount / pack.sizeBytes, 1),
      }),
    );
  }
}

function* installLatestVersion(packId, signal) {
  const adapters = yield getAdapters();
  // The server may have replaced the archive since the list was loaded.
  yield call(loadPackList);
  const pack = (yield select(selectListedPacks))?.find(
    listed => listed.id === packId,
  );
  if (!pack) {
    throw new PackError('server', `Pack ${packId} is not listed`);
  }
  const byteCounts = channel(buffers.sliding(1));
  const progressTask = yield fork(reportProgress, pack, byteCounts);
  const installedPack = yield call(installPack, adapters, pack, {
    onProgress: byteCounts.put,
    signal,
  });
  yield cancel(progressTask);
  return installedPack;
}

function* transferPack(packId) {
  const {fileSystem} = yield getAdapters();
  const abortController = new AbortController();
  yield put(setPackProgress({packId, progress: 0}));
  try {
    const {installedPack} = yield race({
      installedPack: call(installLatestVersion, packId, abortController.signal),
      cancelled: take(
        action => cancelPackDownload.match(action) && action.payload === packId,
      ),
    });
    if (!installedPack) {
      abortController.abort();
      return;
    }
    const previousPack = (yield select(selectInstalledPacksById))[packId];
    yield put(addInstalledPack(installedPack));
    if (previousPack) {
      yield call(deletePackFiles, fileSystem, previousPack);
    }
  } catch (error) {
    yield put(
      failPackDownload({
        packId,
        failureCode: error instanceof PackError ? error.code : 'storage',
      }),
    );
  }
}

function* removePack({payload: packId}) {
  const {fileSystem} = yield getAdapters();
  const pack = (yield select(selectInstalledPacksById))[packId];
  yield put(removeInstalledPack(packId));
  if (pack) {
    yield call(deletePackFiles, fileSystem, pack);
  }
}

/** Packs download one at a time, in the order requested. */
export function* watchPacks() {
  yield takeLatest(
    [finishStartUp, refreshContent, refreshPackList, setLanguage, setRegion],
    loadPackList,
  );
  yield takeEvery(deletePack, removePack);
  const requests = yield actionChannel(downloadPack, buffers.expanding());
  while (true) {
    const {payload: packId} = yield take(requests);
    if ((yield select(selectTransfersById))[packId]?.state === 'queued') {
      yield call(transferPack, packId);
    }
  }
}
