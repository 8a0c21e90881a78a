import {createSlice} from '@reduxjs/toolkit';
import {finishPublishing} from './publishingSlice';

/** Unposted questions and answers. A draft holds its post's id, so a retry cannot post it twice. */
export const postDraftsSlice = createSlice({
  name: 'postDrafts',
  initialState: {byKey: {}},
  reducers: {
    savePostDraft(state, {payload: {draftKey, post}}) {
      state.byKey[draftKey] = post;
    },
    discardPostDraft(state, {payload: draftKey}) {
      delete state.byKey[draftKey];
    },
  },
  extraReducers: builder =>
    builder.addCase(finishPublishing, (state, {payload: {draftKey}}) => {
      delete state.byKey[draftKey];
    }),
  selectors: {
    selectPostDraft: (state, draftKey) => state.byKey[draftKey],
    selectHasPostDrafts: state => Object.keys(state.byKey).length > 0,
  },
});

export const {discardPostDraft, savePostDraft} = postDraftsSlice.actions;
export const {selectHasPostDrafts, selectPostDraft} = postDraftsSlice.selectors;
