/**
 * Elevation gain: heights are resampled every 10 m, smoothed by a 200 m rolling median, and summed
 * with a 5 m threshold. Summing raw GPS heights inflates the gain as much as tenfold.
 */
const SAMPLE_SPACING_M = 10;
const MEDIAN_RADIUS = 10;
const WINDOW_SIZE = 2 * MEDIAN_RADIUS + 1;
const THRESHOLD_M = 5;
// Bounds the work for two points that are many kilometres apart.
const MAX_SAMPLES_PER_STEP = 100;

/** `extremeM` is the top of the current climb, or the bottom of the current descent. */
export const INITIAL_CLIMB = {gainM: 0, extremeM: null, isAscending: false};

export const INITIAL_GAIN_METER = {
  previous: null,
  recentElevationsM: [],
  climb: INITIAL_CLIMB,
};

/** Returns the samples after `start`, up to `end`. All are `{distanceM, elevationM}`. */
export function resampleStep(start, end) {
  if (start === null) {
    return [end];
  }
  const lengthM = end.distanceM - start.distanceM;
  const spacingM = Math.max(SAMPLE_SPACING_M, lengthM / MAX_SAMPLES_PER_STEP);
  const slope = (end.elevationM - start.elevationM) / lengthM;
  const firstIndex = Math.floor(start.distanceM / spacingM) + 1;
  const count = Math.floor(end.distanceM / spacingM) + 1 - firstIndex;
  return Array.from({length: count}, (_, index) => {
    const distanceM = (firstIndex + index) * spacingM;
    const elevationM = start.elevationM + slope * (distanceM - start.distanceM);
    return {distanceM, elevationM};
  });
}

/** The window narrows evenly near the ends, so that a steady climb keeps its full height. */
export function getMedianAt(elevationsM, index) {
  const radius = Math.min(MEDIAN_RADIUS, index, elevationsM.length - 1 - index);
  return elevationsM
    .slice(index - radius, index + radius + 1)
    .sort((first, second) => first - second)[radius];
}

/** A change of direction counts only once it reaches THRESHOLD_M. */
export function advanceClimb(climb, elevationM) {
  const {gainM, isAscending} = climb;
  const riseM = elevationM - (climb.extremeM ?? elevationM);
  if (isAscending ? riseM > 0 : riseM >= THRESHOLD_M) {
    return {gainM: gainM + riseM, extremeM: elevationM, isAscending: true};
  }
  if (isAscending ? riseM <= -THRESHOLD_M : riseM <= 0) {
    return {gainM, extremeM: elevationM, isAscending: false};
  }
  return climb;
}

/** Adds `{distanceM, elevationM}` in constant time: only the median's window is kept. */
export function advanceGainMeter(meter, position) {
  let {recentElevationsM, climb} = meter;
  for (const {elevationM} of resampleStep(meter.previous, position)) {
    recentElevationsM = [...recentElevationsM, elevationM].slice(-WINDOW_SIZE);
    const completeIndex = recentElevationsM.length - 1 - MEDIAN_RADIUS;
    if (completeIndex >= 0) {
      climb = advanceClimb(
        climb,
        getMedianAt(recentElevationsM, completeIndex),
      );
    }
  }
  return {previous: position, recentElevationsM, climb};
}

/** Includes the last samples, whose windows are still incomplete. */
export function readGainM({recentElevationsM, climb}) {
  return recentElevationsM
    .map((_, index) => getMedianAt(recentElevationsM, index))
    .slice(-MEDIAN_RADIUS)
    .reduce(advanceClimb, climb).gainM;
}
