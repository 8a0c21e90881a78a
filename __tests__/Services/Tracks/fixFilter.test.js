import {createRandom} from '../../../benchmarks/measurement';
import {
  createFixFilter,
  filterFix,
} from '../../../src/Services/Tracks/fixFilter';
import {measureStepM} from '../../../src/Services/Tracks/points';
import {calculateStatistics} from '../../../src/Services/Tracks/statistics';
import {
  buildFix,
  buildPoint,
  describeWithRecordings,
  readRecording,
} from '../../support/tracks';

function recordFixes(fixes) {
  let filter = createFixFilter(0);
  return fixes.flatMap(fix => {
    const result = filterFix(filter, fix);
    filter = result.filter;
    return result.point ?? [];
  });
}

const measureRecordedM = fixes =>
  calculateStatistics(recordFixes(fixes)).distanceM;

/** Returns one fix a second, heading north. */
function buildSteadyFixes(speedMps, count, overrides) {
  return Array.from({length: count}, (_, second) =>
    buildFix(buildPoint(0, second * speedMps), {
      speedMps,
      timeMs: second * 1000,
      ...overrides,
    }),
  );
}

/** Returns ten minutes of fixes around one spot. `memory` is the share of an error that persists. */
function buildDriftFixes({seed, memory, speedMps}) {
  const random = createRandom(seed);
  const deviationM = 6;
  const drawNormal = () =>
    Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  let errorsM = [0, 0];
  return Array.from({length: 600}, (_, second) => {
    errorsM = errorsM.map(
      errorM =>
        memory * errorM +
        Math.sqrt(1 - memory ** 2) * deviationM * drawNormal(),
    );
    return buildFix(buildPoint(...errorsM), {
      accuracyM: 10,
      speedMps,
      timeMs: second * 1000,
    });
  });
}

test('fix at (0, 0) between two real ones leaves about 11 m', () => {
  const fixes = [
    [7.82, 98.3],
    [0, 0],
    [7.8201, 98.3],
  ].map(([lat, lng], index) =>
    buildFix({lat, lng, elevationM: null, timeMs: index * 5000}),
  );

  expect(measureRecordedM(fixes)).toBe(11);
});

test('walk is sampled every 5 s', () => {
  const points = recordFixes(buildSteadyFixes(1.2, 16));

  expect(points.map(point => point.timeMs)).toEqual([0, 5000, 10000, 15000]);
});

test('ride is sampled every 10 m', () => {
  const points = recordFixes(buildSteadyFixes(5.1, 7));

  expect(points.map(point => point.timeMs)).toEqual([0, 2000, 4000, 6000]);
});

test('inaccurate fixes are rejected', () => {
  expect(recordFixes(buildSteadyFixes(2, 20, {accuracyM: 65}))).toEqual([]);
});

test('single jump of 80 m adds no distance', () => {
  const fixes = buildSteadyFixes(2, 51);
  fixes[22] = {...fixes[22], lng: buildPoint(80, 0).lng};

  expect(measureRecordedM(fixes)).toBe(100);
});

test('wrong first fix does not block the rest of the recording', () => {
  const fixes = buildSteadyFixes(2, 54);
  fixes[0] = {...fixes[0], lng: buildPoint(3000, 0).lng};

  expect(measureRecordedM(fixes)).toBe(100);
});

test('slow climb below the moving speed is still recorded', () => {
  expect(measureRecordedM(buildSteadyFixes(0.3, 1001))).toBeGreaterThan(275);
});

test.each([
  {name: 'jitter', memory: 0, speedMps: null},
  {name: 'wander', memory: 0.98, speedMps: null},
  {name: 'wander with a measured speed', memory: 0.9, speedMps: 0.2},
])('ten minutes of $name while standing stay under 100 m', drift => {
  const distancesM = Array.from({length: 20}, (_, index) =>
    measureRecordedM(buildDriftFixes({...drift, seed: 7919 * (index + 1)})),
  );

  expect(Math.max(...distancesM)).toBeLessThan(100);
});

describeWithRecordings('real recordings', () => {
  const readFixes = name =>
    readRecording(`recorded/${name}`)
      .filter(point => point.timeMs !== null)
      .map(point => buildFix(point));

  test.each([
    ['loop-walk-position-jump', 4],
    ['multi-track-speed-spike', 12],
  ])('%s is saved with no step above %i m/s', (name, maxSpeedMps) => {
    const points = recordFixes(readFixes(name));

    const speedsMps = points
      .slice(1)
      .map(
        (point, index) =>
          (1000 * measureStepM(points[index], point)) /
          (point.timeMs - points[index].timeMs),
      );

    expect(Math.max(...speedsMps)).toBeLessThanOrEqual(maxSpeedMps);
  });

  test.each(['out-and-back-run', 'loop-ride-opentracks'])(
    '%s keeps its distance within 3%%',
    name => {
      const expectedM = calculateStatistics(readFixes(name)).distanceM;

      expect(measureRecordedM(readFixes(name))).toBeGreaterThan(
        0.97 * expectedM,
      );
    },
  );
});
