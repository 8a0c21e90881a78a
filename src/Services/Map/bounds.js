/** @typedef {[number, number, number, number]} Bounds West, south, east and north, in degrees. */

const METRES_PER_DEGREE = 111320;
const TILE_SIZE_PT = 256;
const DEFAULT_PADDING = {top: 0.15, right: 0.15, bottom: 0.15, left: 0.15};
const MIN_SPAN_M = 300;

/** Returns the square of side `spanM` around `point`. */
export function getBoundsAround({lat, lng}, spanM) {
  const latRadius = spanM / 2 / METRES_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return [lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius];
}

/** Returns bounds that show all `points`. Each side's `padding` is a fraction of their extent. */
export function getBoundsOfPoints(points, padding = DEFAULT_PADDING) {
  const [west, south, east, north] = points
    .map(point => getBoundsAround(point, MIN_SPAN_M))
    .reduce((first, second) => [
      Math.min(first[0], second[0]),
      Math.min(first[1], second[1]),
      Math.max(first[2], second[2]),
      Math.max(first[3], second[3]),
    ]);
  const span = Math.max(east - west, north - south);
  return [
    west - span * padding.left,
    south - span * padding.bottom,
    east + span * padding.right,
    north + span * padding.top,
  ];
}

export function getCenter([west, south, east, north]) {
  return {lat: (south + north) / 2, lng: (west + east) / 2};
}

export function containsPoint([west, south, east, north], {lat, lng}) {
  return west <= lng && lng <= east && south <= lat && lat <= north;
}

/** Returns the fractional zoom level at which `bounds` fill `widthPt`. */
export function getZoom([west, , east], widthPt) {
  return Math.log2((360 * widthPt) / (TILE_SIZE_PT * (east - west)));
}

/** Returns the bounds around `point` that fill `widthPt` at `zoom`. */
export function getBoundsAtZoom({lat, lng}, zoom, widthPt) {
  const radius = (180 * widthPt) / (TILE_SIZE_PT * 2 ** zoom);
  return [lng - radius, lat - radius, lng + radius, lat + radius];
}

// Leaves room for the search field above and the tab bar below.
const OVERVIEW_PADDING = {top: 0.3, right: 0.08, bottom: 0.25, left: 0.12};
const MAX_OVERVIEW_OFFSET_DEGREES = 0.4;

/** Returns bounds that show the centres of the region's areas, apart from distant islands. */
export function getOverviewBounds(region, areas) {
  const surroundings = getBoundsAround(
    region,
    2 * MAX_OVERVIEW_OFFSET_DEGREES * METRES_PER_DEGREE,
  );
  return getBoundsOfPoints(
    [region, ...areas.filter(area => containsPoint(surroundings, area))],
    OVERVIEW_PADDING,
  );
}
