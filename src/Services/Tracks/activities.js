/** Estimated speed on the level and rate of climb, in tropical heat. */
const PACES = {
  hike: {speedKmh: 4, climbMPerHour: 450},
  run: {speedKmh: 9, climbMPerHour: 700},
  mtb: {speedKmh: 13, climbMPerHour: 600},
  enduro: {speedKmh: 20, climbMPerHour: 3000},
  offroad: {speedKmh: 15, climbMPerHour: 2000},
  // Walking directions, which have no heights.
  walk: {speedKmh: 4.5, climbMPerHour: 450},
};

export const ACTIVITIES = ['hike', 'run', 'mtb', 'enduro', 'offroad'];

/** Naismith's rule: time for the distance plus time for the climb. */
export function estimateMinutes(activity, {distanceM, elevationGainM}) {
  const {speedKmh, climbMPerHour} = PACES[activity];
  const hours = distanceM / 1000 / speedKmh + elevationGainM / climbMPerHour;
  return Math.ceil(hours * 60);
}
