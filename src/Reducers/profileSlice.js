import {createAction, createSelector, createSlice} from '@reduxjs/toolkit';
import {
  completeSyncEntry,
  prepareQueuedAction,
  rejectSyncEntry,
  selectSyncEntries,
} from './syncQueueSlice';

const PROFILE_KEY = 'profile';
const AVATAR_KEY = 'avatar';

/** @param {import('../Services/Api/schema').ProfileUpdate} update */
export const updateProfile = createAction('profile/updateProfile', update =>
  prepareQueuedAction('putProfile', PROFILE_KEY, update),
);
export const chooseAvatar = createAction('profile/chooseAvatar');
export const updateAvatar = createAction('profile/updateAvatar', path =>
  prepareQueuedAction('putAvatar', AVATAR_KEY, {path}),
);
export const removeAvatar = createAction('profile/removeAvatar', () =>
  prepareQueuedAction('deleteAvatar', AVATAR_KEY, {path: null}),
);

export const profileSlice = createSlice({
  name: 'profile',
  // `confirmed` is the server's copy; selectProfile lays the queued changes over it.
  initialState: {confirmed: null, rejectedEdit: null},
  reducers: {
    receiveProfile(state, {payload: profile}) {
      state.confirmed = profile;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(updateProfile, state => {
        state.rejectedEdit = null;
      })
      .addCase(completeSyncEntry, (state, {payload: {entry, result}}) => {
        if (entry.recordKey === PROFILE_KEY) {
          state.confirmed = result;
        } else if (entry.recordKey === AVATAR_KEY) {
          state.confirmed.avatarUrl = result?.avatarUrl ?? null;
        }
      })
      .addCase(rejectSyncEntry, (state, {payload: {entry, failure}}) => {
        if (entry.recordKey === PROFILE_KEY) {
          state.rejectedEdit = {update: entry.payload, failure};
        }
      }),
  selectors: {
    selectConfirmedProfile: state => state.confirmed,
    selectRejectedProfileEdit: state => state.rejectedEdit,
  },
});

export const {receiveProfile} = profileSlice.actions;
export const {selectConfirmedProfile, selectRejectedProfileEdit} =
  profileSlice.selectors;

const findQueuedPayload = (state, recordKey) =>
  selectSyncEntries(state).find(entry => entry.recordKey === recordKey)
    ?.payload;

/** The profile as the member last edited it; null for a guest. `avatarUrl` can be a local path. */
export const selectProfile = createSelector(
  selectConfirmedProfile,
  state => findQueuedPayload(state, PROFILE_KEY),
  state => findQueuedPayload(state, AVATAR_KEY),
  (confirmed, update, avatar) =>
    confirmed && {
      ...confirmed,
      ...update,
      ...(avatar && {avatarUrl: avatar.path}),
    },
);
