import {call, put, select, takeEvery, takeLeading} from 'redux-saga/effects';
import {finishStartUp, refreshContent} from '../Reducers/deviceSlice';
import {receiveProfile, selectConfirmedProfile} from '../Reducers/profileSlice';
import {
  clearMemberState,
  endSession,
  expireSession,
  selectToken,
  signOut,
  startSession,
} from '../Reducers/sessionSlice';
import {
  failSignIn,
  requestCode,
  selectSignIn,
  showCodeStep,
  submitCode,
} from '../Reducers/signInSlice';
import {
  createSession,
  deleteSession,
  requestSignInCode,
} from '../Services/Api/accounts';
import {toFailure} from '../Services/Api/client';
import {MEMBER_DIRECTORY} from '../Services/imageStorage';
import {
  deleteRetiredToken,
  deleteToken,
  readRetiredTokens,
  readToken,
  readTokenMemberId,
  retireToken,
  storeToken,
} from '../Services/tokenStorage';
import {callApi, createClient, getAdapters} from './effects';

/** A sign-out without a signal leaves its token here until the server has revoked it. */
function* revokeRetiredTokens() {
  const {secureStorage} = yield getAdapters();
  for (const token of yield call(readRetiredTokens, secureStorage)) {
    try {
      yield call(deleteSession, yield call(createClient, token));
    } catch (error) {
      if (error.status !== 401) {
        return;
      }
    }
    yield call(deleteRetiredToken, secureStorage, token);
  }
}

function* clearMemberData() {
  const {fileSystem, share} = yield getAdapters();
  yield put(clearMemberState());
  yield call(fileSystem.remove, MEMBER_DIRECTORY);
  yield call(share.deleteCopies);
}

export function* restoreSession() {
  const {secureStorage} = yield getAdapters();
  const token = yield call(readToken, secureStorage);
  const memberId = yield call(readTokenMemberId, secureStorage);
  const profile = yield select(selectConfirmedProfile);
  if (token && profile?.id === memberId) {
    yield put(startSession(token));
  } else if (token) {
    // The stored records are not this token's: the iOS keychain outlived an uninstall, or a kill
    // kept the previous member's state on disk.
    yield call(retireToken, secureStorage, token);
  }
}

function* sendCode({payload: email}) {
  const {clock} = yield getAdapters();
  try {
    yield call(callApi, requestSignInCode, email);
    yield put(showCodeStep(clock.getNowMs()));
  } catch (error) {
    yield put(failSignIn(toFailure(error)));
  }
}

function* verifyCode({payload: code}) {
  const {secureStorage} = yield getAdapters();
  const {email} = yield select(selectSignIn);
  try {
    const {token, profile} = yield call(callApi, createSession, {email, code});
    const previousProfile = yield select(selectConfirmedProfile);
    if (previousProfile && previousProfile.id !== profile.id) {
      yield call(clearMemberData);
    }
    yield put(receiveProfile(profile));
    yield call(storeToken, secureStorage, token, profile.id);
    yield put(startSession(token));
  } catch (error) {
    yield put(failSignIn(toFailure(error)));
  }
}

function* signOutMember() {
  const {secureStorage} = yield getAdapters();
  const token = yield select(selectToken);
  yield put(endSession());
  yield call(clearMemberData);
  if (token) {
    yield call(retireToken, secureStorage, token);
    yield call(revokeRetiredTokens);
  }
}

function* discardExpiredToken() {
  const {secureStorage} = yield getAdapters();
  yield call(deleteToken, secureStorage);
}

export function* watchSession() {
  yield takeLeading(requestCode, sendCode);
  yield takeLeading(submitCode, verifyCode);
  yield takeEvery(signOut, signOutMember);
  yield takeEvery(expireSession, discardExpiredToken);
  yield takeLeading([finishStartUp, refreshContent], revokeRetiredTokens);
}
