import {createAction, createSelector, createSlice} from '@reduxjs/toolkit';
import {receivePackList, selectListedPacks} from './packListSlice';

/** Payload: the pack's id. */
export const deletePack = createAction('packs/deletePack');

/** Not persisted: the files on disk are the record of what is installed. */
export const packsSlice = createSlice({
  name: 'packs',
  initialState: {installedById: {}, transfersById: {}, listFailure: null},
  reducers: {
    /** Queues a first download, a retry or an update. Payload: the pack's id. */
    downloadPack(state, {payload: packId}) {
      if (state.transfersById[packId]?.state !== 'downloading') {
        state.transfersById[packId] = {state: 'queued', progress: 0};
      }
    },
    cancelPackDownload(state, {payload: packId}) {
      delete state.transfersById[packId];
    },
    setPackProgress(state, {payload: {packId, progress}}) {
      state.transfersById[packId] = {state: 'downloading', progress};
    },
    failPackDownload(state, {payload: {packId, failureCode}}) {
      state.transfersById[packId] = {state: 'failed', progress: 0, failureCode};
    },
    addInstalledPack(state, {payload: pack}) {
      state.installedById[pack.id] = pack;
      delete state.transfersById[pack.id];
    },
    removeInstalledPack(state, {payload: packId}) {
      delete state.installedById[packId];
      delete state.transfersById[packId];
    },
    failPackList(state, {payload: failure}) {
      state.listFailure = failure;
    },
  },
  extraReducers: builder =>
    builder.addCase(receivePackList, state => {
      state.listFailure = null;
    }),
  selectors: {
    selectInstalledPacksById: state => state.installedById,
    selectTransfersById: state => state.transfersById,
    selectPackListFailure: state => state.listFailure,
  },
});

export const {
  addInstalledPack,
  cancelPackDownload,
  downloadPack,
  failPackDownload,
  failPackList,
  removeInstalledPack,
  setPackProgress,
} = packsSlice.actions;
export const {
  selectInstalledPacksById,
  selectPackListFailure,
  selectTransfersById,
} = packsSlice.selectors;

export const selectInstalledPacks = createSelector(
  selectInstalledPacksById,
  Object.values,
);

function getSettledState(pack, installedPack) {
  if (!installedPack) {
    return 'none';
  }
  return installedPack.sha256 === pack.sha256 ? 'ready' : 'outdated';
}

/**
 * Every listed or installed pack, with `isInstalled`, `progress`, `failureCode` and `state`:
 * none, queued, downloading, ready, failed or outdated.
 */
export const selectPacks = createSelector(
  [selectListedPacks, selectInstalledPacksById, selectTransfersById],
  (listedPacks, installedById, transfersById) => {
    const unlistedPacks = Object.values(installedById).filter(
      pack => !listedPacks?.some(listed => listed.id === pack.id),
    );
    return [...(listedPacks ?? []), ...unlistedPacks].map(pack => ({
      ...pack,
      isInstalled: pack.id in installedById,
      state: getSettledState(pack, installedById[pack.id]),
      ...transfersById[pack.id],
    }));
  },
);

export const selectPack = (state, packId) =>
  selectPacks(state).find(pack => pack.id === packId);
