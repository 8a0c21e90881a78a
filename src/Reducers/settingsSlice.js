import {createSlice} from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  // `language` is null only until start-up reads the phone's language.
  initialState: {language: null, regionId: 'phuket'},
  reducers: {
    setLanguage(state, {payload}) {
      state.language = payload;
    },
    setRegion(state, {payload}) {
      state.regionId = payload;
    },
  },
  selectors: {
    selectLanguage: state => state.language ?? 'en',
    selectHasLanguage: state => state.language !== null,
    selectRegionId: state => state.regionId,
  },
});

export const {setLanguage, setRegion} = settingsSlice.actions;
export const {selectHasLanguage, selectLanguage, selectRegionId} =
  settingsSlice.selectors;
