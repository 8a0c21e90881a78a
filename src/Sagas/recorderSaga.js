import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  put,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';

import {setLocationPermission} from '../Reducers/deviceSlice';
import {
  selectIsRecording,
  selectLiveTrack,
  setLiveTrack,
} from '../Reducers/liveTrackSlice';
import {interruptRecording, selectRecording} from '../Reducers/recordingSlice';
import {receiveFix} from '../Reducers/trackingSlice';
import {filterFix} from '../Services/Tracks/fixFilter';
import {EMPTY_LIVE_TRACK, addToLiveTrack} from '../Services/Tracks/liveTrack';
import {
  appendPoint,
  getTrackPath,
  readPoints,
} from '../Services/Tracks/trackStorage';
import {callStorage, getAdapters} from './effects';

/** Rebuilds the totals of a recording that a previous launch left behind. */
function* restoreRecording() {
  const recording = yield select(selectRecording);
  if (!recording || (yield select(selectLiveTrack))) {
    return;
  }
  const {fileSystem} = yield getAdapters();
  const points = yield call(readPoints, fileSystem, getTrackPath(recording.id));
  yield put(interruptRecording(points.at(-1)?.timeMs ?? 0));
  yield put(setLiveTrack(points.reduce(addToLiveTrack, EMPTY_LIVE_TRACK)));
}

/** A point counts only once it is in the file. After a failed write, the next fix takes its place. */
function* recordFix(fix) {
  const {fileSystem} = yield getAdapters();
  const {id, resumedAtMs} = yield select(selectRecording);
  const track = yield select(selectLiveTrack);
  const {filter, point} = filterFix(track.filter, fix);
  if (!point) {
    yield put(setLiveTrack({...track, filter}));
    return;
  }
  const path = getTrackPath(id);
  if (!(yield call(callStorage, appendPoint, fileSystem, path, point))) {
    return;
  }
  // The member can discard the recording, or pause and resume it, during the write.
  const recording = yield select(selectRecording);
  if (recording?.id === id) {
    const nextFilter =
      recording.resumedAtMs === resumedAtMs
        ? filter
        : (yield select(selectLiveTrack)).filter;
    yield put(
      setLiveTrack({...addToLiveTrack(track, point), filter: nextFilter}),
    );
  }
}

function* interruptWithoutPermission({payload: permission}) {
  if (permission !== 'granted' && (yield select(selectIsRecording))) {
    const {clock} = yield getAdapters();
    yield put(interruptRecording(clock.getNowMs()));
  }
}

/** Driven by fixes alone, because Android stops JavaScript's timers while the screen is locked. */
export function* watchRecorder() {
  yield call(restoreRecording);
  yield takeEvery(setLocationPermission, interruptWithoutPermission);
  const fixActions = yield actionChannel(receiveFix, buffers.expanding());
  try {
    while (true) {
      const {payload: fix} = yield take(fixActions);
      if (yield select(selectIsRecording)) {
        yield call(recordFix, fix);
      }
    }
  } finally {
    fixActions.close();
  }
}
