export const METRES_PER_DEGREE = 111195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine formula, because an imported track can span far more than a province. */
export function measureGreatCircleM(start, end) {
  const halveAndSquareSine = degrees =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    halveAndSquareSine(end.lat - start.lat) +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      halveAndSquareSine(end.lng - start.lng);
  const angle = 2 * Math.asin(Math.min(1, Math.sqrt(haversine)));
  return (angle / RADIANS_PER_DEGREE) * METRES_PER_DEGREE;
}

/** Returns degrees clockwise from north, from 0 to 360. */
export function measureBearingDeg(start, end) {
  const east = (end.lng - start.lng) * Math.cos(start.lat * RADIANS_PER_DEGREE);
  const angle = Math.atan2(east, end.lat - start.lat);
  return (angle / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the turn between two bearings, from -180 (left) to 180 (right). */
export function measureTurnDeg(fromBearingDeg, toBearingDeg) {
  return ((toBearingDeg - fromBearingDeg + 540) % 360) - 180;
}

/** Returns the index of the last of the sorted `items` whose `distanceM` is not greater, or 0. */
export function findIndexAt(items, distanceM) {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (items[middle].distanceM <= distanceM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns the position at `distanceM` along `line`, whose points each have a `distanceM`. */
export function interpolatePosition(line, distanceM) {
  const index = findIndexAt(line, distanceM);
  const start = line[index];
  const end = line[index + 1] ?? start;
  const lengthM = end.distanceM - start.distanceM;
  const fraction =
    lengthM && Math.max(0, distanceM - start.distanceM) / lengthM;
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lng: start.lng + fraction * (end.lng - start.lng),
  };
}

/** Returns about `maxCount` evenly spaced `items`, including the first and the last. */
export function downsample(items, maxCount) {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter(
    (_, index) => index % stride === 0 || index === items.length - 1,
  );
}
