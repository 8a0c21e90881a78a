import {MINUTES_PER_DAY, getMonth, getWeekday, parseIsoDate} from './localTime';

/**
 * @typedef {import('./Api/schema').Place} Place
 * @typedef {import('./localTime').LocalTime} LocalTime
 * @typedef {{state: 'open' | 'closed' | 'outOfSeason' | 'unknown', changesAt: LocalTime | null, isDayOff?: boolean}} OpenStatus
 */

const MAX_CLOSED_DAY_COUNT = 400;
// A place that stays open for this long counts as always open.
const MAX_OPEN_DAY_COUNT = 7;

export function isInSeason(place, day) {
  return place.seasonMonths?.includes(getMonth(day)) ?? true;
}

/** Returns the `[open, close]` minutes that start on `day`; `close` can exceed 1440. */
export function getIntervals(place, day) {
  const isInClosure = place.hours.closures?.some(
    closure =>
      parseIsoDate(closure.startDate) <= day &&
      day <= parseIsoDate(closure.endDate),
  );
  return isInClosure || !isInSeason(place, day)
    ? []
    : place.hours.weekly[getWeekday(day)];
}

function addMinutes(day, minutes) {
  return {
    day: day + Math.floor(minutes / MINUTES_PER_DAY),
    minute: minutes % MINUTES_PER_DAY,
  };
}

/** Returns the end of the interval that contains `time`, or null. */
function findIntervalEnd(place, time) {
  for (const day of [time.day, time.day - 1]) {
    const minute = time.minute + (time.day - day) * MINUTES_PER_DAY;
    const interval = getIntervals(place, day).find(
      ([open, close]) => open <= minute && minute < close,
    );
    if (interval) {
      return addMinutes(day, interval[1]);
    }
  }
  return null;
}

/** Follows adjoining intervals. Returns null for a place that is always open. */
function findClosingTime(place, time) {
  let closingTime = time;
  while (closingTime.day - time.day <= MAX_OPEN_DAY_COUNT) {
    const intervalEnd = findIntervalEnd(place, closingTime);
    if (!intervalEnd) {
      return closingTime;
    }
    closingTime = intervalEnd;
  }
  return null;
}

function findOpeningTime(place, time) {
  for (let day = time.day; day <= time.day + MAX_CLOSED_DAY_COUNT; day += 1) {
    const interval = getIntervals(place, day).find(
      ([open]) => day > time.day || open > time.minute,
    );
    if (interval) {
      return {day, minute: interval[0]};
    }
  }
  return null;
}

/** The state alone, which is cheaper than getOpenStatus when filtering. */
export function getOpenState(place, time) {
  if (place.hours && findIntervalEnd(place, time)) {
    return 'open';
  }
  if (!isInSeason(place, time.day)) {
    return 'outOfSeason';
  }
  return place.hours ? 'closed' : 'unknown';
}

/**
 * @param {Place} place
 * @param {LocalTime} time
 * @returns {OpenStatus}
 */
export function getOpenStatus(place, time) {
  const state = getOpenState(place, time);
  if (!place.hours) {
    return {state, changesAt: null};
  }
  const findChange = state === 'open' ? findClosingTime : findOpeningTime;
  return {
    state,
    changesAt: findChange(place, time),
    isDayOff: getIntervals(place, time.day).length === 0,
  };
}

export function countMinutesBetween(start, end) {
  return (end.day - start.day) * MINUTES_PER_DAY + end.minute - start.minute;
}
