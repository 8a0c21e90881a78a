import {createSlice} from '@reduxjs/toolkit';
import {setLanguage} from './settingsSlice';

export const speechSettingsSlice = createSlice({
  name: 'speechSettings',
  initialState: {
    foreignLanguage: 'en',
    speaker: null,
    hasChosenSpeaker: false,
    isGuidanceMuted: false,
  },
  reducers: {
    setForeignLanguage(state, {payload}) {
      state.foreignLanguage = payload;
    },
    /** Payload: `male`, `female`, or null for no polite particle. */
    setSpeaker(state, {payload}) {
      state.speaker = payload;
      state.hasChosenSpeaker = true;
    },
    toggleGuidanceMute(state) {
      state.isGuidanceMuted = !state.isGuidanceMuted;
    },
  },
  // The translator starts from the interface language, unless that is Thai itself.
  extraReducers: builder => {
    builder.addCase(setLanguage, (state, {payload: language}) => {
      if (language !== 'th') {
        state.foreignLanguage = language;
      }
    });
  },
  selectors: {selectSpeechSettings: state => state},
});

export const {setForeignLanguage, setSpeaker, toggleGuidanceMute} =
  speechSettingsSlice.actions;
export const {selectSpeechSettings} = speechSettingsSlice.selectors;
