/** Figures of trails, rides and guidance, as MetricRow takes them: `{value, unit, label}`. */
import {
  formatClockTime,
  formatDay,
  formatDistance,
  formatFixed,
  formatNumber,
  joinDetails,
} from '../formatting';
import {toLocalTime} from '../localTime';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
];

const padTwoDigits = value => String(value).padStart(2, '0');

export function formatStopwatch(totalSeconds) {
  const seconds = Math.floor(totalSeconds);
  return [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
    seconds % 60,
  ]
    .map(padTwoDigits)
    .join(':');
}

export function formatHeight(heightM, {t, language}) {
  return t('units.metres', {value: formatNumber(heightM, language)});
}

export function formatRideDate(ride, timeZone, language) {
  const {day, minute} = toLocalTime(Date.parse(ride.startedAt), timeZone);
  return `${formatDay(day, language, 'date')}, ${formatClockTime(minute)}`;
}

export function getCompassPoint(bearingDeg) {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}

export function buildDistanceMetric(
  distanceM,
  label,
  {t, language},
  fractionDigits = 1,
) {
  return {
    value: formatFixed(distanceM / 1000, language, fractionDigits),
    unit: t('trails.units.kilometres'),
    label,
  };
}

export function buildHeightMetric(heightM, label, {t, language}) {
  return {
    value: formatNumber(heightM, language),
    unit: t('trails.units.metres'),
    label,
  };
}

export function buildSpeedMetric(speedMps, label, {t, language}) {
  return {
    value: formatFixed(speedMps * 3.6, language, 1),
    unit: t('trails.units.speed'),
    label,
  };
}

export function buildDurationMetric(minutes, label, {t}) {
  return minutes < 60
    ? {value: String(minutes), unit: t('trails.units.minutes'), label}
    : {
        value: `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`,
        unit: t('trails.units.hours'),
        label,
      };
}

/** The three figures of a trail or an imported route. */
export function listRouteMetrics({distanceM, elevationGainM}, minutes, locale) {
  const {t} = locale;
  return [
    buildDistanceMetric(distanceM, t('trails.distance'), locale),
    buildHeightMetric(elevationGainM, t('trails.gain'), locale),
    buildDurationMetric(minutes, t('trails.typicalTime'), locale),
  ];
}

export function describeDistanceAndGain({distanceM, elevationGainM}, locale) {
  return joinDetails(
    formatDistance(distanceM, locale),
    locale.t('trails.climb', {height: formatHeight(elevationGainM, locale)}),
  );
}

export function listRideMetrics(
  {distanceM, durationS, elevationGainM},
  locale,
) {
  const {t} = locale;
  return [
    buildDistanceMetric(distanceM, t('trails.distance'), locale, 2),
    {value: formatStopwatch(durationS), label: t('recorder.time')},
    buildHeightMetric(elevationGainM, t('recorder.climbed'), locale),
  ];
}
