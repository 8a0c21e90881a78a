/** Places to offer when a member adds or swaps a stop. */
import {sortByDistance} from '../distance';
import {matchesDiet} from './choices';
import {getStops, swapStop} from './edits';
import {buildTimeline} from './timeline';
import {isConflict} from './warnings';

const MAX_RESULT_COUNT = 15;
const MAX_PRICE_LEVELS = {low: 2, mid: 3, high: 4};
const NON_STOP_CATEGORIES = ['hotel', 'health', 'transport', 'service'];

export function listPlannedIds(itinerary) {
  return new Set(
    itinerary.days.flatMap(day => day.stops.map(stop => stop.placeId)),
  );
}

function suitsTrip(place, {budget, diet, hasChildren}) {
  return (
    !NON_STOP_CATEGORIES.includes(place.category) &&
    (place.priceLevel ?? 0) <= MAX_PRICE_LEVELS[budget] &&
    !(hasChildren && place.minimumAge) &&
    (!diet || place.category !== 'restaurant' || matchesDiet(place, diet))
  );
}

/** Returns `places` that suit the trip and are not in it: those nearest to `origin`, if any. */
export function listNearbyIdeas(itinerary, places, origin) {
  const plannedIds = listPlannedIds(itinerary);
  const ideas = places.filter(
    place => !plannedIds.has(place.id) && suitsTrip(place, itinerary),
  );
  return (origin ? sortByDistance(ideas, origin) : ideas).slice(
    0,
    MAX_RESULT_COUNT,
  );
}

/** Returns nearby places like the stop's that would be possible in its position. */
export function listAlternatives(itinerary, location, places, context) {
  const {dayIndex, index} = location;
  const stop = getStops(itinerary, dayIndex)[index];
  const place = context.placesById.get(stop.placeId);
  const isMeal = stop.slot === 'lunch' || stop.slot === 'dinner';
  const category = isMeal ? 'restaurant' : place?.category;
  const isPossible = alternative => {
    const swapped = swapStop(itinerary, location, alternative, context);
    const {entries} = buildTimeline(swapped, dayIndex, context);
    return !entries[index].warnings.some(isConflict);
  };
  const similarPlaces = places.filter(item => item.category === category);
  return listNearbyIdeas(itinerary, similarPlaces, place).filter(isPossible);
}
