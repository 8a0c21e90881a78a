import {
  INITIAL_CLIMB,
  advanceClimb,
  getMedianAt,
  resampleStep,
} from './elevation';
import {findIndexAt} from './geometry';
import {splitSegments} from './points';

const GRADIENT_LENGTH_M = 100;
const AXIS_STEP_M = 100;

function smoothSegment(segment) {
  const samples = segment.flatMap((point, index) =>
    resampleStep(segment[index - 1] ?? null, point),
  );
  const elevationsM = samples.map(sample => sample.elevationM);
  return samples.map(({distanceM}, index) => ({
    distanceM,
    elevationM: getMedianAt(elevationsM, index),
  }));
}

/**
 * Returns the smoothed heights of a measured `line` as `{distanceM, elevationM, gainM}`, where
 * `gainM` is the climb so far. It is empty for a line without heights.
 */
export function buildProfile(line) {
  const pointsWithHeight = line.filter(({elevationM}) =>
    Number.isFinite(elevationM),
  );
  let climb = INITIAL_CLIMB;
  return splitSegments(pointsWithHeight).flatMap(segment => {
    climb = {...INITIAL_CLIMB, gainM: climb.gainM};
    return smoothSegment(segment).map(sample => {
      climb = advanceClimb(climb, sample.elevationM);
      return {...sample, gainM: climb.gainM};
    });
  });
}

export function getSampleAt(profile, distanceM) {
  return profile[findIndexAt(profile, distanceM)];
}

export function getRemainingGainM(profile, distanceM) {
  return profile.length === 0
    ? 0
    : profile.at(-1).gainM - getSampleAt(profile, distanceM).gainM;
}

/** Returns `{startM, endM, percent}` of the steepest 100 m, up or down; null on a shorter profile. */
export function findSteepestSection(profile) {
  let steepest = null;
  for (const start of profile) {
    const end = getSampleAt(profile, start.distanceM + GRADIENT_LENGTH_M);
    const lengthM = end.distanceM - start.distanceM;
    const percent =
      (100 * Math.abs(end.elevationM - start.elevationM)) / lengthM;
    const isComplete = lengthM > 0.8 * GRADIENT_LENGTH_M;
    if (isComplete && (steepest === null || percent > steepest.percent)) {
      steepest = {startM: start.distanceM, endM: end.distanceM, percent};
    }
  }
  return steepest;
}

/** Returns round heights that enclose `profile`. The least span keeps a level route looking level. */
export function getHeightAxis(profile) {
  const lowestM = profile.reduce(
    (lowest, {elevationM}) => Math.min(lowest, elevationM),
    Infinity,
  );
  const highestM = profile.reduce(
    (highest, {elevationM}) => Math.max(highest, elevationM),
    -Infinity,
  );
  const minM = Math.floor(lowestM / AXIS_STEP_M) * AXIS_STEP_M;
  const stepCount = Math.max(1, Math.ceil((highestM - minM) / AXIS_STEP_M));
  return {lowestM, highestM, minM, maxM: minM + stepCount * AXIS_STEP_M};
}
