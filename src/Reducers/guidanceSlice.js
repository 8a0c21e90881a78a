import {createSlice, freeze, original} from '@reduxjs/toolkit';

import {
  INITIAL_GUIDANCE,
  advanceGuidance,
} from '../Services/Navigation/guidance';
import {receiveFix} from './trackingSlice';

const INITIAL_STATE = {route: null, guidance: INITIAL_GUIDANCE};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState: INITIAL_STATE,
  reducers: {
    // The shallow freeze stops Immer from traversing the route's points.
    startGuidance: (_, {payload: route}) => ({
      route: freeze(route),
      guidance: INITIAL_GUIDANCE,
    }),
    endGuidance: () => INITIAL_STATE,
  },
  extraReducers: builder =>
    builder.addCase(receiveFix, (state, {payload: fix}) => {
      const {route, guidance} = original(state);
      if (route) {
        state.guidance = advanceGuidance(route, guidance, fix);
      }
    }),
  selectors: {selectGuidance: state => state.guidance},
});

export const {endGuidance, startGuidance} = guidanceSlice.actions;
export const {selectGuidance} = guidanceSlice.selectors;
