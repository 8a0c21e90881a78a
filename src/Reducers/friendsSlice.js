import {createAction, createSlice} from '@reduxjs/toolkit';

export const refreshFriends = createAction('friends/refreshFriends');

export const friendsSlice = createSlice({
  name: 'friends',
  initialState: {friendships: null, failure: null},
  reducers: {
    receiveFriendships(state, {payload}) {
      state.friendships = payload;
      state.failure = null;
    },
    failFriendships(state, {payload}) {
      state.failure = payload;
    },
  },
  selectors: {
    selectFriends: state => state,
    /** Returns `accepted`, `incoming`, `outgoing`, `blocked` or `none`. */
    selectFriendshipState: (state, memberId) =>
      state.friendships?.find(({member}) => member.id === memberId)?.state ??
      'none',
    selectRequestCount: state =>
      state.friendships?.filter(friendship => friendship.state === 'incoming')
        .length ?? 0,
  },
});

export const {failFriendships, receiveFriendships} = friendsSlice.actions;
export const {selectFriends, selectFriendshipState, selectRequestCount} =
  friendsSlice.selectors;
