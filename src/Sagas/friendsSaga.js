import {call, delay, put, takeEvery, takeLatest} from 'redux-saga/effects';
import {refreshContent} from '../Reducers/deviceSlice';
import {
  changeFriendship,
  failMemberSearch,
  finishFriendshipChange,
  receiveMembers,
  searchMembers,
} from '../Reducers/friendRequestsSlice';
import {
  failFriendships,
  receiveFriendships,
  refreshFriends,
} from '../Reducers/friendsSlice';
import {refreshChats} from '../Reducers/chatsSlice';
import {refreshNotifications} from '../Reducers/notificationsSlice';
import {showToast} from '../Reducers/toastSlice';
import {toFailure} from '../Services/Api/client';
import {
  FRIENDSHIP_REQUESTS,
  fetchFriendships,
  fetchMembers,
} from '../Services/Api/friends';
import {callApi, repeatSerially, runWhileSignedIn} from './effects';

const SEARCH_DEBOUNCE_MS = 250;

function* loadFriendships() {
  try {
    yield put(receiveFriendships(yield call(callApi, fetchFriendships)));
  } catch (error) {
    yield put(failFriendships(toFailure(error)));
  }
}

function* loadMembers({payload: query}) {
  yield delay(SEARCH_DEBOUNCE_MS);
  try {
    yield put(receiveMembers(yield call(callApi, fetchMembers, query)));
  } catch (error) {
    yield put(failMemberSearch(toFailure(error)));
  }
}

function* sendFriendshipChange({payload: {memberId, operation}}) {
  try {
    yield call(callApi, FRIENDSHIP_REQUESTS[operation], memberId);
    yield call(loadFriendships);
    yield put(refreshChats());
    yield put(refreshNotifications());
  } catch (error) {
    yield put(showToast({failure: toFailure(error)}));
  }
  yield put(finishFriendshipChange(memberId));
}

function* runFriends() {
  yield takeLatest(searchMembers, loadMembers);
  yield takeEvery(changeFriendship, sendFriendshipChange);
  yield call(repeatSerially, [refreshFriends, refreshContent], loadFriendships);
}

export const watchFriends = () => runWhileSignedIn(runFriends);
