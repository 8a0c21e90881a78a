import {call, put, select, takeEvery, takeLatest} from 'redux-saga/effects';
import {finishStartUp, refreshContent} from '../Reducers/deviceSlice';
import {
  receiveOwnReview,
  receiveOwnReviews,
  selectOwnReviewsById,
} from '../Reducers/ownReviewsSlice';
import {receiveRatings} from '../Reducers/ratingsSlice';
import {
  failReviews,
  receiveExternalReviews,
  receiveReviews,
  requestExternalReviews,
  requestReviews,
} from '../Reducers/reviewsSlice';
import {selectRegionId, setRegion} from '../Reducers/settingsSlice';
import {
  completeSyncEntry,
  selectQueuedRecordKeys,
} from '../Reducers/syncQueueSlice';
import {toFailure} from '../Services/Api/client';
import {putMemberPhoto} from '../Services/Api/memberPhotos';
import {
  deleteReview,
  fetchExternalReviews,
  fetchOwnReviews,
  fetchRatings,
  fetchReviewPage,
  putReview,
} from '../Services/Api/reviews';
import {REVIEW_PHOTO_DIRECTORY} from '../Services/reviews';
import {callApi, getAdapters} from './effects';

function* sendReview(review) {
  const {fileSystem} = yield getAdapters();
  for (const {id, path} of review.photos.filter(photo => photo.path)) {
    const uploadPart = yield call(fileSystem.getUploadPart, path);
    yield call(callApi, putMemberPhoto, id, uploadPart);
  }
  return yield call(callApi, putReview, review);
}

export const REVIEW_SENDERS = {
  putReview: sendReview,
  deleteReview: ({id}) => callApi(deleteReview, id),
};

const isSyncedReview = action =>
  completeSyncEntry.match(action) &&
  action.payload.entry.operation in REVIEW_SENDERS;

export function* refreshOwnReviews() {
  const reviews = yield call(callApi, fetchOwnReviews);
  const queuedRecordKeys = yield select(selectQueuedRecordKeys);
  yield put(receiveOwnReviews({reviews, queuedRecordKeys}));
}

function* applySyncedReview({payload: {entry, result}}) {
  const queuedRecordKeys = yield select(selectQueuedRecordKeys);
  if (result && !queuedRecordKeys.includes(entry.recordKey)) {
    yield put(receiveOwnReview(result));
  }
  const {targetType, targetId} = entry.payload;
  yield put(requestReviews({target: {targetType, targetId}}));
}

function* loadReviews({payload: {target, cursor}}) {
  try {
    const page = yield call(callApi, fetchReviewPage, target, cursor);
    yield put(receiveReviews({target, cursor, page}));
  } catch (error) {
    yield put(failReviews({target, failure: toFailure(error)}));
  }
}

function* loadExternalReviews({payload: placeId}) {
  try {
    const reviews = yield call(callApi, fetchExternalReviews, placeId);
    yield put(receiveExternalReviews({placeId, reviews}));
  } catch {
    // Without outside reviews, their block stays hidden.
  }
}

function* refreshRatings() {
  try {
    const regionId = yield select(selectRegionId);
    yield put(receiveRatings(yield call(callApi, fetchRatings, regionId)));
  } catch {
    // The stored ratings stay until the next refresh.
  }
}

/** Runs only at start-up, when no open form can hold a photo that no review lists yet. */
function* deleteUnusedPhotos() {
  const {fileSystem} = yield getAdapters();
  const usedPaths = Object.values(yield select(selectOwnReviewsById)).flatMap(
    review => review.photos.map(photo => photo.path),
  );
  for (const name of yield call(fileSystem.listNames, REVIEW_PHOTO_DIRECTORY)) {
    const path = `${REVIEW_PHOTO_DIRECTORY}/${name}`;
    if (!usedPaths.includes(path)) {
      yield call(fileSystem.remove, path);
    }
  }
}

export function* watchReviews() {
  yield takeEvery(requestReviews, loadReviews);
  yield takeEvery(requestExternalReviews, loadExternalReviews);
  yield takeEvery(isSyncedReview, applySyncedReview);
  yield takeEvery(finishStartUp, deleteUnusedPhotos);
  yield takeLatest(
    [finishStartUp, refreshContent, setRegion, isSyncedReview],
    refreshRatings,
  );
}
