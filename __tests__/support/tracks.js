import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  interpolatePosition,
} from '../../src/Services/Tracks/geometry';
import {decodePoint, measureLine} from '../../src/Services/Tracks/points';

const GPX_DIRECTORY = path.join(__dirname, '../../../shared/test-data/gpx');
const ORIGIN = {lat: 7.82, lng: 98.3};

/** `describe` where the third-party GPX files exist, and `describe.skip` elsewhere. */
export const describeWithRecordings = existsSync(GPX_DIRECTORY)
  ? describe
  : describe.skip;

/** Returns the TrackPoints of a test file, such as `recorded/out-and-back-run`. */
export function readRecording(name) {
  const text = readFileSync(path.join(GPX_DIRECTORY, `${name}.gpx`), 'utf8');
  return text.split(/<trkseg|<rte>/).flatMap((segment, segmentIndex) =>
    segment
      .split(/<trkpt|<rtept/)
      .slice(1)
      .map(element => {
        const readValue = (pattern, parse) => {
          const match = element.match(pattern);
          return match && parse(match[1]);
        };
        return {
          lat: readValue(/lat="(.+?)"/, Number),
          lng: readValue(/lon="(.+?)"/, Number),
          elevationM: readValue(/<ele>(.+?)</, Number),
          timeMs: readValue(/<time>(.+?)</, Date.parse),
          segmentIndex,
        };
      }),
  );
}

/** Returns the TrackPoint that lies the given metres from a corner of Kata. */
export function buildPoint(eastM, northM, elevationM = null) {
  const metresPerLng =
    METRES_PER_DEGREE * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);
  return decodePoint([
    ORIGIN.lat + northM / METRES_PER_DEGREE,
    ORIGIN.lng + eastM / metresPerLng,
    elevationM,
  ]);
}

export function buildPoints(...coordinates) {
  return coordinates.map(values => buildPoint(...values));
}

export function buildFix(point, overrides = {}) {
  return {accuracyM: 5, speedMps: null, ...point, ...overrides};
}

/** Returns a fix every 10 m along the `[eastM, northM]` corners, at a jog. */
export function buildFixesAlong(...corners) {
  const line = measureLine(buildPoints(...corners));
  const count = Math.round(line.at(-1).distanceM / 10) + 1;
  return Array.from({length: count}, (_, index) =>
    buildFix(interpolatePosition(line, index * 10), {
      elevationM: null,
      speedMps: 2,
      timeMs: index * 5000,
    }),
  );
}

/** A 1 km hike: 500 m north with a 50 m climb, then a right turn and 500 m east. */
export function buildTrail(overrides = {}) {
  return {
    id: 'kata-hill',
    areaId: 'kata',
    packId: 'phuket-kata-karon',
    name: 'Kata hill',
    activity: 'hike',
    difficulty: 'moderate',
    scene: 'jungle_trail',
    description: 'A short climb.',
    access: 'Start at the temple.',
    hazards: 'Slippery after rain.',
    isPlannedFromMap: true,
    geometry: buildPoints([0, 0, 10], [0, 500, 60], [500, 500, 60]).map(
      ({lat, lng, elevationM}) => [lat, lng, elevationM],
    ),
    ...overrides,
  };
}
