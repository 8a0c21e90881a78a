import {createSlice} from '@reduxjs/toolkit';

import {selectIsForeground, selectLocationPermission} from './deviceSlice';
import {selectIsRecording} from './liveTrackSlice';

/** The fix of each second, apart from the device's position so that lists do not render that often. */
export const trackingSlice = createSlice({
  name: 'tracking',
  initialState: {fix: null, subscriberCount: 0},
  reducers: {
    subscribeToFixes(state) {
      state.subscriberCount += 1;
    },
    unsubscribeFromFixes(state) {
      state.subscriberCount -= 1;
      if (state.subscriberCount === 0) {
        state.fix = null;
      }
    },
    receiveFix(state, {payload: fix}) {
      state.fix = fix;
    },
  },
  selectors: {
    /** @returns {?import('../Services/Tracks/fixFilter').Fix} */
    selectFix: state => state.fix,
    selectHasFixSubscribers: state => state.subscriberCount > 0,
  },
});

export const {receiveFix, subscribeToFixes, unsubscribeFromFixes} =
  trackingSlice.actions;
export const {selectFix, selectHasFixSubscribers} = trackingSlice.selectors;

/** @returns {'browsing' | 'navigating' | 'recording' | null} The location adapter's mode, or null for off. */
export function selectLocationMode(state) {
  if (selectLocationPermission(state) !== 'granted') {
    return null;
  }
  if (selectIsRecording(state)) {
    return 'recording';
  }
  if (!selectIsForeground(state)) {
    return null;
  }
  return selectHasFixSubscribers(state) ? 'navigating' : 'browsing';
}
