import {isInProgress} from './events';
import {
  formatBaht,
  formatClockTime,
  formatDay,
  formatList,
  formatRelativeDay,
  joinDetails,
} from './formatting';
import {buildMapUrl} from './links';

const DAYS_PER_WEEK = 7;
// Day 4, 1970-01-05, is a Monday.
const FIRST_MONDAY = 4;

/** Returns "16:00–22:00", "From 03:00", or null when no time is published. */
function formatEventHours({startMinute, endMinute}, {t}) {
  if (startMinute === undefined) {
    return null;
  }
  return endMinute === undefined
    ? t('events.fromTime', {time: formatClockTime(startMinute)})
    : `${formatClockTime(startMinute)}–${formatClockTime(endMinute)}`;
}

/** Returns "Sat 16 Jan" or "13 Apr – 15 Apr". */
export function formatOccurrenceDates({firstDay, lastDay}, language) {
  return firstDay === lastDay
    ? formatDay(firstDay, language, 'shortDate')
    : [firstDay, lastDay]
        .map(day => formatDay(day, language, 'dayShortMonth'))
        .join(' – ');
}

/** Like formatOccurrenceDates, with "Today" and "Tomorrow" for a single day. */
function formatRelativeDates(occurrence, now, locale) {
  return occurrence.firstDay === occurrence.lastDay
    ? formatRelativeDay(occurrence.firstDay, now.day, locale, 'shortDate')
    : formatOccurrenceDates(occurrence, locale.language);
}

/** Returns "Today · 16:00–22:00". */
export function formatWhen(occurrence, now, locale) {
  return joinDetails(
    formatRelativeDates(occurrence, now, locale),
    formatEventHours(occurrence.event, locale),
  );
}

export function formatRecurrence(weekdays, {t, language}) {
  if (weekdays.length === DAYS_PER_WEEK) {
    return t('events.everyDay');
  }
  const formatName = weekdays.length === 1 ? 'weekday' : 'shortWeekday';
  const days = weekdays.map(weekday =>
    formatDay(FIRST_MONDAY + weekday, language, formatName),
  );
  return t('events.everyWeek', {days: formatList(days, language)});
}

export function formatEventPrice({priceThb}, {t, language}) {
  if (priceThb === undefined) {
    return null;
  }
  return priceThb === 0
    ? t('facts.free')
    : t('events.fromPrice', {price: formatBaht(priceThb, language)});
}

/** Returns the `{icon, value, label}` that are known, for the strip under the title. */
export function listEventKeyFacts(occurrence, now, locale) {
  const {t} = locale;
  const {event} = occurrence;
  return [
    {
      icon: 'calendar-outline',
      value: formatRelativeDates(occurrence, now, locale),
      label: t(event.isDateCalculated ? 'events.calculated' : 'events.date'),
    },
    {
      icon: 'time-outline',
      value: formatEventHours(event, locale),
      label: t(isInProgress(occurrence, now) ? 'events.onNow' : 'events.time'),
    },
    {
      icon: 'ticket-outline',
      value: formatEventPrice(event, locale),
      label: t('facts.entry'),
    },
  ].filter(fact => fact.value !== null);
}

export function getVenueName({venue}, {t}) {
  return venue?.name ?? t('events.regionWide');
}

/** The dates are absolute, because the message is read later. `occurrence` is null once ended. */
export function buildEventShareText(event, occurrence, locale) {
  const when =
    occurrence &&
    joinDetails(
      formatOccurrenceDates(occurrence, locale.language),
      formatEventHours(event, locale),
      event.isDateCalculated && locale.t('events.calculated'),
    );
  const url = event.venue?.lat === undefined ? null : buildMapUrl(event.venue);
  return [event.title, when, getVenueName(event, locale), url]
    .filter(Boolean)
    .join('\n');
}
