import {downsample, measureGreatCircleM} from '../Tracks/geometry';
import {measureLine} from '../Tracks/points';
import {buildProfile} from '../Tracks/profile';
import {findTurns} from './turns';

const CHUNK_STEP_COUNT = 64;
const MAX_LOOP_GAP_M = 100;
const MAX_DRAWN_POINT_COUNT = 5000;

/** Bounding boxes of consecutive steps, which let a search skip most of a long line. */
function buildChunks(line) {
  const chunks = [];
  for (let start = 0; start < line.length - 1; start += CHUNK_STEP_COUNT) {
    const points = line.slice(start, start + CHUNK_STEP_COUNT + 1);
    const lats = points.map(point => point.lat);
    const lngs = points.map(point => point.lng);
    chunks.push({
      startIndex: start,
      endIndex: start + points.length - 1,
      west: Math.min(...lngs),
      south: Math.min(...lats),
      east: Math.max(...lngs),
      north: Math.max(...lats),
    });
  }
  return chunks;
}

export function isLoop(points) {
  return measureGreatCircleM(points[0], points.at(-1)) <= MAX_LOOP_GAP_M;
}

/** Prepares two or more points for guidance. Segments are joined, because a route has no pauses. */
export function buildRoute(points) {
  const line = measureLine(
    points.map(({lat, lng, elevationM}) => ({lat, lng, elevationM})),
  );
  return {
    line,
    lengthM: line.at(-1).distanceM,
    isLoop: isLoop(line),
    chunks: buildChunks(line),
    turns: findTurns(line),
    profile: buildProfile(line),
    drawnLine: downsample(line, MAX_DRAWN_POINT_COUNT),
  };
}
