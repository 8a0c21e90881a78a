import {createSelector, createSlice} from '@reduxjs/toolkit';
import {applyRejection, mergeServerRecords} from './ownedRecords';
import {prepareQueuedAction, rejectSyncEntry} from './syncQueueSlice';

export const getItineraryRecordKey = id => `itinerary:${id}`;

/** A record is an API Itinerary, with `failure` when the server refused its last write. */
export const itinerariesSlice = createSlice({
  name: 'itineraries',
  initialState: {byId: {}},
  reducers: {
    saveItinerary: {
      prepare: itinerary =>
        prepareQueuedAction(
          'putItinerary',
          getItineraryRecordKey(itinerary.id),
          {...itinerary, failure: undefined},
        ),
      reducer(state, {payload: itinerary}) {
        state.byId[itinerary.id] = itinerary;
      },
    },
    removeItinerary: {
      prepare: id =>
        prepareQueuedAction('deleteItinerary', getItineraryRecordKey(id), {id}),
      reducer(state, {payload: {id}}) {
        delete state.byId[id];
      },
    },
    /** Takes the server's list, except for the records with a queued or a rejected change. */
    receiveItineraries(state, {payload: {itineraries, queuedRecordKeys}}) {
      state.byId = mergeServerRecords(state.byId, itineraries, id =>
        queuedRecordKeys.includes(getItineraryRecordKey(id)),
      );
    },
    /** Takes a poll's result, unless the member has changed the itinerary since the request. */
    receiveGeneration(state, {payload: itinerary}) {
      const stored = state.byId[itinerary.id];
      if (
        stored?.status === 'generating' &&
        stored.generationId === itinerary.generationId
      ) {
        state.byId[itinerary.id] = itinerary;
      }
    },
    /** Another phone has deleted the itinerary. Payload: its id. */
    discardItinerary(state, {payload: id}) {
      delete state.byId[id];
    },
  },
  extraReducers: builder =>
    builder.addCase(rejectSyncEntry, (state, {payload: {entry, failure}}) => {
      if (entry.operation !== 'putItinerary') {
        return;
      }
      applyRejection(state.byId, entry.payload.id, failure);
      const itinerary = state.byId[entry.payload.id];
      if (itinerary?.status === 'generating') {
        itinerary.status = 'failed';
      }
    }),
  selectors: {
    selectItinerary: (state, id) => state.byId[id],
    /** By start date. */
    selectItineraries: createSelector(
      state => state.byId,
      byId =>
        Object.values(byId).sort(
          (first, second) =>
            Date.parse(first.startDate) - Date.parse(second.startDate),
        ),
    ),
  },
});

export const {
  discardItinerary,
  receiveGeneration,
  receiveItineraries,
  removeItinerary,
  saveItinerary,
} = itinerariesSlice.actions;
export const {selectItineraries, selectItinerary} = itinerariesSlice.selectors;
