import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {listFeaturedDayPasses} from '../Services/dayPasses';
import {
  findNextOccurrence,
  listHighlights,
  withVenuePosition,
} from '../Services/events';
import {selectCatalog} from './catalogSlice';
import {selectLocalTime, selectToday} from './regionSelectors';

// The catalog omits an empty list.
const NO_RECORDS = [];
const selectList = (state, key) => selectCatalog(state)?.[key] ?? NO_RECORDS;
const selectRecord = (state, key, id) =>
  selectList(state, key).find(record => record.id === id);

export const selectEvents = state => selectList(state, 'events');
export const selectEvent = (state, id) => selectRecord(state, 'events', id);
export const selectWithdrawnEvent = (state, id) =>
  selectRecord(state, 'withdrawnEvents', id);

export const selectDayPasses = state => selectList(state, 'dayPasses');
export const selectDayPass = (state, id) =>
  selectRecord(state, 'dayPasses', id);
export const selectWithdrawnDayPass = (state, id) =>
  selectRecord(state, 'withdrawnDayPasses', id);

export const selectPrices = state => selectList(state, 'prices');

export const selectGuides = state => selectList(state, 'guides');
export const selectGuide = (state, id) => selectRecord(state, 'guides', id);

export const selectVideos = state => selectList(state, 'videos');
export const selectVideo = (state, id) => selectRecord(state, 'videos', id);

export const selectCams = state => selectList(state, 'cams');
export const selectCam = (state, id) => selectRecord(state, 'cams', id);

export const selectBusLines = state => selectList(state, 'busLines');
export const selectBusLine = (state, id) => selectRecord(state, 'busLines', id);

export const selectEventHighlights = createSelector(
  [selectEvents, selectLocalTime],
  listHighlights,
  {memoize: lruMemoize},
);

/** Depends on the day and not the minute, so that the map does not cluster again each minute. */
export const selectMappedEvents = createSelector(
  [selectEvents, selectToday],
  (events, today) =>
    events
      .filter(event => findNextOccurrence(event, {day: today, minute: 0}))
      .map(withVenuePosition)
      .filter(event => event.lat !== undefined),
);

export const selectFeaturedDayPasses = createSelector(
  [selectDayPasses, selectToday],
  listFeaturedDayPasses,
);
