/** Decides which position fixes become points of a recording. */
import {measureGreatCircleM} from './geometry';

/**
 * What the location adapter reports. `speedMps` is the receiver's own measurement.
 * @typedef {{lat: number, lng: number, elevationM: ?number, accuracyM: number, speedMps: ?number, timeMs: number}} Fix
 */

const MAX_ACCURACY_M = 30;
const SAMPLE_INTERVAL_MS = 5000;
const SAMPLE_DISTANCE_M = 10;
const MIN_MOVING_SPEED_MPS = 0.7;
// A step may be twice as fast as the one before it, within these bounds.
const MIN_SPEED_LIMIT_MPS = 12;
const MAX_SPEED_LIMIT_MPS = 45;
const RELOCATION_FIX_COUNT = 3;
const MIN_DRIFT_RADIUS_M = 8;
const REST_AFTER_MS = 20000;
const DEPARTURE_MS = {moving: 3000, resting: 12000};

/**
 * `previous` is the last accepted fix, `outlier` the latest of a run of impossible ones, and `rest`
 * the mean position of the fixes that have stayed near `previous`.
 */
export function createFixFilter(segmentIndex) {
  return {segmentIndex, previous: null, speedMps: 0, outlier: null, rest: null};
}

/** Receivers report (0, 0) before they have a position. */
export function isAccurateFix({lat, lng, accuracyM}) {
  const isPosition =
    Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isPosition && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

function measureSpeedMps(start, end) {
  return measureGreatCircleM(start, end) / ((end.timeMs - start.timeMs) / 1000);
}

const roundTo = (value, digitCount) => Number(value.toFixed(digitCount));

function acceptFix(fix, segmentIndex, speedMps) {
  return {
    filter: {...createFixFilter(segmentIndex), previous: fix, speedMps},
    point: {
      lat: roundTo(fix.lat, 6),
      lng: roundTo(fix.lng, 6),
      elevationM: fix.elevationM === null ? null : roundTo(fix.elevationM, 1),
      timeMs: Math.round(fix.timeMs),
      segmentIndex,
    },
  };
}

/** Impossible fixes that agree with each other start a new segment: `previous` was the wrong one. */
function handleOutlier(filter, fix) {
  const {outlier} = filter;
  const speedMps = outlier ? measureSpeedMps(outlier.fix, fix) : Infinity;
  const isConsistent = speedMps >= 0 && speedMps <= MAX_SPEED_LIMIT_MPS;
  const count = isConsistent ? outlier.count + 1 : 1;
  return count >= RELOCATION_FIX_COUNT
    ? acceptFix(fix, filter.segmentIndex + 1, speedMps)
    : {filter: {...filter, outlier: {fix, count}}, point: null};
}

function addToRest({lat, lng, count}, fix) {
  return {
    lat: lat + (fix.lat - lat) / (count + 1),
    lng: lng + (fix.lng - lng) / (count + 1),
    count: count + 1,
    timeMs: fix.timeMs,
  };
}

/** Without a measured speed, a fix is drift until fixes have stayed beyond twice their accuracy. */
function handlePlausibleFix(filter, fix, speedMps) {
  const {previous, segmentIndex} = filter;
  const rest = filter.rest ?? {...previous, count: 1};
  const isResting = rest.timeMs - previous.timeMs >= REST_AFTER_MS;
  const isMoving = fix.speedMps >= MIN_MOVING_SPEED_MPS;
  const offsetM = measureGreatCircleM(isResting ? rest : previous, fix);
  const isNear = offsetM < Math.max(MIN_DRIFT_RADIUS_M, 2 * fix.accuracyM);

  const isSampleDue =
    offsetM >= SAMPLE_DISTANCE_M ||
    (!isResting && fix.timeMs - previous.timeMs >= SAMPLE_INTERVAL_MS);
  const hasDeparted =
    !isNear &&
    fix.timeMs - rest.timeMs >= DEPARTURE_MS[isResting ? 'resting' : 'moving'];
  if ((isMoving && isSampleDue) || hasDeparted) {
    return acceptFix(fix, segmentIndex, speedMps);
  }
  return {
    filter: {
      ...filter,
      outlier: null,
      rest: isNear ? addToRest(rest, fix) : rest,
    },
    point: null,
  };
}

/** Returns the next `filter`, and the `point` to record, which is null for a rejected fix. */
export function filterFix(filter, fix) {
  const {previous} = filter;
  if (!isAccurateFix(fix) || fix.timeMs === previous?.timeMs) {
    return {filter, point: null};
  }
  if (previous === null) {
    return acceptFix(fix, filter.segmentIndex, fix.speedMps ?? 0);
  }
  const speedMps = measureSpeedMps(previous, fix);
  const limitMps = Math.min(
    Math.max(2 * filter.speedMps, MIN_SPEED_LIMIT_MPS),
    MAX_SPEED_LIMIT_MPS,
  );
  return fix.timeMs < previous.timeMs || speedMps > limitMps
    ? handleOutlier(filter, fix)
    : handlePlausibleFix(filter, fix, speedMps);
}
