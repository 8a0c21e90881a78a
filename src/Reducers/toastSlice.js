import {createSlice} from '@reduxjs/toolkit';
import {rejectSyncEntry} from './syncQueueSlice';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: {toast: null},
  reducers: {
    /** Payload: `{textKey, values?, undoAction?}` or `{failure}`. */
    showToast(state, {payload}) {
      state.toast = payload;
    },
    hideToast(state) {
      state.toast = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(rejectSyncEntry, (state, {payload: {failure}}) => {
      state.toast = {failure};
    }),
  selectors: {selectToast: state => state.toast},
});

export const {hideToast, showToast} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
