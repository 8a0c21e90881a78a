import {createSlice} from '@reduxjs/toolkit';

import {getDefaultCurrency} from '../Services/Money/currencies';
import {selectProfile} from './profileSlice';

export const ratesSlice = createSlice({
  name: 'rates',
  initialState: {
    byQuote: {},
    // False until the first request has ended.
    hasLoaded: false,
    failure: null,
    // Null follows the member's home country.
    chosenCurrency: null,
  },
  reducers: {
    /** A currency that the server no longer lists keeps its last rate, with that rate's date. */
    receiveRates(state, {payload: rates}) {
      for (const rate of rates) {
        state.byQuote[rate.quote] = rate;
      }
      state.hasLoaded = true;
      state.failure = null;
    },
    failRatesRefresh(state, {payload: failure}) {
      state.hasLoaded = true;
      state.failure = failure;
    },
    chooseHomeCurrency(state, {payload: currency}) {
      state.chosenCurrency = currency;
    },
  },
  selectors: {
    selectRatesByQuote: state => state.byQuote,
    selectHasLoadedRates: state => state.hasLoaded,
    selectRatesFailure: state => state.failure,
  },
});

export const {chooseHomeCurrency, failRatesRefresh, receiveRates} =
  ratesSlice.actions;
export const {selectHasLoadedRates, selectRatesByQuote, selectRatesFailure} =
  ratesSlice.selectors;

export function selectHomeCurrency(state) {
  return (
    ratesSlice.selectSlice(state).chosenCurrency ??
    getDefaultCurrency(selectProfile(state)?.homeCountry)
  );
}

/** @returns {import('../Services/Api/schema').Rate | undefined} */
export function selectHomeRate(state) {
  return selectRatesByQuote(state)[selectHomeCurrency(state)];
}
