import {createSelector, createSlice} from '@reduxjs/toolkit';

import {getTrackPath} from '../Services/Tracks/trackStorage';
import {applyRejection, mergeServerRecords} from './ownedRecords';
import {
  completeSyncEntry,
  prepareQueuedAction,
  rejectSyncEntry,
} from './syncQueueSlice';

const getRecordKey = rideId => `ride:${rideId}`;

/** A ride's points are in its file. `synced` says that the server has them too. */
export const ridesSlice = createSlice({
  name: 'rides',
  initialState: {byId: {}},
  reducers: {
    saveRide: {
      prepare: ({synced = false, failure: _failure, ...ride}) =>
        prepareQueuedAction('putRide', getRecordKey(ride.id), {
          ride,
          pointsPath: synced ? null : getTrackPath(ride.id),
        }),
      reducer(state, {payload: {ride, pointsPath}}) {
        state.byId[ride.id] = {...ride, synced: pointsPath === null};
      },
    },
    removeRide: {
      prepare: rideId =>
        prepareQueuedAction('deleteRide', getRecordKey(rideId), rideId),
      reducer(state, {payload: rideId}) {
        delete state.byId[rideId];
      },
    },
    receiveRides(state, {payload: {rides, queuedRecordKeys}}) {
      state.byId = mergeServerRecords(
        state.byId,
        rides.map(ride => ({...ride, synced: true})),
        id => queuedRecordKeys.includes(getRecordKey(id)),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(completeSyncEntry, (state, {payload: {entry}}) => {
        const ride =
          entry.operation === 'putRide' && state.byId[entry.payload.ride.id];
        if (ride) {
          ride.synced = true;
        }
      })
      .addCase(rejectSyncEntry, (state, {payload: {entry, failure}}) => {
        if (entry.operation === 'putRide') {
          applyRejection(state.byId, entry.payload.ride.id, failure);
        }
      }),
  selectors: {
    selectRide: (state, rideId) => state.byId[rideId],
    /** Newest first. */
    selectRides: createSelector(
      state => state.byId,
      byId =>
        Object.values(byId).sort(
          (first, second) =>
            Date.parse(second.startedAt) - Date.parse(first.startedAt),
        ),
    ),
  },
});

export const {receiveRides, removeRide, saveRide} = ridesSlice.actions;
export const {selectRide, selectRides} = ridesSlice.selectors;
