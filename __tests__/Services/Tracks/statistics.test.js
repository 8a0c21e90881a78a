import {measureLine} from '../../../src/Services/Tracks/points';
import {
  buildProfile,
  findSteepestSection,
} from '../../../src/Services/Tracks/profile';
import {calculateStatistics} from '../../../src/Services/Tracks/statistics';
import {
  buildPoint,
  buildPoints,
  describeWithRecordings,
  readRecording,
} from '../../support/tracks';

test('1,000 steps of 1 m forward and 0.1 m up gain 90 to 100 m', () => {
  const points = Array.from({length: 1001}, (_, index) =>
    buildPoint(0, index, index / 10),
  );

  const {elevationGainM} = calculateStatistics(points);

  expect(elevationGainM).toBeGreaterThanOrEqual(90);
  expect(elevationGainM).toBeLessThanOrEqual(100);
});

test('neither distance nor climb is added between segments', () => {
  const points = [
    ...buildPoints([0, 0, 0], [0, 100, 0]),
    ...buildPoints([0, 900, 300], [0, 1000, 300]).map(point => ({
      ...point,
      segmentIndex: 1,
    })),
  ];

  expect(calculateStatistics(points)).toEqual({
    distanceM: 200,
    elevationGainM: 0,
  });
});

test('points without heights have a distance and no gain', () => {
  expect(calculateStatistics(buildPoints([0, 0], [300, 400]))).toEqual({
    distanceM: 500,
    elevationGainM: 0,
  });
});

test('steepest section is found on a descent too', () => {
  const line = measureLine(
    buildPoints([0, 0, 100], [0, 500, 100], [0, 700, 40], [0, 1000, 40]),
  );

  expect(findSteepestSection(buildProfile(line)).percent).toBeCloseTo(30, 0);
});

describeWithRecordings('real recordings', () => {
  const readGainM = name =>
    calculateStatistics(readRecording(`recorded/${name}`)).elevationGainM;

  test.each([
    ['repeated-trail-a', 480, 640],
    ['repeated-trail-b', 480, 640],
    ['hike-extreme-elevation-noise', 1350, 1600],
    ['running-track-laps', 0, 15],
  ])('%s gains %i to %i m', (name, minM, maxM) => {
    expect(readGainM(name)).toBeGreaterThanOrEqual(minM);
    expect(readGainM(name)).toBeLessThanOrEqual(maxM);
  });

  test('two recordings of one trail gain within 10% of each other', () => {
    const gainsM = ['repeated-trail-a', 'repeated-trail-b'].map(readGainM);

    expect(Math.max(...gainsM) / Math.min(...gainsM)).toBeLessThan(1.1);
  });

  test.each(['repeated-trail-a', 'multi-track-speed-spike'])(
    'profile of %s ends at the gain of its statistics',
    name => {
      const profile = buildProfile(
        measureLine(readRecording(`recorded/${name}`)),
      );

      expect(Math.round(profile.at(-1).gainM)).toBe(readGainM(name));
    },
  );

  test.each([
    'brouter_with_link',
    'cerknicko-jezero-with-elevations-zero',
    'cerknicko-jezero-without-elevations',
    'cerknicko-without-times',
    'first_and_last_elevation',
    'gpx1.0_with_all_fields',
    'gpx1.1_with_all_fields',
    'route',
    'track-with-empty-segment',
    'track-with-extremes',
    'track-with-less-sec-time',
    'track-with-small-floats',
    'track_with_speed',
  ])('format/%s has finite statistics', name => {
    const statistics = calculateStatistics(readRecording(`format/${name}`));

    expect(Object.values(statistics).every(Number.isFinite)).toBe(true);
  });
});
