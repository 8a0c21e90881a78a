import {createSelector, createSlice} from '@reduxjs/toolkit';
import {prepareQueuedAction, rejectSyncEntry} from './syncQueueSlice';

const getRecordKey = ({targetType, targetId}) =>
  `favourite:${targetType}:${targetId}`;

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: {byRecordKey: {}},
  reducers: {
    saveFavourite: {
      /** @param {import('../Services/Api/schema').Favourite} favourite */
      prepare: favourite =>
        prepareQueuedAction('putFavourite', getRecordKey(favourite), favourite),
      reducer(state, {payload: favourite}) {
        state.byRecordKey[getRecordKey(favourite)] = favourite;
      },
    },
    removeFavourite: {
      prepare: target =>
        prepareQueuedAction('deleteFavourite', getRecordKey(target), target),
      reducer(state, {payload: target}) {
        delete state.byRecordKey[getRecordKey(target)];
      },
    },
    /** Takes the server's list, except for the records that have a queued change. */
    receiveFavourites(state, {payload: {favourites, queuedRecordKeys}}) {
      const isQueued = ([recordKey]) => queuedRecordKeys.includes(recordKey);
      const serverEntries = favourites.map(favourite => [
        getRecordKey(favourite),
        favourite,
      ]);
      state.byRecordKey = Object.fromEntries([
        ...serverEntries.filter(entry => !isQueued(entry)),
        ...Object.entries(state.byRecordKey).filter(isQueued),
      ]);
    },
  },
  extraReducers: builder =>
    builder.addCase(rejectSyncEntry, (state, {payload: {entry}}) => {
      delete state.byRecordKey[entry.recordKey];
    }),
  selectors: {
    selectIsFavourite: (state, target) =>
      getRecordKey(target) in state.byRecordKey,
    /** Newest first. */
    selectFavourites: createSelector(
      state => state.byRecordKey,
      byRecordKey =>
        Object.values(byRecordKey).sort(
          (first, second) =>
            Date.parse(second.createdAt) - Date.parse(first.createdAt),
        ),
    ),
  },
});

export const {receiveFavourites, removeFavourite, saveFavourite} =
  favouritesSlice.actions;
export const {selectFavourites, selectIsFavourite} = favouritesSlice.selectors;
