import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60000;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
const EPOCH_WEEKDAY = 3;

/**
 * Wall-clock time in a region, independent of the phone's time zone.
 * @typedef {{day: number, minute: number}} LocalTime `day` counts calendar days from 1970-01-01.
 */

export function getUtcOffsetMinutes(instantMs, timeZone) {
  return -moment.tz.zone(timeZone).utcOffset(instantMs);
}

/** @returns {LocalTime} */
export function toLocalTime(instantMs, timeZone) {
  const minutes =
    Math.floor(instantMs / MS_PER_MINUTE) +
    getUtcOffsetMinutes(instantMs, timeZone);
  return {
    day: Math.floor(minutes / MINUTES_PER_DAY),
    minute: minutes % MINUTES_PER_DAY,
  };
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekday(day) {
  return (day + EPOCH_WEEKDAY) % 7;
}

/** Returns 1 to 12. */
export function getMonth(day) {
  return new Date(day * MS_PER_DAY).getUTCMonth() + 1;
}

/** Converts `YYYY-MM-DD` or `YYYY-MM` to a day number. */
export function parseIsoDate(isoDate) {
  const [year, month, dayOfMonth = 1] = isoDate.split('-').map(Number);
  return Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY;
}
