import {createSelector, createSlice, lruMemoize} from '@reduxjs/toolkit';
import {sortByDistance} from '../Services/distance';
import {
  selectAreas,
  selectAreasById,
  selectLocalPosition,
} from './regionSelectors';

// Each area's weather adds about 20 kB to the persisted state.
const MAX_STORED_AREA_COUNT = 3;

export const weatherSlice = createSlice({
  name: 'weather',
  initialState: {
    // Null follows the phone's position.
    chosenAreaId: null,
    // One per area, most recently fetched first.
    reports: [],
    failure: null,
  },
  reducers: {
    chooseWeatherArea(state, {payload: areaId}) {
      state.chosenAreaId = areaId;
      state.failure = null;
    },
    receiveWeather(state, {payload: weather}) {
      const others = state.reports.filter(
        ({areaId}) => areaId !== weather.areaId,
      );
      state.reports = [weather, ...others].slice(0, MAX_STORED_AREA_COUNT);
      state.failure = null;
    },
    failWeatherRefresh(state, {payload: failure}) {
      state.failure = failure;
    },
  },
  selectors: {
    selectChosenAreaId: state => state.chosenAreaId,
    selectWeatherFailure: state => state.failure,
  },
});

export const {chooseWeatherArea, failWeatherRefresh, receiveWeather} =
  weatherSlice.actions;
export const {selectChosenAreaId, selectWeatherFailure} =
  weatherSlice.selectors;

/** The area to fetch: the chosen one, else the nearest, else the first. Null without a catalog. */
export const selectTargetAreaId = createSelector(
  [selectAreas, selectChosenAreaId, selectLocalPosition],
  (areas, chosenAreaId, position) => {
    const chosenArea = areas.find(area => area.id === chosenAreaId);
    const [defaultArea] = position ? sortByDistance(areas, position) : areas;
    return (chosenArea ?? defaultArea)?.id ?? null;
  },
  {memoize: lruMemoize},
);

/**
 * A phone that moves to another area without a signal keeps the last area's weather.
 * @returns {import('../Services/Api/schema').Weather | undefined}
 */
export function selectWeather(state) {
  const {reports, chosenAreaId} = weatherSlice.selectSlice(state);
  const targetAreaId = selectTargetAreaId(state);
  const areasById = selectAreasById(state);
  return (
    reports.find(({areaId}) => areaId === targetAreaId) ??
    reports.find(({areaId}) => chosenAreaId === null && areasById.has(areaId))
  );
}

/** The area that the screens name. */
export function selectWeatherArea(state) {
  const areaId = selectWeather(state)?.areaId ?? selectTargetAreaId(state);
  return selectAreasById(state).get(areaId);
}
