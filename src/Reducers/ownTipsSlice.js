import {createSelector, createSlice} from '@reduxjs/toolkit';

import {applyRejection, mergeServerRecords} from './ownedRecords';
import {prepareQueuedAction, rejectSyncEntry} from './syncQueueSlice';

export const getTipRecordKey = tipId => `trailTip:${tipId}`;

export const ownTipsSlice = createSlice({
  name: 'ownTips',
  initialState: {byId: {}},
  reducers: {
    saveTip: {
      prepare: ({id, trailId, body, createdAt}) =>
        prepareQueuedAction('putTrailTip', getTipRecordKey(id), {
          id,
          trailId,
          body,
          createdAt,
        }),
      reducer(state, {payload: tip}) {
        state.byId[tip.id] = tip;
      },
    },
    removeTip: {
      prepare: tipId =>
        prepareQueuedAction('deleteTrailTip', getTipRecordKey(tipId), tipId),
      reducer(state, {payload: tipId}) {
        delete state.byId[tipId];
      },
    },
    receiveOwnTips(state, {payload: {tips, queuedRecordKeys}}) {
      state.byId = mergeServerRecords(state.byId, tips, id =>
        queuedRecordKeys.includes(getTipRecordKey(id)),
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(rejectSyncEntry, (state, {payload: {entry, failure}}) => {
      if (entry.operation === 'putTrailTip') {
        applyRejection(state.byId, entry.payload.id, failure);
      }
    }),
  selectors: {
    selectOwnTip: (state, tipId) => state.byId[tipId],
    /** Newest first. */
    selectOwnTips: createSelector(
      [state => state.byId, (_, trailId) => trailId],
      (byId, trailId) =>
        Object.values(byId)
          .filter(tip => tip.trailId === trailId)
          .sort(
            (first, second) =>
              Date.parse(second.createdAt) - Date.parse(first.createdAt),
          ),
    ),
  },
});

export const {receiveOwnTips, removeTip, saveTip} = ownTipsSlice.actions;
export const {selectOwnTip, selectOwnTips} = ownTipsSlice.selectors;
