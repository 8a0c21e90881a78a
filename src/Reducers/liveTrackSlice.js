import {createSelector, createSlice, freeze, original} from '@reduxjs/toolkit';

import {EMPTY_LIVE_TRACK, startNextSegment} from '../Services/Tracks/liveTrack';
import {readStatistics} from '../Services/Tracks/statistics';
import {
  resumeRecording,
  selectRecording,
  startRecording,
} from './recordingSlice';
import {clearMemberState} from './sessionSlice';

/** The running totals of the recording. After a launch, `track` is null until its file is read. */
export const liveTrackSlice = createSlice({
  name: 'liveTrack',
  initialState: {track: null},
  reducers: {
    // The shallow freeze stops Immer from traversing the outline on each fix.
    setLiveTrack: (_, {payload: track}) => ({track: freeze(track)}),
  },
  extraReducers: builder =>
    builder
      .addCase(startRecording, () => ({track: EMPTY_LIVE_TRACK}))
      .addCase(resumeRecording, state => ({
        track: startNextSegment(original(state).track),
      }))
      .addCase(clearMemberState, () => ({track: null})),
  selectors: {selectLiveTrack: state => state.track},
});

export const {setLiveTrack} = liveTrackSlice.actions;
export const {selectLiveTrack} = liveTrackSlice.selectors;

/** The recording, once its points are in memory. */
export const selectLoadedRecording = state =>
  selectLiveTrack(state) && selectRecording(state);

export const selectIsRecording = state =>
  selectLoadedRecording(state)?.status === 'recording';

export const selectLiveStatistics = createSelector(
  state =>
    ((selectRecording(state) && selectLiveTrack(state)) ?? EMPTY_LIVE_TRACK)
      .totals,
  readStatistics,
);
