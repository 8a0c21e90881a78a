/** Reads a cached forecast at the present time, which can be hours after it was fetched. */
import {MS_PER_MINUTE, parseIsoDate} from './localTime';

export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const STALE_AGE_MS = 3 * MS_PER_HOUR;
const HOURLY_FORECAST_MS = 24 * MS_PER_HOUR;
const MAX_DAY_COUNT = 7;

/** The highest WMO weather code of each sky, in ascending order. */
const SKIES = [
  {maxCode: 0, sky: 'clear'},
  {maxCode: 1, sky: 'mostlyClear'},
  {maxCode: 2, sky: 'partlyCloudy'},
  {maxCode: 3, sky: 'overcast'},
  {maxCode: 49, sky: 'fog'},
  {maxCode: 59, sky: 'drizzle'},
  {maxCode: 69, sky: 'rain'},
  {maxCode: 79, sky: 'snow'},
  {maxCode: 84, sky: 'showers'},
  {maxCode: 86, sky: 'snow'},
  {maxCode: 99, sky: 'thunderstorm'},
];

/** The World Health Organization's exposure categories. */
const UV_LEVELS = [
  {maxIndex: 2, level: 'low'},
  {maxIndex: 5, level: 'moderate'},
  {maxIndex: 7, level: 'high'},
  {maxIndex: 10, level: 'veryHigh'},
  {maxIndex: Infinity, level: 'extreme'},
];

export function getSky(weatherCode) {
  return weatherCode === null
    ? 'unknown'
    : SKIES.find(({maxCode}) => weatherCode <= maxCode).sky;
}

export function getUvLevel(uvIndex) {
  return UV_LEVELS.find(({maxIndex}) => Math.round(uvIndex) <= maxIndex).level;
}

export function isStale(report, nowMs) {
  return nowMs - Date.parse(report.fetchedAt) > STALE_AGE_MS;
}

/**
 * Returns the conditions at `nowMs` from a forecast or sea report: this hour's forecast, overlaid
 * with the `current` values while those are under an hour old. Null when neither covers `nowMs`.
 */
export function findConditions(report, nowMs) {
  const hour = report?.hours.find(({time}) => {
    const elapsedMs = nowMs - Date.parse(time);
    return elapsedMs >= 0 && elapsedMs < MS_PER_HOUR;
  });
  const current = report?.current;
  if (!current || Math.abs(nowMs - Date.parse(current.time)) >= MS_PER_HOUR) {
    return hour ?? null;
  }
  const knownEntries = Object.entries(current).filter(
    ([, value]) => value !== null,
  );
  return {...current, ...hour, ...Object.fromEntries(knownEntries)};
}

export function listUpcomingHours(forecast, nowMs) {
  return forecast.hours.filter(({time}) => {
    const remainingMs = Date.parse(time) - nowMs;
    return remainingMs > 0 && remainingMs <= HOURLY_FORECAST_MS;
  });
}

/** Returns the days from `today` on, each with its day number as `day`. */
export function listUpcomingDays(forecast, today) {
  return forecast.days
    .map(entry => ({...entry, day: parseIsoDate(entry.date)}))
    .filter(({day}) => day >= today)
    .slice(0, MAX_DAY_COUNT);
}

export function isDaylight(minute, {sunriseMinute, sunsetMinute}) {
  return minute >= sunriseMinute && minute < sunsetMinute;
}

export function formatTemperature(temperatureC) {
  return `${Math.round(temperatureC)}°`;
}
