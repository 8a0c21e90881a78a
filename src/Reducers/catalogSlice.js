import {createAction, createSlice, freeze} from '@reduxjs/toolkit';

/** Payload: the id of the region to switch to. */
export const requestRegion = createAction('catalog/requestRegion');

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: {
    catalog: null,
    etag: null,
    refreshedAtMs: null,
    isRefreshing: false,
    failure: null,
  },
  reducers: {
    receiveCatalog(state, {payload: {body, etag, refreshedAtMs}}) {
      // The shallow freeze stops Immer from traversing thousands of records.
      return {...state, catalog: freeze(body), etag, refreshedAtMs};
    },
    startCatalogRefresh(state) {
      state.isRefreshing = true;
    },
    finishCatalogRefresh(state, {payload: refreshedAtMs}) {
      state.isRefreshing = false;
      state.failure = null;
      state.refreshedAtMs = refreshedAtMs;
    },
    failCatalogRefresh(state, {payload: failure}) {
      state.isRefreshing = false;
      state.failure = failure;
    },
  },
  selectors: {
    /** @returns {import('../Services/Api/schema').Catalog | null} */
    selectCatalog: state => state.catalog,
    selectCatalogEtag: state => state.etag,
    selectCatalogRefreshedAtMs: state => state.refreshedAtMs,
    selectIsCatalogRefreshing: state => state.isRefreshing,
    selectCatalogFailure: state => state.failure,
  },
});

export const {
  failCatalogRefresh,
  finishCatalogRefresh,
  receiveCatalog,
  startCatalogRefresh,
} = catalogSlice.actions;
export const {
  selectCatalog,
  selectCatalogEtag,
  selectCatalogFailure,
  selectCatalogRefreshedAtMs,
  selectIsCatalogRefreshing,
} = catalogSlice.selectors;
