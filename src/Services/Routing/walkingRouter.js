import {aStar} from 'ngraph.path';
import {measureDistanceM} from '../distance';
import {
  getEndNode,
  getLengthM,
  getSpanLine,
  getStartNode,
  snapToGraph,
} from './walkingGraph';

export {loadWalkingGraph} from './walkingGraph';

// 4.5 km/h, an easy pace in the heat.
const WALKING_SPEED_MPS = 1.25;
const MAX_SNAP_DISTANCE_M = 500;
// Ways are longer than the straight line that an estimate shows.
const ESTIMATE_DETOUR_FACTOR = 1.3;
const MIN_POINT_SPACING_M = 0.5;
const ORIGIN_NODE = -1;
const DESTINATION_NODE = -2;

function estimateRoute(origin, destination) {
  const distanceM = measureDistanceM(origin, destination);
  return {
    line: [origin, destination].map(({lat, lng}) => ({lat, lng})),
    distanceM: Math.round(distanceM),
    durationS: Math.round(
      (distanceM * ESTIMATE_DETOUR_FACTOR) / WALKING_SPEED_MPS,
    ),
    isEstimate: true,
  };
}

function measureLinkM({data: span}) {
  return Math.abs(span.endM - span.startM);
}

function addSnappedNode(network, node, {edge, offsetM, point}) {
  network.addNode(node, point);
  network.addLink(node, getStartNode(edge), {edge, startM: offsetM, endM: 0});
  network.addLink(node, getEndNode(edge), {
    edge,
    startM: offsetM,
    endM: getLengthM(edge),
  });
}

/** Returns the span of the shortest link between two neighbours, directed towards `toNode`. */
function findSpan(network, fromNode, toNode) {
  let shortest = null;
  network.forEachLinkedNode(fromNode, (neighbour, link) => {
    const isShorter = !shortest || measureLinkM(link) < measureLinkM(shortest);
    if (neighbour.id === toNode && isShorter) {
      shortest = link;
    }
  });
  const {edge, startM, endM} = shortest.data;
  return shortest.fromId === fromNode
    ? shortest.data
    : {edge, startM: endM, endM: startM};
}

/** Returns the spans from `start` to `end`: none when they are not connected. */
function findSpans({network, ruler}, start, end) {
  try {
    addSnappedNode(network, ORIGIN_NODE, start);
    addSnappedNode(network, DESTINATION_NODE, end);
    if (start.edge === end.edge) {
      const span = {edge: start.edge, startM: start.offsetM, endM: end.offsetM};
      network.addLink(ORIGIN_NODE, DESTINATION_NODE, span);
    }
    const pathFinder = aStar(network, {
      distance: (from, to, link) => measureLinkM(link),
      heuristic: (from, to) => ruler.distance(from.data, to.data),
    });
    // The library lists a path from its end to its start.
    const nodes = [...pathFinder.find(ORIGIN_NODE, DESTINATION_NODE)].reverse();
    return nodes
      .slice(1)
      .map((node, index) => findSpan(network, nodes[index].id, node.id));
  } finally {
    network.removeNode(ORIGIN_NODE);
    network.removeNode(DESTINATION_NODE);
  }
}

/**
 * Returns the shortest walk as `{line, distanceM, durationS, isEstimate}`. It is a straight-line
 * estimate without a graph, without a connection, or for a point far from any way.
 */
export function findWalkingRoute(graph, origin, destination) {
  const originPoint = [origin.lng, origin.lat];
  const destinationPoint = [destination.lng, destination.lat];
  const start = graph && snapToGraph(graph, originPoint, MAX_SNAP_DISTANCE_M);
  const end =
    start && snapToGraph(graph, destinationPoint, MAX_SNAP_DISTANCE_M);
  const spans = end ? findSpans(graph, start, end) : [];
  if (spans.length === 0) {
    return estimateRoute(origin, destination);
  }

  const {ruler} = graph;
  const points = [originPoint];
  for (const point of spans.flatMap(span => getSpanLine(graph, span))) {
    const isDistinct = [points[points.length - 1], destinationPoint].every(
      other => ruler.distance(other, point) >= MIN_POINT_SPACING_M,
    );
    if (isDistinct) {
      points.push(point);
    }
  }
  points.push(destinationPoint);
  const distanceM = ruler.lineDistance(points);
  return {
    line: points.map(([lng, lat]) => ({lat, lng})),
    distanceM: Math.round(distanceM),
    durationS: Math.round(distanceM / WALKING_SPEED_MPS),
    isEstimate: false,
  };
}
