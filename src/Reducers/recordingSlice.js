import {createSlice} from '@reduxjs/toolkit';

import {getElapsedMs} from '../Services/Tracks/recording';
import {saveRide, selectRides} from './ridesSlice';

function haltRecording(state, status, atMs) {
  const {recording} = state;
  if (recording?.status === 'recording') {
    state.recording = {
      ...recording,
      status,
      elapsedMs: getElapsedMs(recording, atMs),
    };
  }
}

/** Persisted. It changes only when the member acts, so recording a point never rewrites the state. */
export const recordingSlice = createSlice({
  name: 'recording',
  initialState: {recording: null},
  reducers: {
    startRecording(state, {payload: {id, activity, trailId, nowMs}}) {
      state.recording = {
        id,
        activity,
        trailId,
        status: 'recording',
        startedAtMs: nowMs,
        resumedAtMs: nowMs,
        elapsedMs: 0,
      };
    },
    pauseRecording(state, {payload: nowMs}) {
      haltRecording(state, 'paused', nowMs);
    },
    /** Payload: the time up to which points were recorded. */
    interruptRecording(state, {payload: lastPointMs}) {
      haltRecording(state, 'interrupted', lastPointMs);
    },
    resumeRecording(state, {payload: nowMs}) {
      state.recording.status = 'recording';
      state.recording.resumedAtMs = nowMs;
    },
    /** Payload: a new `activity` or `trailId`. */
    changeRecording(state, {payload: changes}) {
      Object.assign(state.recording, changes);
    },
    /** Payload: the recording's id. */
    discardRecording(state) {
      state.recording = null;
    },
  },
  extraReducers: builder =>
    // The ride takes over the recording's id and file, so saving is one write of the state.
    builder.addCase(saveRide, (state, {payload: {ride}}) => {
      if (ride.id === state.recording?.id) {
        state.recording = null;
      }
    }),
  selectors: {
    /** @returns {?import('../Services/Tracks/recording').Recording} */
    selectRecording: state => state.recording,
  },
});

export const {
  changeRecording,
  discardRecording,
  interruptRecording,
  pauseRecording,
  resumeRecording,
  startRecording,
} = recordingSlice.actions;
export const {selectRecording} = recordingSlice.selectors;

/** True when signing out would delete a recording, or a ride that the server does not have. */
export const selectHasUnsavedRide = state =>
  selectRecording(state) !== null ||
  selectRides(state).some(ride => !ride.synced);
