import {createAction, createSlice} from '@reduxjs/toolkit';
import {clearMemberState} from './sessionSlice';

/** Payload: the result of listRoadRequests for the day on screen. */
export const requestRoads = createAction('roads/requestRoads');

const initialState = {byKey: {}};

/** Directions between stops. Not persisted: each one here is also a file. */
export const roadsSlice = createSlice({
  name: 'roads',
  initialState,
  reducers: {
    receiveRoads(state, {payload: roadsByKey}) {
      Object.assign(state.byKey, roadsByKey);
    },
  },
  extraReducers: builder =>
    builder.addCase(clearMemberState, () => initialState),
  selectors: {selectRoadsByKey: state => state.byKey},
});

export const {receiveRoads} = roadsSlice.actions;
export const {selectRoadsByKey} = roadsSlice.selectors;
