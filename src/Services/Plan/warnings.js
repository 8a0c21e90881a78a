import {MINUTES_PER_DAY} from '../localTime';
import {countMinutesBetween, getOpenStatus, isInSeason} from '../openingHours';
import {getSeaSeason} from '../sea';

const TWILIGHT_MINUTES = 23;
const DAYLIGHT_CATEGORIES = ['beach', 'viewpoint', 'nature'];
const CATEGORIES_WITHOUT_HOURS = ['beach', 'viewpoint', 'island', 'hotel'];
const ALCOHOL_CATEGORIES = ['bar', 'nightlife', 'beach_club'];
// These inform; every other warning means that the stop cannot be made as planned.
const ADVISORY_WARNINGS = ['ripCurrents', 'hoursUnknown'];

export const isMonsoon = day => getSeaSeason(day) === 'monsoon';
export const isConflict = warning => !ADVISORY_WARNINGS.includes(warning);

function findHoursWarning({place, startMinute, stop}, day) {
  if (!isInSeason(place, day)) {
    return 'outOfSeason';
  }
  if (!place.hours) {
    const hasHours =
      !place.isBoatOnly && !CATEGORIES_WITHOUT_HOURS.includes(place.category);
    return hasHours && 'hoursUnknown';
  }
  const start = {
    day: day + Math.floor(startMinute / MINUTES_PER_DAY),
    minute: startMinute % MINUTES_PER_DAY,
  };
  const {state, changesAt, isDayOff} = getOpenStatus(place, start);
  if (state !== 'open') {
    return isDayOff ? 'closedAllDay' : 'closed';
  }
  return (
    changesAt &&
    countMinutesBetween(start, changesAt) < stop.durationMinutes &&
    'closesEarly'
  );
}

/** Returns the keys under `plan.warnings` that apply to a timeline entry. */
export function listWarnings(entry, {day, sunTimes, hasAlcoholBan}, itinerary) {
  const {place} = entry;
  if (!place) {
    return ['withdrawn'];
  }
  const isDark =
    entry.startMinute < sunTimes.sunriseMinute - TWILIGHT_MINUTES ||
    entry.endMinute > sunTimes.sunsetMinute + TWILIGHT_MINUTES;
  return [
    findHoursWarning(entry, day),
    entry.freeMinutes < 0 && 'late',
    entry.startMinute >= MINUTES_PER_DAY && 'afterMidnight',
    isDark && DAYLIGHT_CATEGORIES.includes(place.category) && 'dark',
    hasAlcoholBan &&
      ALCOHOL_CATEGORIES.includes(place.category) &&
      'alcoholBan',
    itinerary.hasChildren && place.minimumAge && 'minimumAge',
    isMonsoon(day) && place.monsoonExposure === 'exposed' && 'ripCurrents',
  ].filter(Boolean);
}
