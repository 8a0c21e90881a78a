import {createSelector} from '@reduxjs/toolkit';
import {measureDistanceM} from '../Services/distance';
import {toLocalTime} from '../Services/localTime';
import {getSunTimes, getTimeOfDay} from '../Services/sun';
import {selectCatalog, selectCatalogFailure} from './catalogSlice';
import {selectIsOnline, selectNowMs, selectPosition} from './deviceSlice';

const NO_RECORDS = [];
const MAX_REGION_RADIUS_M = 150000;
/** Supplies the name and the local time on a first launch, before any catalog has loaded. */
const INITIAL_REGION = {
  id: 'phuket',
  name: 'Phuket',
  nameTh: 'ภูเก็ต',
  timeZone: 'Asia/Bangkok',
  lat: 7.8804,
  lng: 98.3923,
};

export const indexById = records =>
  new Map(records.map(record => [record.id, record]));

export const selectRegions = state =>
  selectCatalog(state)?.regions ?? NO_RECORDS;
export const selectAreas = state => selectCatalog(state)?.areas ?? NO_RECORDS;
export const selectAreasById = createSelector(selectAreas, indexById);

export const selectRegion = createSelector(
  selectCatalog,
  catalog =>
    catalog?.regions.find(region => region.id === catalog.regionId) ??
    INITIAL_REGION,
);

export const selectLocalTime = createSelector(
  selectNowMs,
  selectRegion,
  (nowMs, region) => toLocalTime(nowMs, region.timeZone),
);
export const selectToday = state => selectLocalTime(state).day;
export const selectSunTimes = createSelector(
  selectNowMs,
  selectRegion,
  getSunTimes,
);
export const selectTimeOfDay = state =>
  getTimeOfDay(selectLocalTime(state).minute, selectSunTimes(state));

/** The phone's position, or null when it is unknown or too far away for distances to be useful. */
export function selectLocalPosition(state) {
  const position = selectPosition(state);
  return position &&
    measureDistanceM(selectRegion(state), position) <= MAX_REGION_RADIUS_M
    ? position
    : null;
}

/** False without a signal, and also on a connection so poor that the last refresh failed. */
export function selectIsServerReachable(state) {
  return selectIsOnline(state) && selectCatalogFailure(state) === null;
}
