import {createSlice} from '@reduxjs/toolkit';

const MAX_RECENT_COUNT = 8;

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: {queries: []},
  reducers: {
    addRecentSearch(state, {payload}) {
      const query = payload.trim();
      const otherQueries = state.queries.filter(
        item => item.toLowerCase() !== query.toLowerCase(),
      );
      state.queries = [query, ...otherQueries]
        .filter(Boolean)
        .slice(0, MAX_RECENT_COUNT);
    },
    setRecentSearches(state, {payload}) {
      state.queries = payload;
    },
  },
  selectors: {selectRecentSearches: state => state.queries},
});

export const {addRecentSearch, setRecentSearches} = recentSearchesSlice.actions;
export const {selectRecentSearches} = recentSearchesSlice.selectors;
