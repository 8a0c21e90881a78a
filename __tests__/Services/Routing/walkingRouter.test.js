import {
  findWalkingRoute,
  loadWalkingGraph,
} from '../../../src/Services/Routing/walkingRouter';

/*
 * On the equator, where 100 units are about 111 m:
 *
 *   .-------.           A to B is a straight street, and also a crescent to the north.
 *   A-------B           B to C runs south. D to E is on an island.
 *           |
 *           C     D---E
 */
const GRAPH_FILE = {
  formatVersion: 1,
  unitsPerDegree: 100000,
  nodes: [0, 0, 400, 0, 0, -400, 2000, 0, 200, 0],
  edges: [
    [0, 1, 887, 0, 200, 400, 0],
    [0, 1, 445],
    [1, 1, 442],
    [3, 1, 223],
  ],
};

function buildPoint(eastUnits, northUnits) {
  return {lat: northUnits / 100000, lng: eastUnits / 100000};
}

function findRoute(origin, destination, graph = loadWalkingGraph(GRAPH_FILE)) {
  return findWalkingRoute(
    graph,
    buildPoint(...origin),
    buildPoint(...destination),
  );
}

function getLineUnits({line}) {
  return line.map(({lat, lng}) =>
    [lng, lat].map(degrees => Math.round(degrees * 100000) + 0).join(','),
  );
}

test('route takes the shorter of two ways between the same junctions', () => {
  const route = findRoute([0, 0], [400, -400]);

  expect(getLineUnits(route)).toEqual(['0,0', '400,0', '400,-400']);
});

test('route has the length of its line and the duration of an easy walk', () => {
  const route = findRoute([0, 0], [400, -400]);

  expect(route).toMatchObject({
    distanceM: 888,
    durationS: 710,
    isEstimate: false,
  });
});

test('points snap to the nearest position on an edge, not to a junction', () => {
  const route = findRoute([200, -20], [420, -200]);

  expect(getLineUnits(route)).toEqual([
    '200,-20',
    '200,0',
    '400,0',
    '400,-200',
    '420,-200',
  ]);
});

test('route against the direction of an edge follows its bends in order', () => {
  const route = findRoute([400, -100], [300, 200]);

  expect(getLineUnits(route)).toEqual([
    '400,-100',
    '400,0',
    '400,200',
    '300,200',
  ]);
});

test('two points on one edge are joined without a detour to a junction', () => {
  const route = findRoute([300, 0], [100, 0]);

  expect(getLineUnits(route)).toEqual(['300,0', '100,0']);
});

test('route to the starting point has no length', () => {
  expect(findRoute([200, 0], [200, 0]).distanceM).toBe(0);
});

test('an earlier search does not affect the next one', () => {
  const graph = loadWalkingGraph(GRAPH_FILE);
  findRoute([100, 0], [400, -300], graph);

  const route = findRoute([0, 0], [400, -400], graph);

  expect(route).toEqual(findRoute([0, 0], [400, -400]));
});

test('without a graph the route is a straight-line estimate', () => {
  const route = findRoute([0, 0], [400, -400], null);

  expect(getLineUnits(route)).toEqual(['0,0', '400,-400']);
  expect(route).toMatchObject({distanceM: 628, isEstimate: true});
});

test('route to an unconnected way is an estimate', () => {
  expect(findRoute([0, 0], [2500, -400]).isEstimate).toBe(true);
});

test('route from a point far from any way is an estimate', () => {
  expect(findRoute([-1000, 0], [400, 0]).isEstimate).toBe(true);
});

test('graph in a newer format is not loaded', () => {
  expect(loadWalkingGraph({...GRAPH_FILE, formatVersion: 2})).toBeNull();
});
