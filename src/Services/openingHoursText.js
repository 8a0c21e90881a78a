import {formatClockTime, formatDay} from './formatting';
import {MINUTES_PER_DAY} from './localTime';
import {countMinutesBetween} from './openingHours';

const CLOSING_SOON_MINUTES = 30;
const DAYS_PER_WEEK = 7;

/** Returns "17:00", "09:00 tomorrow", "Monday 08:00" or "1 March, 09:00". */
function formatChange({changesAt: change, isDayOff}, now, {t, language}) {
  const time = formatClockTime(change.minute);
  const dayCount = change.day - now.day;
  if (dayCount === 0) {
    return t('hours.today', {time});
  }
  // On a day off, the weekday is clearer than "tomorrow".
  if (dayCount === 1 && !isDayOff) {
    return t('hours.tomorrow', {time});
  }
  return dayCount < DAYS_PER_WEEK
    ? t('hours.onWeekday', {
        time,
        weekday: formatDay(change.day, language, 'weekday'),
      })
    : t('hours.onDate', {
        time,
        date: formatDay(change.day, language, 'dayMonth'),
      });
}

function describeOpen(status, now, locale) {
  const {changesAt} = status;
  const {t} = locale;
  if (!changesAt) {
    return {
      tone: 'success',
      label: t('hours.open'),
      detail: t('hours.allDay'),
      summary: t('hours.openAllDay'),
    };
  }
  const minutesLeft = countMinutesBetween(now, changesAt);
  const when =
    minutesLeft < MINUTES_PER_DAY
      ? t('hours.today', {time: formatClockTime(changesAt.minute)})
      : formatChange(status, now, locale);
  const detail = t('hours.until', {when});
  if (minutesLeft <= CLOSING_SOON_MINUTES) {
    const label = t('hours.closesIn', {minutes: minutesLeft});
    return {tone: 'warning', label, detail, summary: label};
  }
  return {
    tone: 'success',
    label: t('hours.open'),
    detail,
    summary: t('hours.openUntil', {when}),
  };
}

/**
 * Returns a badge `label` with its `detail` for detail screens, and a one-piece `summary` for cards.
 * @param {import('./openingHours').OpenStatus} status
 */
export function describeOpenStatus(status, now, locale) {
  const {state, changesAt} = status;
  const {t} = locale;
  if (state === 'open') {
    return describeOpen(status, now, locale);
  }
  const label = t(`hours.${state}`);
  const tone = state === 'unknown' ? 'neutral' : 'danger';
  if (!changesAt) {
    return {tone, label, detail: null, summary: label};
  }
  const when = formatChange(status, now, locale);
  return {
    tone,
    label,
    detail: t('hours.opens', {when}),
    summary: t('hours.closedUntil', {when}),
  };
}

/** Returns "11:00–14:00, 17:00–22:00", "24 hours" or "Closed". */
export function formatIntervals(intervals, {t}) {
  if (intervals.length === 0) {
    return t('hours.closed');
  }
  return intervals
    .map(([open, close]) =>
      close - open >= MINUTES_PER_DAY
        ? t('hours.allDay')
        : `${formatClockTime(open)}–${formatClockTime(close)}`,
    )
    .join(', ');
}
