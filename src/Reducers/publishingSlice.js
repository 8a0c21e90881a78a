import {createSlice} from '@reduxjs/toolkit';

/** The outcome of each draft's last submission: 'sending', 'published' or 'failed'. */
export const publishingSlice = createSlice({
  name: 'publishing',
  initialState: {byDraftKey: {}},
  reducers: {
    /** Payload: `{draftKey, post}`. A `post` with a `questionId` is an answer. */
    publishPost(state, {payload: {draftKey}}) {
      state.byDraftKey[draftKey] = {status: 'sending'};
    },
    finishPublishing(state, {payload: {draftKey, questionId}}) {
      state.byDraftKey[draftKey] = {status: 'published', questionId};
    },
    failPublishing(state, {payload: {draftKey, failure}}) {
      state.byDraftKey[draftKey] = {status: 'failed', failure};
    },
  },
  selectors: {
    selectPublishing: (state, draftKey) => state.byDraftKey[draftKey],
  },
});

export const {failPublishing, finishPublishing, publishPost} =
  publishingSlice.actions;
export const {selectPublishing} = publishingSlice.selectors;
