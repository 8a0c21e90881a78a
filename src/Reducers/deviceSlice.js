import {createAction, createSlice} from '@reduxjs/toolkit';
import {MS_PER_MINUTE} from '../Services/localTime';

/** Asks every feature to refresh: on reconnect, on return to the foreground and on a pull. */
export const refreshContent = createAction('device/refreshContent');
export const requestLocationPermission = createAction(
  'device/requestLocationPermission',
);

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isStarted: false,
    isOnline: true,
    isForeground: true,
    nowMs: 0,
    locationPermission: 'undetermined',
    position: null,
    // An incoming link waits here until the navigator is ready.
    pendingLinkUrl: null,
  },
  reducers: {
    finishStartUp(state) {
      state.isStarted = true;
    },
    setOnline(state, {payload}) {
      state.isOnline = payload;
    },
    setForeground(state, {payload}) {
      state.isForeground = payload;
    },
    /** Truncated to the minute, so that the interface renders again only once a minute. */
    setNow(state, {payload: nowMs}) {
      state.nowMs = nowMs - (nowMs % MS_PER_MINUTE);
    },
    setLocationPermission(state, {payload}) {
      state.locationPermission = payload;
      if (payload !== 'granted') {
        state.position = null;
      }
    },
    setPosition(state, {payload}) {
      state.position = payload;
    },
    setPendingLinkUrl(state, {payload}) {
      state.pendingLinkUrl = payload;
    },
  },
  selectors: {
    selectIsStarted: state => state.isStarted,
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectNowMs: state => state.nowMs,
    selectLocationPermission: state => state.locationPermission,
    selectPendingLinkUrl: state => state.pendingLinkUrl,
    selectPosition: state => state.position,
  },
});

export const {
  finishStartUp,
  setForeground,
  setLocationPermission,
  setNow,
  setOnline,
  setPendingLinkUrl,
  setPosition,
} = deviceSlice.actions;
export const {
  selectIsForeground,
  selectIsOnline,
  selectIsStarted,
  selectLocationPermission,
  selectNowMs,
  selectPendingLinkUrl,
  selectPosition,
} = deviceSlice.selectors;
