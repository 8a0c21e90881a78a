import {createSlice} from '@reduxjs/toolkit';

const MAX_ENTRY_COUNT = 20;

export const translationHistorySlice = createSlice({
  name: 'translationHistory',
  initialState: {entries: []},
  reducers: {
    addToTranslationHistory(state, {payload: translation}) {
      const otherEntries = state.entries.filter(
        entry =>
          entry.sourceText !== translation.sourceText ||
          entry.targetLanguage !== translation.targetLanguage,
      );
      state.entries = [
        {...translation, suggestions: []},
        ...otherEntries,
      ].slice(0, MAX_ENTRY_COUNT);
    },
    setTranslationHistory(state, {payload}) {
      state.entries = payload;
    },
  },
  selectors: {selectTranslationHistory: state => state.entries},
});

export const {addToTranslationHistory, setTranslationHistory} =
  translationHistorySlice.actions;
export const {selectTranslationHistory} = translationHistorySlice.selectors;
