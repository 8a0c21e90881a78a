import {createAction, createSlice} from '@reduxjs/toolkit';

export const refreshPackList = createAction('packList/refreshPackList');

/** The packs that the server offers. Persisted, so that the list also shows offline. */
export const packListSlice = createSlice({
  name: 'packList',
  initialState: {packs: null},
  reducers: {
    receivePackList(state, {payload: packs}) {
      state.packs = packs;
    },
  },
  selectors: {selectListedPacks: state => state.packs},
});

export const {receivePackList} = packListSlice.actions;
export const {selectListedPacks} = packListSlice.selectors;
