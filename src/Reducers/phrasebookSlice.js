import {createSlice, freeze} from '@reduxjs/toolkit';

export const phrasebookSlice = createSlice({
  name: 'phrasebook',
  initialState: {body: null, etag: null, failure: null, isRefreshing: false},
  reducers: {
    startPhrasebookRefresh(state) {
      state.isRefreshing = true;
    },
    // The shallow freeze stops Immer from traversing the phrases.
    receivePhrasebook(state, {payload: {body, etag}}) {
      state.body = freeze(body);
      state.etag = etag;
    },
    /** Payload: the failure, or null after a success. */
    finishPhrasebookRefresh(state, {payload: failure}) {
      state.failure = failure;
      state.isRefreshing = false;
    },
  },
  selectors: {
    selectPhrasebook: state => state.body,
    selectPhrasebookEtag: state => state.etag,
    selectPhrasebookFailure: state => state.failure,
    selectIsPhrasebookRefreshing: state => state.isRefreshing,
  },
});

export const {
  finishPhrasebookRefresh,
  receivePhrasebook,
  startPhrasebookRefresh,
} = phrasebookSlice.actions;
export const {
  selectIsPhrasebookRefreshing,
  selectPhrasebook,
  selectPhrasebookEtag,
  selectPhrasebookFailure,
} = phrasebookSlice.selectors;
