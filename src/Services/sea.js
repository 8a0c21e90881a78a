import {getMonth} from './localTime';
import {MS_PER_HOUR} from './weather';

const MAX_CALM_WAVE_HEIGHT_M = 0.6;
const MAX_MODERATE_WAVE_HEIGHT_M = 1.25;
const FIRST_MONSOON_MONTH = 5;
const LAST_MONSOON_MONTH = 10;
const TIDE_PAST_MS = 3 * MS_PER_HOUR;
const TIDE_FUTURE_MS = 15 * MS_PER_HOUR;
const MIN_TIDE_POINT_COUNT = 4;

/** Describes the waves only: rip currents also form in a calm sea. */
export function getSeaState(waveHeightM) {
  if (waveHeightM <= MAX_CALM_WAVE_HEIGHT_M) {
    return 'calm';
  }
  return waveHeightM <= MAX_MODERATE_WAVE_HEIGHT_M ? 'moderate' : 'rough';
}

export function getSeaSeason(day) {
  const month = getMonth(day);
  return month >= FIRST_MONSOON_MONTH && month <= LAST_MONSOON_MONTH
    ? 'monsoon'
    : 'dry';
}

/** Returns the `{timeMs, levelM}` around `nowMs`, or none when too few remain to draw a curve. */
export function listTidePoints(hours, nowMs) {
  const points = hours
    .map(hour => ({timeMs: Date.parse(hour.time), levelM: hour.seaLevelM}))
    .filter(
      ({timeMs, levelM}) =>
        levelM !== null &&
        timeMs >= nowMs - TIDE_PAST_MS &&
        timeMs <= nowMs + TIDE_FUTURE_MS,
    );
  return points.length >= MIN_TIDE_POINT_COUNT ? points : [];
}

/** Returns each high and low, timed by the parabola through the three points around it. */
export function findTideTurns(points) {
  return points.slice(1, -1).flatMap((point, index) => {
    const rise = point.levelM - points[index].levelM;
    const nextRise = points[index + 2].levelM - point.levelM;
    // Rounding can repeat a level, so the next different one decides the direction.
    const later = points
      .slice(index + 2)
      .find(({levelM}) => levelM !== point.levelM);
    if (!later || rise * (later.levelM - point.levelM) >= 0) {
      return [];
    }
    const offsetHours = (rise + nextRise) / (2 * (rise - nextRise));
    return {
      type: rise > 0 ? 'high' : 'low',
      timeMs: point.timeMs + offsetHours * MS_PER_HOUR,
    };
  });
}

/** Returns the level at `timeMs` by linear interpolation, or null outside `points`. */
export function interpolateLevelM(points, timeMs) {
  const index = points.findIndex(point => point.timeMs > timeMs);
  if (index < 1) {
    return null;
  }
  const [before, after] = [points[index - 1], points[index]];
  const fraction = (timeMs - before.timeMs) / (after.timeMs - before.timeMs);
  return before.levelM + fraction * (after.levelM - before.levelM);
}
