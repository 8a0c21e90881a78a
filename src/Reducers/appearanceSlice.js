import {createSlice} from '@reduxjs/toolkit';

export const appearanceSlice = createSlice({
  name: 'appearance',
  /** @type {{themeSetting: 'system' | 'light' | 'dark'}} */
  initialState: {themeSetting: 'system'},
  reducers: {
    setThemeSetting(state, {payload}) {
      state.themeSetting = payload;
    },
  },
  selectors: {selectThemeSetting: state => state.themeSetting},
});

export const {setThemeSetting} = appearanceSlice.actions;
export const {selectThemeSetting} = appearanceSlice.selectors;
