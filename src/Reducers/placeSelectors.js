import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {suggestPlaces} from '../Services/suggestions';
import {selectCatalog} from './catalogSlice';
import {
  indexById,
  selectLocalPosition,
  selectLocalTime,
  selectSunTimes,
} from './regionSelectors';

const NO_RECORDS = [];

export const selectPlaces = state => selectCatalog(state)?.places ?? NO_RECORDS;
export const selectPlacesById = createSelector(selectPlaces, indexById);
export const selectPlace = (state, placeId) =>
  selectPlacesById(state).get(placeId);

export const selectWithdrawnPlacesById = createSelector(
  state => selectCatalog(state)?.withdrawnPlaces ?? NO_RECORDS,
  indexById,
);

export const selectCuratedPlaces = createSelector(selectPlaces, places =>
  places.filter(place => place.isCurated),
);

/** The categories that have at least one place. */
export const selectCategorySet = createSelector(
  selectPlaces,
  places => new Set(places.map(place => place.category)),
);

export const selectSuggestions = createSelector(
  [selectCuratedPlaces, selectLocalTime, selectSunTimes, selectLocalPosition],
  (places, localTime, sunTimes, position) =>
    suggestPlaces(places, {localTime, sunTimes, position}),
  {memoize: lruMemoize},
);
