import {getWeekday, MINUTES_PER_DAY, parseIsoDate} from './localTime';

/**
 * @typedef {object} Occurrence
 * @property {import('./Api/schema').Event} event
 * @property {number} firstDay
 * @property {number} lastDay
 */

const SATURDAY = 5;
const MAX_HIGHLIGHT_WEEKDAY_COUNT = 2;

export const EMPTY_EVENT_FILTERS = {period: null, category: null, areaId: null};

function toOccurrence(event, isoDate) {
  const firstDay = parseIsoDate(isoDate);
  return {event, firstDay, lastDay: firstDay + event.dayCount - 1};
}

const toEpochMinute = ({day, minute}) => day * MINUTES_PER_DAY + minute;

function hasEnded({event, lastDay}, now) {
  const end = {day: lastDay, minute: event.endMinute ?? MINUTES_PER_DAY};
  return toEpochMinute(end) <= toEpochMinute(now);
}

/** True within the published hours; never for an event whose end time is unknown. */
export function isInProgress({event, firstDay, lastDay}, now) {
  if (event.endMinute === undefined) {
    return false;
  }
  // Yesterday's hours can pass midnight.
  return [now.day - 1, now.day].some(day => {
    const minute = toEpochMinute(now) - day * MINUTES_PER_DAY;
    const isEventDay = day >= firstDay && day <= lastDay;
    return (
      isEventDay && minute >= event.startMinute && minute < event.endMinute
    );
  });
}

/** @returns {Occurrence[]} Those that have not ended, earliest first. */
export function listOccurrences(event, now) {
  return event.dates
    .map(isoDate => toOccurrence(event, isoDate))
    .filter(occurrence => !hasEnded(occurrence, now));
}

/** @returns {Occurrence | null} */
export function findNextOccurrence(event, now) {
  const isoDate = event.dates.find(
    date => !hasEnded(toOccurrence(event, date), now),
  );
  return isoDate ? toOccurrence(event, isoDate) : null;
}

function listOccurrencesInPeriod(event, period, now) {
  if (period === null) {
    return [findNextOccurrence(event, now)].filter(Boolean);
  }
  const saturday = now.day + SATURDAY - getWeekday(now.day);
  return listOccurrences(event, now).filter(({firstDay, lastDay}) =>
    period === 'today'
      ? firstDay <= now.day
      : firstDay <= saturday + 1 && lastDay >= saturday,
  );
}

/** A region-wide event, which has no venue, is in every area. */
function matchesFilters(event, {category, areaId}) {
  return (
    (!category || event.category === category) &&
    (!areaId || !event.venue || event.venue.areaId === areaId)
  );
}

const getStartMinute = ({event, firstDay}) =>
  toEpochMinute({day: firstDay, minute: event.startMinute ?? 0});

/**
 * Returns occurrences by start time. `filters.period` is 'today' or 'weekend'; without one,
 * each event appears once, so that daily markets do not bury the others.
 */
export function listAgenda(events, filters, now) {
  return events
    .filter(event => matchesFilters(event, filters))
    .flatMap(event => listOccurrencesInPeriod(event, filters.period, now))
    .sort((first, second) => getStartMinute(first) - getStartMinute(second));
}

/** The agenda without the events that run on most days. */
export function listHighlights(events, now) {
  const occasionalEvents = events.filter(
    ({weekdays = []}) => weekdays.length <= MAX_HIGHLIGHT_WEEKDAY_COUNT,
  );
  return listAgenda(occasionalEvents, EMPTY_EVENT_FILTERS, now);
}

/** An occurrence that began before today is listed under today. */
export function getListedDay({firstDay}, now) {
  return Math.max(firstDay, now.day);
}

/** Returns `event` with its venue's `areaId`, `lat` and `lng`, as maps and search read a record. */
export function withVenuePosition(event) {
  const {areaId, lat, lng} = event.venue ?? {};
  return {...event, areaId, lat, lng};
}

/** Returns the first occurrence of an alcohol ban that has not ended by the start of `day`. */
export function findAlcoholBan(events, day) {
  const bans = events.filter(event => event.hasAlcoholBan);
  return listAgenda(bans, EMPTY_EVENT_FILTERS, {day, minute: 0})[0] ?? null;
}
