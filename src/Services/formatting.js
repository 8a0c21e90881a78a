/** @typedef {{t: Function, language: string}} Locale What useLocale returns. */
import {LOCALE_TAGS} from '../Localization/resources';
import {
  MINUTES_PER_DAY,
  MS_PER_DAY,
  parseIsoDate,
  toLocalTime,
} from './localTime';

const DAY_FORMATS = {
  weekday: {weekday: 'long'},
  shortWeekday: {weekday: 'short'},
  dayOfMonth: {day: 'numeric'},
  shortMonth: {month: 'short'},
  dayMonth: {day: 'numeric', month: 'long'},
  dayShortMonth: {day: 'numeric', month: 'short'},
  shortDate: {weekday: 'short', day: 'numeric', month: 'short'},
  longDate: {weekday: 'long', day: 'numeric', month: 'long'},
  monthYear: {month: 'short', year: 'numeric'},
  date: {day: 'numeric', month: 'short', year: 'numeric'},
};

// Constructing an Intl formatter costs about a millisecond on Hermes.
const formatters = new Map();

function getFormatter(key, createFormatter) {
  if (!formatters.has(key)) {
    formatters.set(key, createFormatter());
  }
  return formatters.get(key);
}

/** Formats a day number. Thai dates show the Buddhist year. */
export function formatDay(day, language, formatName) {
  const formatter = getFormatter(
    `${language}:${formatName}`,
    () =>
      new Intl.DateTimeFormat(LOCALE_TAGS[language], {
        ...DAY_FORMATS[formatName],
        timeZone: 'UTC',
      }),
  );
  return formatter.format(day * MS_PER_DAY);
}

/** Returns "Today", "Tomorrow", or else `day` in the format `formatName`. */
export function formatRelativeDay(day, today, {t, language}, formatName) {
  if (day === today) {
    return t('days.today');
  }
  return day === today + 1
    ? t('days.tomorrow')
    : formatDay(day, language, formatName);
}

/** Formats `YYYY-MM-DD`, or `YYYY-MM` without inventing a day. */
export function formatSourceDate(isoDate, language) {
  const hasDay = isoDate.length > 'YYYY-MM'.length;
  return formatDay(
    parseIsoDate(isoDate),
    language,
    hasDay ? 'date' : 'monthYear',
  );
}

export function formatClockTime(minutes) {
  const minuteOfDay = minutes % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function formatNumber(value, language, maximumFractionDigits = 0) {
  const formatter = getFormatter(
    `${language}:number:${maximumFractionDigits}`,
    () => new Intl.NumberFormat(LOCALE_TAGS[language], {maximumFractionDigits}),
  );
  return formatter.format(value);
}

/** Unlike formatNumber, keeps trailing zeros: "4.0", or "4,0" in German. */
export function formatFixed(value, language, fractionDigits) {
  const formatter = getFormatter(
    `${language}:fixed:${fractionDigits}`,
    () =>
      new Intl.NumberFormat(LOCALE_TAGS[language], {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
  );
  return formatter.format(value);
}

export function getDecimalSeparator(language) {
  // Hermes on iOS lacks NumberFormat.formatToParts.
  return formatFixed(0, language, 1)[1];
}

/** Replaces the decimal point of `digits`, such as `1200.5`, with that of `language`. */
export function localizeDecimalPoint(digits, language) {
  return digits.replace('.', getDecimalSeparator(language));
}

export function formatList(items, language) {
  return items.join(language === 'zh' ? '、' : ', ');
}

/** Returns a capitalised `noun` as it is written inside a sentence. German keeps the capital. */
export function formatInlineNoun(noun, language) {
  return language === 'de' ? noun : noun.toLowerCase();
}

/** Russian weekday names are lower case, which suits only the middle of a sentence. */
export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatBaht(amountThb, language) {
  return `฿${formatNumber(amountThb, language)}`;
}

export function formatPriceLevel(priceLevel) {
  return '฿'.repeat(priceLevel);
}

export function formatDistance(distanceM, {t, language}) {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) {
    return t('units.metres', {value: roundedM});
  }
  const fractionDigits = distanceM < 10000 ? 1 : 0;
  return t('units.kilometres', {
    value: formatNumber(distanceM / 1000, language, fractionDigits),
  });
}

export function formatDuration(totalMinutes, {t}) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('units.minutes', {minutes});
  }
  return minutes === 0
    ? t('units.hours', {count: hours})
    : t('units.hoursMinutes', {hours, minutes});
}

/** Formats months (1 to 12) as runs that may cross the new year: "Oct–May". */
export function formatMonthRanges(months, language) {
  const formatMonth = month =>
    formatDay(parseIsoDate(`2000-${month}`), language, 'shortMonth');
  const getNextMonth = month => (month % 12) + 1;
  const firstMonths = months.filter(
    month => !months.some(other => getNextMonth(other) === month),
  );
  const ranges = firstMonths.map(firstMonth => {
    let lastMonth = firstMonth;
    while (months.includes(getNextMonth(lastMonth))) {
      lastMonth = getNextMonth(lastMonth);
    }
    return [...new Set([firstMonth, lastMonth])].map(formatMonth).join('–');
  });
  return formatList(ranges, language);
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the server's own message where it sent one. `failure` comes from toFailure. */
export function describeFailure(failure, {t}) {
  return failure.message ?? t([`errors.${failure.code}`, 'errors.unexpected']);
}

/** Returns the region's clock time, preceded by the date unless that is today. */
export function formatInstant(instantMs, {nowMs, timeZone, language}) {
  const {day, minute} = toLocalTime(instantMs, timeZone);
  const time = formatClockTime(minute);
  return day === toLocalTime(nowMs, timeZone).day
    ? time
    : `${formatDay(day, language, 'dayMonth')} ${time}`;
}
