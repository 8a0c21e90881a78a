import {createSelector, createSlice, nanoid} from '@reduxjs/toolkit';

/**
 * One unsent write. `operation` is a key of the senders in Sagas/memberResources.js.
 * @typedef {{id: string, operation: string, recordKey: string, payload: object}} SyncEntry
 */

/**
 * The result of a `prepare` callback for an action that changes a member's record. The record's
 * slice and the queue then change in one dispatch, and are persisted in one write.
 */
export function prepareQueuedAction(operation, recordKey, payload) {
  return {
    payload,
    meta: {syncEntry: {id: nanoid(), operation, recordKey, payload}},
  };
}

export const isQueuedAction = action => Boolean(action.meta?.syncEntry);

function removeEntry(state, {payload: {entry}}) {
  state.entries = state.entries.filter(item => item.id !== entry.id);
}

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState: {entries: []},
  reducers: {
    /** Payload: `{entry, result}`. */
    completeSyncEntry: removeEntry,
    /** Payload: `{entry, failure}`. */
    rejectSyncEntry: removeEntry,
  },
  extraReducers: builder =>
    // Each write carries the record's whole state, so it replaces the record's earlier entry.
    builder.addMatcher(isQueuedAction, (state, {meta: {syncEntry}}) => {
      const index = state.entries.findIndex(
        entry => entry.recordKey === syncEntry.recordKey,
      );
      state.entries[index === -1 ? state.entries.length : index] = syncEntry;
    }),
  selectors: {selectSyncEntries: state => state.entries},
});

export const {completeSyncEntry, rejectSyncEntry} = syncQueueSlice.actions;
export const {selectSyncEntries} = syncQueueSlice.selectors;

/** Returns a saga pattern that matches the completion of `operation`. */
export const isCompletionOf = operation => action =>
  completeSyncEntry.match(action) &&
  action.payload.entry.operation === operation;

export const selectQueuedRecordKeys = createSelector(
  selectSyncEntries,
  entries => entries.map(entry => entry.recordKey),
);
