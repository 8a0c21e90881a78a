/**
 * Finds where on a route a position belongs. A candidate's cost, in metres, is its offset from the
 * position plus penalties for opposing the heading and for departing from the expected progress,
 * so the nearest point loses where a route passes the same spot twice.
 *
 * @typedef {{progressM: number, offsetM: number, cost: number, isOpposed: boolean}} Match
 */
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  findIndexAt,
} from '../Tracks/geometry';

const OPPOSED_HEADING_COST_M = 40;
const WINDOW_BEHIND_M = 40;
const WINDOW_AHEAD_M = 60;
const WINDOW_COST_PER_M = 0.2;
// A jump along the route costs up to JUMP_COST_M, half of which is reached at HALF_COST_JUMP_M.
const JUMP_COST_M = 30;
const HALF_COST_JUMP_M = 300;
const BACKWARD_JUMP_FACTOR = 3;

const getMetresPerLng = ({lat}) =>
  METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

/** Returns the cheapest Match of the steps from `startIndex` to `endIndex`, or else `best`. */
function matchSteps(line, startIndex, endIndex, query, best) {
  const {position, headingDeg, minM, maxM, maxOffsetM, getProgressCost} = query;
  const metresPerLng = getMetresPerLng(position);
  const headingX = Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const headingY = Math.cos(headingDeg * RADIANS_PER_DEGREE);
  for (let index = startIndex; index < endIndex; index += 1) {
    const start = line[index];
    const end = line[index + 1];
    const lengthM = end.distanceM - start.distanceM;
    if (lengthM === 0 || start.distanceM > maxM) {
      continue;
    }
    const x = (position.lng - start.lng) * metresPerLng;
    const y = (position.lat - start.lat) * METRES_PER_DEGREE;
    const unitX = ((end.lng - start.lng) * metresPerLng) / lengthM;
    const unitY = ((end.lat - start.lat) * METRES_PER_DEGREE) / lengthM;
    const alongM = Math.min(
      Math.max(x * unitX + y * unitY, 0, minM - start.distanceM),
      lengthM,
      maxM - start.distanceM,
    );
    const offsetM = Math.sqrt(
      (x - alongM * unitX) ** 2 + (y - alongM * unitY) ** 2,
    );
    const alignment =
      headingDeg === null ? 1 : headingX * unitX + headingY * unitY;
    const progressM = start.distanceM + alongM;
    const cost =
      offsetM +
      OPPOSED_HEADING_COST_M * Math.max(0, -alignment) +
      getProgressCost(progressM);
    if (offsetM <= maxOffsetM && (best === null || cost < best.cost)) {
      best = {progressM, offsetM, cost, isOpposed: alignment < -0.5};
    }
  }
  return best;
}

/** Searches only what is within reach of `progressM` after moving `movedM`. Returns a Match or null. */
export function matchNearProgress(
  {line},
  {position, headingDeg, progressM, movedM, maxOffsetM},
) {
  const minM = progressM - WINDOW_BEHIND_M - movedM;
  const maxM = progressM + WINDOW_AHEAD_M + 2 * movedM;
  const getProgressCost = candidateM =>
    WINDOW_COST_PER_M * Math.abs(candidateM - progressM - movedM);
  return matchSteps(
    line,
    findIndexAt(line, minM),
    Math.min(findIndexAt(line, maxM) + 1, line.length - 1),
    {position, headingDeg, minM, maxM, maxOffsetM, getProgressCost},
    null,
  );
}

function measureChunkOffsetM(
  {west, south, east, north},
  position,
  metresPerLng,
) {
  const x = Math.max(west - position.lng, 0, position.lng - east);
  const y = Math.max(south - position.lat, 0, position.lat - north);
  return Math.sqrt((x * metresPerLng) ** 2 + (y * METRES_PER_DEGREE) ** 2);
}

/** Searches the route up to `maxM`, preferring the first pass after `progressM`. Returns a Match or null. */
export function matchAnywhere(
  {line, chunks},
  {position, headingDeg, progressM, maxM, maxOffsetM},
) {
  function getProgressCost(candidateM) {
    const jumpM = candidateM - progressM;
    const weightedM = jumpM < 0 ? -jumpM * BACKWARD_JUMP_FACTOR : jumpM;
    const cost = (JUMP_COST_M * weightedM) / (weightedM + HALF_COST_JUMP_M);
    return jumpM < -WINDOW_BEHIND_M ? cost + JUMP_COST_M / 2 : cost;
  }
  const query = {
    position,
    headingDeg,
    minM: 0,
    maxM,
    maxOffsetM,
    getProgressCost,
  };
  const matchChunk = ({startIndex, endIndex}, best) =>
    matchSteps(line, startIndex, endIndex, query, best);
  const metresPerLng = getMetresPerLng(position);
  const offsetsM = chunks.map(chunk =>
    measureChunkOffsetM(chunk, position, metresPerLng),
  );

  // The nearest chunk gives a cost that rules out most of the others.
  let best = matchChunk(chunks[offsetsM.indexOf(Math.min(...offsetsM))], null);
  chunks.forEach((chunk, index) => {
    if (offsetsM[index] <= Math.min(best?.cost ?? Infinity, maxOffsetM)) {
      best = matchChunk(chunk, best);
    }
  });
  return best;
}
