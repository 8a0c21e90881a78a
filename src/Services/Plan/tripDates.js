import {MS_PER_DAY, parseIsoDate} from '../localTime';

export const MAX_DAY_COUNT = 14;

/** @typedef {{startDate: string, endDate: string}} TripDates Calendar dates as `YYYY-MM-DD`. */

export function toIsoDate(day) {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** @returns {TripDates} */
export function buildTripDates(firstDay, dayCount) {
  return {
    startDate: toIsoDate(firstDay),
    endDate: toIsoDate(firstDay + dayCount - 1),
  };
}

export function countDays({startDate, endDate}) {
  return parseIsoDate(endDate) - parseIsoDate(startDate) + 1;
}

export function getTripDay({startDate}, dayIndex) {
  return parseIsoDate(startDate) + dayIndex;
}

/** Returns the index of `day` within the trip, or null outside it. */
export function findDayIndex(dates, day) {
  const dayIndex = day - parseIsoDate(dates.startDate);
  return dayIndex >= 0 && dayIndex < countDays(dates) ? dayIndex : null;
}

/** Returns 'reversed', 'tooLong' or null. */
export function findDatesError(dates) {
  const dayCount = countDays(dates);
  if (dayCount < 1) {
    return 'reversed';
  }
  return dayCount > MAX_DAY_COUNT ? 'tooLong' : null;
}

export function parseClockTime(clockTime) {
  const [hour, minute] = clockTime.split(':').map(Number);
  return hour * 60 + minute;
}
