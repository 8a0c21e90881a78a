import {formatGpx, getGpxFileName} from '../../../src/Services/Tracks/gpx';
import {
  EMPTY_LIVE_TRACK,
  addToLiveTrack,
} from '../../../src/Services/Tracks/liveTrack';
import {decodePoint} from '../../../src/Services/Tracks/points';
import {
  EMPTY_TRAIL_FILTERS,
  deriveTrail,
  filterTrails,
  findBestRide,
  getLatestStartMinute,
} from '../../../src/Services/Tracks/trails';
import {buildPoint, buildTrail} from '../../support/tracks';

const TRAIL = deriveTrail(buildTrail());

test('typical time adds the climb to the distance', () => {
  expect(TRAIL).toMatchObject({
    distanceM: 1000,
    elevationGainM: 50,
    typicalMinutes: 22,
  });
});

test('latest start is rounded down', () => {
  expect(getLatestStartMinute(76, 18 * 60 + 25)).toBe(17 * 60 + 5);
});

test.each([
  [{activities: ['hike', 'run'], lengths: ['short']}, 1],
  [{activities: ['mtb']}, 0],
  [{difficulties: ['easy']}, 0],
  [{areaIds: ['patong']}, 0],
  [{lengths: ['medium', 'long']}, 0],
])('filters %j leave %i trails', (filters, expectedCount) => {
  expect(
    filterTrails([TRAIL], {...EMPTY_TRAIL_FILTERS, ...filters}),
  ).toHaveLength(expectedCount);
});

test('best time ignores partial rides and other trails', () => {
  const rides = [
    {id: 'slow', trailId: TRAIL.id, distanceM: 1000, durationS: 1500},
    {id: 'fast', trailId: TRAIL.id, distanceM: 960, durationS: 1200},
    {id: 'partial', trailId: TRAIL.id, distanceM: 400, durationS: 300},
    {id: 'elsewhere', trailId: null, distanceM: 1000, durationS: 200},
  ];

  expect(findBestRide(TRAIL, rides).id).toBe('fast');
});

test('live track stays bounded over ten hours', () => {
  const points = Array.from({length: 36000}, (_, index) =>
    buildPoint(0, index * 10, 5),
  );

  const track = points.reduce(addToLiveTrack, EMPTY_LIVE_TRACK);

  expect(track.outline.length).toBeLessThan(1000);
  expect(track.totals.gainMeter.recentElevationsM).toHaveLength(21);
});

test('GPX export escapes the name and starts a segment after each pause', () => {
  const points = [
    [7.82, 98.3, 12, 0, 0],
    [7.83, 98.3, null, 5000, 1],
  ].map(decodePoint);

  const gpx = formatGpx({name: 'Up & <down>', activity: 'hike'}, points);

  expect(gpx).toContain('<name>Up &amp; &lt;down&gt;</name>');
  expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
});

test.each([
  ['../Kata / Karon?', 'Kata-Karon.gpx'],
  ['...', 'ride.gpx'],
])('GPX file of %s is named %s', (name, expectedName) => {
  expect(getGpxFileName(name)).toBe(expectedName);
});
