import {call, put, select, takeEvery, takeLeading} from 'redux-saga/effects';
import {
  chooseAvatar,
  receiveProfile,
  selectProfile,
  updateAvatar,
  updateProfile,
} from '../Reducers/profileSlice';
import {selectLanguage, setLanguage} from '../Reducers/settingsSlice';
import {
  deleteAvatar,
  fetchProfile,
  putAvatar,
  putProfile,
} from '../Services/Api/accounts';
import {callApi, getAdapters} from './effects';
import {pickMemberPhoto} from './photoPicker';

function* sendAvatar({path}) {
  const {fileSystem} = yield getAdapters();
  return yield call(
    callApi,
    putAvatar,
    yield call(fileSystem.getUploadPart, path),
  );
}

export const PROFILE_SENDERS = {
  putProfile: update => callApi(putProfile, update),
  putAvatar: sendAvatar,
  deleteAvatar: () => callApi(deleteAvatar),
};

export function* refreshProfile() {
  yield put(receiveProfile(yield call(callApi, fetchProfile)));
}

function* pickAvatar() {
  const path = yield call(pickMemberPhoto);
  if (path) {
    yield put(updateAvatar(path));
  }
}

function* applyProfileLanguage() {
  const {language} = yield select(selectProfile);
  if (language !== (yield select(selectLanguage))) {
    yield put(setLanguage(language));
  }
}

function* saveLanguageToProfile({payload: language}) {
  const profile = yield select(selectProfile);
  if (profile && profile.language !== language) {
    const {displayName, homeCountry, role} = profile;
    yield put(updateProfile({displayName, homeCountry, language, role}));
  }
}

export function* watchProfile() {
  yield takeLeading(chooseAvatar, pickAvatar);
  yield takeEvery(receiveProfile, applyProfileLanguage);
  yield takeEvery(setLanguage, saveLanguageToProfile);
}
