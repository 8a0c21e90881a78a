import uuid from 'react-native-uuid';
import {
  call,
  put,
  select,
  takeEvery,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';

import {
  addImportedRoute,
  removeImportedRoute,
} from '../Reducers/importedRoutesSlice';
import {discardRecording} from '../Reducers/recordingSlice';
import {
  receiveRides,
  removeRide,
  selectRide,
  selectRides,
} from '../Reducers/ridesSlice';
import {selectQueuedRecordKeys} from '../Reducers/syncQueueSlice';
import {
  chooseGpxFile,
  failTrack,
  finishGpxImport,
  receiveTrack,
  requestTrack,
  startGpxImport,
} from '../Reducers/trackFilesSlice';
import {toFailure} from '../Services/Api/client';
import {
  deleteRide,
  fetchRidePoints,
  fetchRides,
  parseGpxFile,
  putRide,
} from '../Services/Api/rides';
import {MAX_GPX_BYTE_COUNT} from '../Services/Tracks/gpx';
import {calculateStatistics} from '../Services/Tracks/statistics';
import {
  getTrackPath,
  readPoints,
  writePoints,
} from '../Services/Tracks/trackStorage';
import {callApi, getAdapters, runUntilSignOut} from './effects';

function* sendRide({ride, pointsPath}) {
  const {fileSystem} = yield getAdapters();
  const points = pointsPath && (yield call(readPoints, fileSystem, pointsPath));
  yield call(callApi, putRide, ride, points);
}

export const RIDE_SENDERS = {
  putRide: sendRide,
  deleteRide: rideId => callApi(deleteRide, rideId),
};

function* deleteTrackFile(trackId) {
  const {fileSystem} = yield getAdapters();
  yield call(fileSystem.remove, getTrackPath(trackId));
}

export function* refreshRides() {
  const rides = yield call(callApi, fetchRides);
  const queuedRecordKeys = yield select(selectQueuedRecordKeys);
  const previousRides = yield select(selectRides);
  yield put(receiveRides({rides, queuedRecordKeys}));
  for (const {id} of previousRides) {
    if (!(yield select(selectRide, id))) {
      yield call(deleteTrackFile, id);
    }
  }
}

/** A ride from another phone is downloaded when it is first opened. */
function* loadTrack({payload: trackId}) {
  const {fileSystem} = yield getAdapters();
  const path = getTrackPath(trackId);
  try {
    let points = yield call(readPoints, fileSystem, path);
    if (points.length === 0) {
      points = yield call(callApi, fetchRidePoints, trackId);
      yield call(writePoints, fileSystem, path, points);
    }
    yield put(receiveTrack(points));
  } catch (error) {
    yield put(failTrack(toFailure(error)));
  }
}

function* importGpxFile() {
  const {documentPicker, fileSystem} = yield getAdapters();
  try {
    const file = yield call(documentPicker.pickFile);
    if (file?.byteCount > MAX_GPX_BYTE_COUNT) {
      yield put(finishGpxImport({code: 'gpxTooLarge', message: null}));
    } else if (file) {
      yield put(startGpxImport());
      const {name, points} = yield call(callApi, parseGpxFile, file.uploadPart);
      const id = uuid.v4();
      yield call(writePoints, fileSystem, getTrackPath(id), points);
      yield put(
        addImportedRoute({
          id,
          name: name || file.name,
          ...calculateStatistics(points),
        }),
      );
      yield put(finishGpxImport(null));
    }
  } catch (error) {
    yield put(finishGpxImport(toFailure(error)));
  }
}

export function* watchRides() {
  yield takeLatest(requestTrack, runUntilSignOut, loadTrack);
  yield takeLeading(chooseGpxFile, runUntilSignOut, importGpxFile);
  yield takeEvery(
    [discardRecording, removeImportedRoute, removeRide],
    ({payload: trackId}) => deleteTrackFile(trackId),
  );
}
