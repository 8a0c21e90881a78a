import {createAction, createSlice} from '@reduxjs/toolkit';

export const signOut = createAction('session/signOut');
/** Resets every slice in MEMBER_SLICES. */
export const clearMemberState = createAction('session/clearMemberState');

/** Not persisted with the other slices: the token belongs in secure storage. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {token: null},
  reducers: {
    startSession(state, {payload: token}) {
      state.token = token;
    },
    endSession(state) {
      state.token = null;
    },
    /** The server answered 401. The member's records and queue stay for the next sign-in. */
    expireSession(state) {
      state.token = null;
    },
  },
  selectors: {
    selectToken: state => state.token,
    selectIsSignedIn: state => state.token !== null,
  },
});

export const {endSession, expireSession, startSession} = sessionSlice.actions;
export const {selectIsSignedIn, selectToken} = sessionSlice.selectors;
