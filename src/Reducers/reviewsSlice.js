import {createAction, createSlice} from '@reduxjs/toolkit';
import {getTargetKey} from '../Services/reviews';
import {UNLOADED_LIST, applyPage, failLoading, startLoading} from './pagedList';

const NO_REVIEWS = [];

/** Payload: a place's id. */
export const requestExternalReviews = createAction(
  'reviews/requestExternalReviews',
);

const getList = (state, target) =>
  state.listsByTarget[getTargetKey(target)] ?? UNLOADED_LIST;

function setList(state, target, list) {
  state.listsByTarget[getTargetKey(target)] = list;
}

/** Everyone's reviews. A loaded list also has the `countsByRating` of its last page. */
export const reviewsSlice = createSlice({
  name: 'reviews',
  initialState: {listsByTarget: {}, externalByPlaceId: {}},
  reducers: {
    /** Payload: `{target, cursor?}`. */
    requestReviews(state, {payload: {target}}) {
      setList(state, target, startLoading(getList(state, target)));
    },
    receiveReviews(state, {payload: {target, cursor, page}}) {
      setList(state, target, applyPage(getList(state, target), page, cursor));
    },
    failReviews(state, {payload: {target, failure}}) {
      setList(state, target, failLoading(getList(state, target), failure));
    },
    receiveExternalReviews(state, {payload: {placeId, reviews}}) {
      state.externalByPlaceId[placeId] = reviews;
    },
  },
  selectors: {
    selectReviewList: getList,
    selectExternalReviews: (state, {targetType, targetId}) =>
      (targetType === 'place' && state.externalByPlaceId[targetId]) ||
      NO_REVIEWS,
  },
});

export const {
  failReviews,
  receiveExternalReviews,
  receiveReviews,
  requestReviews,
} = reviewsSlice.actions;
export const {selectExternalReviews, selectReviewList} = reviewsSlice.selectors;
