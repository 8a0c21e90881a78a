/** Travel between two stops, and the files that keep its road for offline use. */
import {measureDistanceM} from '../distance';
import {deleteUnlistedFiles} from '../fileDownload';
import {MEMBER_DIRECTORY} from '../imageStorage';

/**
 * @typedef {object} Leg
 * @property {'car' | 'walk' | 'boat'} mode
 * @property {number} allowedMinutes What the schedule leaves for it, parking included.
 * @property {number} minutes
 * @property {number | null} distanceM
 * @property {boolean} isEstimate
 * @property {{lat: number, lng: number}[] | null} line Null until the road is known.
 */

// The server's planner/travel.py and routing/directions.py have the same values.
export const TIME_STEP_MINUTES = 5;
const PARKING_MINUTES = 3;
const PIER_TRANSFER_MINUTES = 60;
const ESTIMATE_SPEED_MPS = 22 / 3.6;

const MAX_WALK_DISTANCE_M = 400;
const WALK_SPEED_M_PER_MINUTE = 80;
const ROAD_DIRECTORY = `${MEMBER_DIRECTORY}/roads`;

export function roundUpToStep(minutes) {
  return Math.ceil(minutes / TIME_STEP_MINUTES) * TIME_STEP_MINUTES;
}

/** Holds positions and not ids, so that a corrected position gets a new road. */
export function getRoadKey(origin, destination) {
  return [origin.lat, origin.lng, destination.lat, destination.lng].join('_');
}

/**
 * `plannedLeg` is the stop's `leg` from the server, and `roadsByKey` holds the known directions.
 * @returns {Leg}
 */
export function buildLeg(origin, destination, {plannedLeg, roadsByKey}) {
  const ends = {origin, destination};
  if (origin.isBoatOnly || destination.isBoatOnly) {
    return {
      ...ends,
      mode: 'boat',
      allowedMinutes: PIER_TRANSFER_MINUTES,
      minutes: PIER_TRANSFER_MINUTES,
      distanceM: null,
      isEstimate: false,
      line: null,
    };
  }
  const road = roadsByKey[getRoadKey(origin, destination)];
  const planned = plannedLeg?.originId === origin.id ? plannedLeg : null;
  const durationS =
    (planned ?? road)?.durationS ??
    measureDistanceM(origin, destination) / ESTIMATE_SPEED_MPS;
  const isWalk = road?.distanceM <= MAX_WALK_DISTANCE_M;
  const minutes = isWalk
    ? road.distanceM / WALK_SPEED_M_PER_MINUTE
    : durationS / 60;
  return {
    ...ends,
    mode: isWalk ? 'walk' : 'car',
    allowedMinutes: roundUpToStep(durationS / 60 + PARKING_MINUTES),
    minutes: Math.max(Math.round(minutes), 1),
    distanceM: road?.distanceM ?? null,
    isEstimate: road ? road.isEstimate : !planned,
    line: road && !road.isEstimate ? road.line : null,
  };
}

/** Returns `{key, origin, destination}` for each leg of `entries` that follows a road. */
export function listRoadRequests(entries) {
  return entries
    .filter(({leg}) => leg && leg.mode !== 'boat')
    .map(({leg: {origin, destination}}) => ({
      key: getRoadKey(origin, destination),
      origin: {lat: origin.lat, lng: origin.lng},
      destination: {lat: destination.lat, lng: destination.lng},
    }));
}

const getRoadFileName = key => `${key}.json`;

/** Returns null for a missing file, and for one that a killed app left incomplete. */
export async function readRoad(fileSystem, key) {
  try {
    return JSON.parse(
      await fileSystem.readText(`${ROAD_DIRECTORY}/${getRoadFileName(key)}`),
    );
  } catch {
    return null;
  }
}

export function writeRoad(fileSystem, key, road) {
  return fileSystem.writeText(
    `${ROAD_DIRECTORY}/${getRoadFileName(key)}`,
    JSON.stringify(road),
  );
}

export function deleteUnusedRoads(fileSystem, usedKeys) {
  const usedNames = new Set(usedKeys.map(getRoadFileName));
  return deleteUnlistedFiles(fileSystem, ROAD_DIRECTORY, usedNames);
}
