import {formatBaht, formatClockTime, formatDuration} from './formatting';
import {MINUTES_PER_DAY} from './localTime';

/**
 * @typedef {object} Departure
 * @property {number} minute Minutes after today's local midnight; 1440 and above is tomorrow.
 * @property {'scheduled' | 'estimated' | 'terminus'} basis `estimated` adds a typical travel time;
 *   `terminus` is the time at the first stop, for a stop that has no published time.
 */

const MAX_COUNTDOWN_MINUTES = 90;

function getBasis(offsetMinutes) {
  if (offsetMinutes === undefined) {
    return 'terminus';
  }
  return offsetMinutes === 0 ? 'scheduled' : 'estimated';
}

/** @returns {Departure[]} The next `count` buses at `stop`; none if the line has no timetable. */
export function listNextDepartures(direction, stop, nowMinute, count) {
  const basis = getBasis(stop.offsetMinutes);
  // Yesterday's last bus can reach a late stop after midnight.
  return [-MINUTES_PER_DAY, 0, MINUTES_PER_DAY]
    .flatMap(dayOffset =>
      direction.departureMinutes.map(
        minute => dayOffset + minute + (stop.offsetMinutes ?? 0),
      ),
    )
    .filter(minute => minute >= nowMinute)
    .slice(0, count)
    .map(minute => ({minute, basis}));
}

/** Returns "in 12 min" for a bus that leaves soon, "Tomorrow" or "Today" for a later one. */
export function formatWait(departure, nowMinute, locale) {
  const waitMinutes = departure.minute - nowMinute;
  if (waitMinutes === 0) {
    return locale.t('buses.now');
  }
  if (waitMinutes <= MAX_COUNTDOWN_MINUTES) {
    return locale.t('buses.wait', {
      duration: formatDuration(waitMinutes, locale),
    });
  }
  return locale.t(
    departure.minute >= MINUTES_PER_DAY ? 'days.tomorrow' : 'days.today',
  );
}

export function formatFare({minFareThb, maxFareThb}, {t, language}) {
  if (maxFareThb === 0) {
    return t('facts.free');
  }
  return [...new Set([minFareThb, maxFareThb])]
    .map(fareThb => formatBaht(fareThb, language))
    .join('–');
}

export function formatFrequency(frequency, {t}) {
  return t('buses.frequency', {
    minutes: frequency.headwayMinutes,
    first: formatClockTime(frequency.firstMinute),
    last: formatClockTime(frequency.lastMinute),
  });
}
