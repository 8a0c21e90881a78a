import {call, put, race, select, take, takeLeading} from 'redux-saga/effects';
import {
  deleteAccount,
  exportData,
  finishDeletion,
  finishExport,
} from '../Reducers/privacySlice';
import {
  clearMemberState,
  expireSession,
  selectToken,
  signOut,
} from '../Reducers/sessionSlice';
import {hideSignIn} from '../Reducers/signInSlice';
import {showToast} from '../Reducers/toastSlice';
import {toFailure} from '../Services/Api/client';
import {EXPORT_PATH, deleteProfile} from '../Services/Api/privacy';
import {MEMBER_DIRECTORY} from '../Services/imageStorage';
import {callApi, getAdapters} from './effects';

const ARCHIVE_NAME = 'longtail.zip';
const ARCHIVE_PATH = `${MEMBER_DIRECTORY}/${ARCHIVE_NAME}`;

function* downloadAndShareArchive(signal) {
  const {apiUrl, fileSystem, share} = yield getAdapters();
  const {statusCode} = yield call(fileSystem.download, {
    url: apiUrl + EXPORT_PATH,
    path: ARCHIVE_PATH,
    headers: {Authorization: `Bearer ${yield select(selectToken)}`},
    signal,
  });
  if (statusCode === 200) {
    yield call(share.shareStoredFile, {
      path: ARCHIVE_PATH,
      name: ARCHIVE_NAME,
      mimeType: 'application/zip',
    });
  } else if (statusCode === 401) {
    yield put(expireSession());
  } else {
    yield put(showToast({textKey: 'privacy.exportRefused'}));
  }
}

function* exportMemberData() {
  const {fileSystem} = yield getAdapters();
  const controller = new AbortController();
  try {
    // After a sign-out, the archive must not reach whoever holds the phone next.
    yield race([
      call(downloadAndShareArchive, controller.signal),
      take(clearMemberState),
    ]);
  } catch {
    yield put(showToast({textKey: 'privacy.exportFailed'}));
  }
  controller.abort();
  yield call(fileSystem.remove, ARCHIVE_PATH);
  yield put(finishExport());
}

function* deleteMemberData() {
  try {
    yield call(callApi, deleteProfile);
  } catch (error) {
    yield put(finishDeletion(toFailure(error)));
    return;
  }
  yield put(finishDeletion(null));
  yield put(signOut());
  // A request that was in flight may have met the revoked token and opened the sheet.
  yield put(hideSignIn());
  yield put(showToast({textKey: 'privacy.deleted'}));
}

export function* watchPrivacy() {
  yield takeLeading(exportData, exportMemberData);
  yield takeLeading(deleteAccount, deleteMemberData);
}
