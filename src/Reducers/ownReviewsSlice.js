import {createSelector, createSlice} from '@reduxjs/toolkit';
import {getTargetKey} from '../Services/reviews';
import {applyRejection, mergeServerRecords} from './ownedRecords';
import {prepareQueuedAction, rejectSyncEntry} from './syncQueueSlice';

export const getReviewRecordKey = reviewId => `review:${reviewId}`;

export const ownReviewsSlice = createSlice({
  name: 'ownReviews',
  initialState: {byId: {}},
  reducers: {
    /** Payload: `{id, targetType, targetId, rating, body, photos, createdAt}`. */
    saveReview: {
      prepare: review =>
        prepareQueuedAction('putReview', getReviewRecordKey(review.id), review),
      reducer(state, {payload: review}) {
        // This also drops a refused second review, whose input has become the edit.
        for (const other of Object.values(state.byId)) {
          if (getTargetKey(other) === getTargetKey(review)) {
            delete state.byId[other.id];
          }
        }
        state.byId[review.id] = review;
      },
    },
    removeReview: {
      prepare: ({id, targetType, targetId}) =>
        prepareQueuedAction('deleteReview', getReviewRecordKey(id), {
          id,
          targetType,
          targetId,
        }),
      reducer(state, {payload: {id}}) {
        delete state.byId[id];
      },
    },
    receiveOwnReview(state, {payload: review}) {
      state.byId[review.id] = review;
    },
    receiveOwnReviews(state, {payload: {reviews, queuedRecordKeys}}) {
      state.byId = mergeServerRecords(state.byId, reviews, id =>
        queuedRecordKeys.includes(getReviewRecordKey(id)),
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(rejectSyncEntry, (state, {payload: {entry, failure}}) => {
      if (entry.operation === 'putReview') {
        applyRejection(state.byId, entry.payload.id, failure);
      }
    }),
  selectors: {
    selectOwnReviewsById: state => state.byId,
    /** The member's review of a target, and a second one if the server refused that as a duplicate. */
    selectOwnReviews: createSelector(
      [state => state.byId, (_, target) => getTargetKey(target)],
      (byId, targetKey) =>
        Object.values(byId).filter(
          review => getTargetKey(review) === targetKey,
        ),
    ),
  },
});

export const {receiveOwnReview, receiveOwnReviews, removeReview, saveReview} =
  ownReviewsSlice.actions;
export const {selectOwnReviews, selectOwnReviewsById} =
  ownReviewsSlice.selectors;
