import {createSlice} from '@reduxjs/toolkit';

export const privacySlice = createSlice({
  name: 'privacy',
  initialState: {isExporting: false, isDeleting: false, deletionFailure: null},
  reducers: {
    exportData(state) {
      state.isExporting = true;
    },
    finishExport(state) {
      state.isExporting = false;
    },
    deleteAccount(state) {
      state.isDeleting = true;
      state.deletionFailure = null;
    },
    /** Payload: the failure, or null. */
    finishDeletion(state, {payload: failure}) {
      state.isDeleting = false;
      state.deletionFailure = failure;
    },
  },
  selectors: {selectPrivacy: state => state},
});

export const {deleteAccount, exportData, finishDeletion, finishExport} =
  privacySlice.actions;
export const {selectPrivacy} = privacySlice.selectors;
