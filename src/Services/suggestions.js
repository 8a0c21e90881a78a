/** "Good right now" and nearby suggestions. Callers pass curated places only. */
import {
  createDistanceMeter,
  measureDistanceM,
  sortByDistance,
} from './distance';
import {countMinutesBetween, getOpenStatus} from './openingHours';
import {getTimeOfDay} from './sun';

const SUGGESTION_COUNT = 24;
const MIN_SUGGESTION_COUNT = 3;
const MIN_OPEN_MINUTES = 45;
const MORNING_MINUTE = 9 * 60;
// One point of the editors' priority is worth this much distance.
const METRES_PER_PRIORITY_POINT = 3000;
const REPEATED_CATEGORY_PENALTY = 1.5;
const NEARBY_COUNT = 8;
const NEARBY_RADIUS_M = 5000;
// With unknown hours, these categories count as open from sunrise to sunset.
const OPEN_AIR_CATEGORIES = ['beach', 'viewpoint'];

function isAvailable(place, time, timeOfDay) {
  const {state, changesAt} = getOpenStatus(place, time);
  if (state === 'unknown') {
    return (
      OPEN_AIR_CATEGORIES.includes(place.category) && timeOfDay !== 'evening'
    );
  }
  return (
    state === 'open' &&
    (!changesAt || countMinutesBetween(time, changesAt) >= MIN_OPEN_MINUTES)
  );
}

function rankPlaces(places, time, sunTimes, position) {
  const timeOfDay = getTimeOfDay(time.minute, sunTimes);
  const measureFromPosition = position
    ? createDistanceMeter(position)
    : () => 0;
  const candidates = places
    .filter(place => place.category !== 'hotel' && !place.isBoatOnly)
    .filter(
      place =>
        place.bestTimes?.includes(timeOfDay) &&
        isAvailable(place, time, timeOfDay),
    )
    .map(place => ({
      place,
      score:
        place.priority - measureFromPosition(place) / METRES_PER_PRIORITY_POINT,
    }))
    .sort((first, second) => second.score - first.score);

  const countsByCategory = {};
  for (const candidate of candidates) {
    const {category} = candidate.place;
    countsByCategory[category] = (countsByCategory[category] ?? 0) + 1;
    candidate.score -= REPEATED_CATEGORY_PENALTY * countsByCategory[category];
  }
  candidates.sort((first, second) => second.score - first.score);
  return candidates.slice(0, SUGGESTION_COUNT).map(({place}) => place);
}

/** Returns what is open, suited to the hour and near; late at night, the coming morning's places. */
export function suggestPlaces(places, {localTime, sunTimes, position}) {
  const currentPlaces = rankPlaces(places, localTime, sunTimes, position);
  const isNight = getTimeOfDay(localTime.minute, sunTimes) === 'evening';
  if (!isNight || currentPlaces.length >= MIN_SUGGESTION_COUNT) {
    return {period: 'now', places: currentPlaces};
  }
  const day =
    localTime.minute < sunTimes.sunriseMinute
      ? localTime.day
      : localTime.day + 1;
  return {
    period: 'morning',
    places: rankPlaces(
      places,
      {day, minute: MORNING_MINUTE},
      sunTimes,
      position,
    ),
  };
}

export function findNearbyPlaces(places, origin) {
  const candidates = places.filter(
    place => place.id !== origin.id && place.category !== 'hotel',
  );
  return sortByDistance(candidates, origin)
    .slice(0, NEARBY_COUNT)
    .filter(place => measureDistanceM(origin, place) <= NEARBY_RADIUS_M);
}
