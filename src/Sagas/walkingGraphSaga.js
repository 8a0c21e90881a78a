import {call, put, select, takeLatest} from 'redux-saga/effects';
import {selectInstalledPacks} from '../Reducers/packsSlice';
import {selectRegionId} from '../Reducers/settingsSlice';
import {
  failWalkingGraph,
  receiveWalkingGraph,
  requestWalkingGraph,
} from '../Reducers/walkingGraphSlice';
import {fetchWalkingGraph} from '../Services/Api/snapshots';
import {readPackGraphFile} from '../Services/Packs/packStorage';
import {loadWalkingGraph} from '../Services/Routing/walkingRouter';
import {readSnapshot, storeSnapshot} from '../Services/snapshotStorage';
import {callApi, callStorage, getAdapters} from './effects';

/** Returns whether `file` held a graph that this version of the app can read. */
function* publishGraph(file) {
  const graph = loadWalkingGraph(file);
  if (graph) {
    yield put(receiveWalkingGraph(graph));
  }
  return graph !== null;
}

/** Uses the base pack's graph, or else the copy from the first use, which it then revalidates. */
function* loadGraph() {
  const adapters = yield getAdapters();
  const regionId = yield select(selectRegionId);
  const basePack = (yield select(selectInstalledPacks)).find(
    pack => pack.kind === 'base' && pack.regionId === regionId,
  );
  if (
    basePack &&
    (yield call(
      publishGraph,
      yield call(readPackGraphFile, adapters.fileSystem, basePack),
    ))
  ) {
    return;
  }

  const name = `walking-graph-${regionId}`;
  const stored = yield call(readSnapshot, adapters, name);
  const hasStoredGraph = yield call(publishGraph, stored?.body);
  try {
    const response = yield call(callApi, fetchWalkingGraph, {
      regionId,
      etag: hasStoredGraph && stored.etag,
    });
    if (response) {
      yield call(callStorage, storeSnapshot, adapters, name, response);
      if (!(yield call(publishGraph, response.body))) {
        yield put(failWalkingGraph('missing'));
      }
    }
  } catch (error) {
    if (!hasStoredGraph) {
      yield put(failWalkingGraph(error.status === 404 ? 'missing' : 'failed'));
    }
  }
}

export function* watchWalkingGraph() {
  yield takeLatest(requestWalkingGraph, loadGraph);
}
