import {getTimes} from 'suncalc';
import {getUtcOffsetMinutes, toLocalTime} from './localTime';

const MIDDAY_START_MINUTE = 11 * 60;
const AFTERNOON_START_MINUTE = 14 * 60;
const GOLDEN_HOUR_MINUTES = 120;

/** Returns the local minutes of sunrise and sunset on the region's date at `instantMs`. */
export function getSunTimes(instantMs, {lat, lng, timeZone}) {
  const times = getTimes(
    new Date(instantMs),
    lat,
    lng,
    0,
    getUtcOffsetMinutes(instantMs, timeZone),
  );
  return {
    sunriseMinute: toLocalTime(times.sunrise.getTime(), timeZone).minute,
    sunsetMinute: toLocalTime(times.sunset.getTime(), timeZone).minute,
  };
}

/** @returns {import('./Api/schema').TimeOfDay} The hours before sunrise count as evening. */
export function getTimeOfDay(minute, {sunriseMinute, sunsetMinute}) {
  if (minute < sunriseMinute || minute >= sunsetMinute) {
    return 'evening';
  }
  if (minute >= sunsetMinute - GOLDEN_HOUR_MINUTES) {
    return 'sunset';
  }
  if (minute >= AFTERNOON_START_MINUTE) {
    return 'afternoon';
  }
  return minute >= MIDDAY_START_MINUTE ? 'midday' : 'morning';
}
