import {combineSlices} from '@reduxjs/toolkit';
import {catalogSlice} from './catalogSlice';
import {deviceSlice} from './deviceSlice';
import {favouritesSlice} from './favouritesSlice';
import {imagesSlice} from './imagesSlice';
import {itinerariesSlice} from './itinerariesSlice';
import {packListSlice} from './packListSlice';
import {packsSlice} from './packsSlice';
import {profileSlice} from './profileSlice';
import {recentSearchesSlice} from './recentSearchesSlice';
import {roadsSlice} from './roadsSlice';
import {clearMemberState, sessionSlice} from './sessionSlice';
import {settingsSlice} from './settingsSlice';
import {signInSlice} from './signInSlice';
import {syncQueueSlice} from './syncQueueSlice';
import {toastSlice} from './toastSlice';
import {walkingGraphSlice} from './walkingGraphSlice';
import {weatherSlice} from './weatherSlice';

/** Persisted, and erased at sign-out. */
const MEMBER_SLICES = [
  favouritesSlice,
  itinerariesSlice,
  profileSlice,
  recentSearchesSlice,
  syncQueueSlice,
];
/** Persisted, and kept at sign-out. */
const PHONE_SLICES = [packListSlice, settingsSlice, weatherSlice];
const TRANSIENT_SLICES = [
  catalogSlice,
  deviceSlice,
  imagesSlice,
  packsSlice,
  roadsSlice,
  sessionSlice,
  signInSlice,
  toastSlice,
  walkingGraphSlice,
];

export const PERSISTED_SLICE_NAMES = [...MEMBER_SLICES, ...PHONE_SLICES].map(
  slice => slice.name,
);

const reduceSlices = combineSlices(
  ...MEMBER_SLICES,
  ...PHONE_SLICES,
  ...TRANSIENT_SLICES,
);

export function rootReducer(state, action) {
  if (!clearMemberState.match(action)) {
    return reduceSlices(state, action);
  }
  const initialEntries = MEMBER_SLICES.map(slice => [
    slice.name,
    slice.getInitialState(),
  ]);
  return reduceSlices(
    {...state, ...Object.fromEntries(initialEntries)},
    action,
  );
}
