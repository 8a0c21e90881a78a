import {createAction, createSlice, freeze} from '@reduxjs/toolkit';

import {clearMemberState} from './sessionSlice';

export const chooseGpxFile = createAction('trackFiles/chooseGpxFile');

const INITIAL_STATE = {
  openTrack: {trackId: null, points: null, failure: null},
  gpxImport: {isUploading: false, failure: null},
};

/** The one ride or imported route whose points are in memory, and the state of a GPX import. */
export const trackFilesSlice = createSlice({
  name: 'trackFiles',
  initialState: INITIAL_STATE,
  reducers: {
    requestTrack(state, {payload: trackId}) {
      state.openTrack = {trackId, points: null, failure: null};
    },
    receiveTrack(state, {payload: points}) {
      // The shallow freeze stops Immer from traversing the points.
      state.openTrack.points = freeze(points);
    },
    failTrack(state, {payload: failure}) {
      state.openTrack.failure = failure;
    },
    startGpxImport(state) {
      state.gpxImport = {isUploading: true, failure: null};
    },
    /** Payload: the failure, or null. */
    finishGpxImport(state, {payload: failure}) {
      state.gpxImport = {isUploading: false, failure};
    },
  },
  extraReducers: builder =>
    builder.addCase(clearMemberState, () => INITIAL_STATE),
  selectors: {
    selectOpenTrack: state => state.openTrack,
    selectGpxImport: state => state.gpxImport,
  },
});

export const {
  failTrack,
  finishGpxImport,
  receiveTrack,
  requestTrack,
  startGpxImport,
} = trackFilesSlice.actions;
export const {selectGpxImport, selectOpenTrack} = trackFilesSlice.selectors;
