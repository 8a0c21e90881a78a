import {
  INITIAL_GUIDANCE,
  advanceGuidance,
} from '../../../src/Services/Navigation/guidance';
import {buildRoute} from '../../../src/Services/Navigation/route';
import {getUpcomingTurns} from '../../../src/Services/Navigation/turns';
import {
  buildFix,
  buildFixesAlong,
  buildPoint,
  buildPoints,
  describeWithRecordings,
  readRecording,
} from '../../support/tracks';

const buildSquareLoop = sideM =>
  buildRoute(
    buildPoints([0, 0], [0, sideM], [sideM, sideM], [sideM, 0], [0, 0]),
  );
const STRAIGHT_ROUTE = buildRoute(buildPoints([0, 0], [0, 2000]));
const OUT_AND_BACK_ROUTE = buildRoute(buildPoints([0, 0], [0, 1000], [0, 0]));

/** Returns the guidance after each fix, with its `remainingM`. */
function replayFixes(route, fixes) {
  let guidance = INITIAL_GUIDANCE;
  return fixes.map(fix => {
    guidance = advanceGuidance(route, guidance, fix);
    return {...guidance, remainingM: route.lengthM - guidance.progressM};
  });
}

const followCorners = (route, ...corners) =>
  replayFixes(route, buildFixesAlong(...corners));
const listStatuses = states =>
  states
    .map(state => state.status)
    .filter((status, index, all) => status !== all[index - 1]);
const listAdvancesM = states =>
  states
    .slice(1)
    .map((state, index) => state.progressM - states[index].progressM);

test('5 km loop has 5 km remaining 3 m from its end and 10 m from its start', () => {
  const route = buildRoute(
    buildPoints([0, 0], [0, 1250], [1250, 1250], [1250, 0], [13, 0]),
  );

  const [state] = replayFixes(route, [buildFix(buildPoint(10, 0))]);

  expect(state.remainingM).toBeCloseTo(4987, -1);
});

test('walking to the start along the end of a loop is no arrival', () => {
  const states = followCorners(
    buildSquareLoop(1250),
    [150, 0],
    [0, 0],
    [0, 100],
  );

  expect(states.at(-1).remainingM).toBeCloseTo(4900, -1);
});

test('leaving a 10 km loop at km 2 and rejoining at km 2.5 leaves 7.5 km', () => {
  const states = followCorners(
    buildSquareLoop(2500),
    [0, 0],
    [0, 2000],
    [-200, 2000],
    [-200, 2500],
    [0, 2500],
  );

  expect(listStatuses(states)).toEqual(['onRoute', 'offRoute', 'onRoute']);
  expect(states.at(-1).remainingM).toBeCloseTo(7500, -2);
});

test('walking parallel 200 m away warns and makes no progress', () => {
  const states = followCorners(STRAIGHT_ROUTE, [200, 0], [200, 1000]);

  expect(states.at(-1)).toMatchObject({status: 'offRoute', progressM: 0});
});

test('way back points at the route', () => {
  const {rejoinPoint} = followCorners(
    STRAIGHT_ROUTE,
    [0, 0],
    [0, 500],
    [140, 500],
  ).at(-1);

  expect(rejoinPoint.distanceM).toBeCloseTo(140, 0);
  expect(rejoinPoint.bearingDeg).toBeCloseTo(270, 0);
});

test.each([
  ['two accurate fixes at 70 m', [70, 70], 5, 'onRoute'],
  ['three accurate fixes at 70 m', [70, 70, 70], 5, 'offRoute'],
  ['inaccurate fixes at 70 m', [70, 70, 70, 70], 60, 'onRoute'],
  ['fixes at 45 m', [45, 45, 45, 45], 5, 'onRoute'],
  ['a return to 40 m', [70, 70, 70, 40], 5, 'offRoute'],
  ['a return to 25 m', [70, 70, 70, 25], 5, 'onRoute'],
])('status after %s', (_, offsetsM, accuracyM, expectedStatus) => {
  const fixes = [
    buildFix(buildPoint(0, 100)),
    ...offsetsM.map(offsetM => buildFix(buildPoint(offsetM, 100), {accuracyM})),
  ];

  expect(replayFixes(STRAIGHT_ROUTE, fixes).at(-1).status).toBe(expectedStatus);
});

test('route can be joined midway', () => {
  const [state] = followCorners(STRAIGHT_ROUTE, [5, 1200], [5, 1300]);

  expect(state.remainingM).toBeCloseTo(800, 0);
});

test('turning back early on an out-and-back route moves to its return leg', () => {
  const states = followCorners(OUT_AND_BACK_ROUTE, [0, 0], [0, 600], [0, 400]);

  expect(states.at(-1).remainingM).toBeCloseTo(400, -1);
});

test('walking backwards on a one-way route is the wrong way until turning round', () => {
  const states = followCorners(
    STRAIGHT_ROUTE,
    [0, 0],
    [0, 600],
    [0, 400],
    [0, 450],
  );

  expect(listStatuses(states)).toEqual(['onRoute', 'wrongWay', 'onRoute']);
});

test('turns are named by side and sharpness, and end with the finish', () => {
  const {turns} = buildRoute(
    buildPoints(
      [0, 0],
      [0, 200],
      [200, 200],
      [400, 400],
      [400, 200],
      [400, 300],
    ),
  );

  expect(turns.map(turn => turn.kind)).toEqual([
    'turnRight',
    'bearLeft',
    'sharpRight',
    'turnAround',
    'finish',
  ]);
});

test('upcoming turns are the next two after the progress', () => {
  const turns = getUpcomingTurns(buildSquareLoop(500).turns, 600);

  expect(turns.map(turn => Math.round(turn.distanceM))).toEqual([1000, 1500]);
});

describeWithRecordings('real recordings', () => {
  function replayRecording(name, routeName) {
    const route = buildRoute(readRecording(`recorded/${routeName}`));
    const fixes = readRecording(`recorded/${name}`).map(point =>
      buildFix(point),
    );
    return {route, states: replayFixes(route, fixes)};
  }

  test('second recording of a switchback trail has no warning and one arrival', () => {
    const {states} = replayRecording('repeated-trail-b', 'repeated-trail-a');

    expect(listStatuses(states)).toEqual(['onRoute', 'arrived']);
  });

  test('second recording of a switchback trail skips no leg', () => {
    const {states} = replayRecording('repeated-trail-b', 'repeated-trail-a');

    expect(Math.max(...listAdvancesM(states))).toBeLessThan(80);
  });

  describe.each(['out-and-back-run', 'loop-ride-opentracks'])(
    '%s along itself',
    name => {
      test('starts with the full length remaining', () => {
        const {route, states} = replayRecording(name, name);

        expect(states[0].remainingM).toBeCloseTo(route.lengthM, -1);
      });

      test('falls steadily to the arrival', () => {
        const {states} = replayRecording(name, name);

        expect(Math.min(...listAdvancesM(states))).toBeGreaterThan(-10);
        expect(Math.max(...listAdvancesM(states))).toBeLessThan(100);
        expect(listStatuses(states)).toEqual(['onRoute', 'arrived']);
      });
    },
  );
});
