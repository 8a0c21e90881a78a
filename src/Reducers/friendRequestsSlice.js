import {createSlice} from '@reduxjs/toolkit';
import {startSession} from './sessionSlice';

const INITIAL_STATE = {members: null, searchFailure: null, busyMemberIds: []};

/** The member search and the friendship changes in progress. Both need a connection. */
export const friendRequestsSlice = createSlice({
  name: 'friendRequests',
  initialState: INITIAL_STATE,
  reducers: {
    /** Payload: the query. */
    searchMembers(state) {
      state.members = null;
      state.searchFailure = null;
    },
    receiveMembers(state, {payload}) {
      state.members = payload;
    },
    failMemberSearch(state, {payload}) {
      state.searchFailure = payload;
    },
    /** Payload: `{memberId, operation}`, where `operation` is a key of FRIENDSHIP_REQUESTS. */
    changeFriendship(state, {payload: {memberId}}) {
      state.busyMemberIds.push(memberId);
    },
    finishFriendshipChange(state, {payload: memberId}) {
      state.busyMemberIds = state.busyMemberIds.filter(id => id !== memberId);
    },
  },
  extraReducers: builder => builder.addCase(startSession, () => INITIAL_STATE),
  selectors: {
    selectMemberSearch: state => state,
    selectIsFriendshipBusy: (state, memberId) =>
      state.busyMemberIds.includes(memberId),
  },
});

export const {
  changeFriendship,
  failMemberSearch,
  finishFriendshipChange,
  receiveMembers,
  searchMembers,
} = friendRequestsSlice.actions;
export const {selectIsFriendshipBusy, selectMemberSearch} =
  friendRequestsSlice.selectors;
