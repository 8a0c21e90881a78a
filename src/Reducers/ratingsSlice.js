import {createSlice} from '@reduxjs/toolkit';
import {getTargetKey} from '../Services/reviews';

/** The mean member rating of each reviewed place and trail of the region. */
export const ratingsSlice = createSlice({
  name: 'ratings',
  initialState: {byTarget: {}},
  reducers: {
    receiveRatings(state, {payload: ratings}) {
      state.byTarget = Object.fromEntries(
        ratings.map(({average, count, ...target}) => [
          getTargetKey(target),
          {average, count},
        ]),
      );
    },
  },
  selectors: {
    selectRating: (state, target) => state.byTarget[getTargetKey(target)],
  },
});

export const {receiveRatings} = ratingsSlice.actions;
export const {selectRating} = ratingsSlice.selectors;
