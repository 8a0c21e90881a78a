import {isLoop} from '../Navigation/route';
import {estimateMinutes} from './activities';
import {decodePoint} from './points';
import {calculateStatistics} from './statistics';

export const DIFFICULTIES = ['easy', 'moderate', 'hard', 'expert'];
export const LENGTHS = ['short', 'medium', 'long'];
export const EMPTY_TRAIL_FILTERS = {
  activities: [],
  difficulties: [],
  areaIds: [],
  lengths: [],
};

const MAX_LENGTHS_M = {short: 3000, medium: 6000, long: Infinity};
// A recording cuts corners, so a complete ride can measure less than its trail.
const MIN_COMPLETED_RATIO = 0.85;

/** Adds the trailhead's `lat` and `lng`, and what follows from the line, to a catalog's trail. */
export function deriveTrail(trail) {
  const points = trail.geometry.map(decodePoint);
  const statistics = calculateStatistics(points);
  return {
    ...trail,
    ...statistics,
    points,
    lat: points[0].lat,
    lng: points[0].lng,
    isLoop: isLoop(points),
    typicalMinutes: estimateMinutes(trail.activity, statistics),
  };
}

export function filterTrails(trails, filters) {
  const allows = (values, value) =>
    values.length === 0 || values.includes(value);
  return trails.filter(
    trail =>
      allows(filters.activities, trail.activity) &&
      allows(filters.difficulties, trail.difficulty) &&
      allows(filters.areaIds, trail.areaId) &&
      allows(
        filters.lengths,
        LENGTHS.find(length => trail.distanceM < MAX_LENGTHS_M[length]),
      ),
  );
}

/** Returns the fastest of `rides` that covered `trail`, or undefined. A partial ride sets no time. */
export function findBestRide(trail, rides) {
  return rides
    .filter(
      ride =>
        ride.trailId === trail.id &&
        ride.distanceM >= MIN_COMPLETED_RATIO * trail.distanceM,
    )
    .sort((first, second) => first.durationS - second.durationS)[0];
}

/** Rounded down to five minutes, because the duration is only an estimate. */
export function getLatestStartMinute(durationMinutes, sunsetMinute) {
  return Math.floor((sunsetMinute - durationMinutes) / 5) * 5;
}
