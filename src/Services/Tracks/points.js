import {measureGreatCircleM} from './geometry';

/**
 * A point of a ride, trail or imported route. `segmentIndex` rises after each pause, and nothing
 * is measured between two segments.
 * @typedef {{lat: number, lng: number, elevationM: ?number, timeMs: ?number, segmentIndex: number}} TrackPoint
 */

/** Decodes the array in which files and the API hold a point. A trail's has only three values. */
export function decodePoint([
  lat,
  lng,
  elevationM = null,
  timeMs = null,
  segmentIndex = 0,
]) {
  return {lat, lng, elevationM, timeMs, segmentIndex};
}

export function encodePoint({lat, lng, elevationM, timeMs, segmentIndex}) {
  return [lat, lng, elevationM, timeMs, segmentIndex];
}

export function splitSegments(points) {
  const segments = [];
  points.forEach((point, index) => {
    if (index === 0 || point.segmentIndex !== points[index - 1].segmentIndex) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  });
  return segments;
}

export function measureStepM(previous, point) {
  return previous && previous.segmentIndex === point.segmentIndex
    ? measureGreatCircleM(previous, point)
    : 0;
}

/** Returns `points`, each with its `distanceM` from the start. */
export function measureLine(points) {
  let distanceM = 0;
  return points.map((point, index) => {
    distanceM += measureStepM(points[index - 1], point);
    return {...point, distanceM};
  });
}
