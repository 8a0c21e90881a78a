import {toggleItem} from './lists';
import {getOpenState} from './openingHours';

export const CUISINES = [
  'thai',
  'seafood',
  'street_food',
  'coffee',
  'international',
  'vegetarian',
  'vegan',
  'halal',
];
export const PRICE_LEVELS = [1, 2, 3, 4];

/** An empty list does not restrict. Values within one list are alternatives. */
export const EMPTY_FILTERS = {
  categories: [],
  areaIds: [],
  cuisines: [],
  priceLevels: [],
  isOpenNow: false,
};

export function countActiveFilters({isOpenNow, ...lists}) {
  return Object.values(lists).flat().length + (isOpenNow ? 1 : 0);
}

export function toggleFilterValue(filters, key, value) {
  return {...filters, [key]: toggleItem(filters[key], value)};
}

function allowsValue(values, value) {
  return values.length === 0 || values.includes(value);
}

function servesCuisine(place, cuisine) {
  const isImplied =
    cuisine === 'vegetarian' && place.cuisines?.includes('vegan');
  return isImplied || place.cuisines?.includes(cuisine);
}

/**
 * Returns the places that pass `filters` as `matches`, in their given order. Those that might pass,
 * because their hours or price level are unknown, are returned as `unconfirmed`.
 */
export function filterPlaces(places, filters, localTime) {
  const matches = [];
  const unconfirmed = [];
  for (const place of places) {
    if (
      !allowsValue(filters.categories, place.category) ||
      !allowsValue(filters.areaIds, place.areaId) ||
      (filters.cuisines.length > 0 &&
        !filters.cuisines.some(cuisine => servesCuisine(place, cuisine))) ||
      (place.priceLevel && !allowsValue(filters.priceLevels, place.priceLevel))
    ) {
      continue;
    }
    const openState = filters.isOpenNow
      ? getOpenState(place, localTime)
      : 'open';
    const isPriceUnknown = filters.priceLevels.length > 0 && !place.priceLevel;
    if (openState === 'open' && !isPriceUnknown) {
      matches.push(place);
    } else if (openState === 'open' || openState === 'unknown') {
      unconfirmed.push(place);
    }
  }
  return {matches, unconfirmed};
}
