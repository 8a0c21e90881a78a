import CheapRuler from 'cheap-ruler';
import createGraph from 'ngraph.graph';

const FORMAT_VERSION = 1;
// An edge is [start node, end node minus start node, length, ...steps to its inner points].
const FIRST_STEP_INDEX = 3;
// Stored lengths and coordinates are rounded.
const ROUNDING_MARGIN_M = 3;

/**
 * Returns the searchable form of the server's graph, or null for a format that this version of
 * the app cannot read. Points are [lng, lat]. A link's data is a span: `{edge, startM, endM}`,
 * the part of an edge between two distances along it.
 */
export function loadWalkingGraph(file) {
  if (file?.formatVersion !== FORMAT_VERSION) {
    return null;
  }
  const {nodes, edges, unitsPerDegree} = file;
  const nodePoints = [];
  let lngUnits = 0;
  let latUnits = 0;
  for (let index = 0; index < nodes.length; index += 2) {
    lngUnits += nodes[index];
    latUnits += nodes[index + 1];
    nodePoints.push([lngUnits / unitsPerDegree, latUnits / unitsPerDegree]);
  }

  const network = createGraph({multigraph: true});
  nodePoints.forEach((point, node) => network.addNode(node, point));
  for (const edge of edges) {
    const span = {edge, startM: 0, endM: getLengthM(edge)};
    network.addLink(getStartNode(edge), getEndNode(edge), span);
  }
  const ruler = new CheapRuler(latUnits / unitsPerDegree, 'meters');
  return {network, nodePoints, edges, unitsPerDegree, ruler};
}

export function getStartNode(edge) {
  return edge[0];
}

export function getEndNode(edge) {
  return edge[0] + edge[1];
}

export function getLengthM(edge) {
  return edge[2];
}

function decodeEdgeLine({nodePoints, unitsPerDegree}, edge) {
  const line = [nodePoints[getStartNode(edge)]];
  for (let index = FIRST_STEP_INDEX; index < edge.length; index += 2) {
    const [lng, lat] = line[line.length - 1];
    line.push([
      lng + edge[index] / unitsPerDegree,
      lat + edge[index + 1] / unitsPerDegree,
    ]);
  }
  line.push(nodePoints[getEndNode(edge)]);
  return line;
}

/** Returns the points of a span, from its `startM` to its `endM`. */
export function getSpanLine(graph, {edge, startM, endM}) {
  const line = decodeEdgeLine(graph, edge);
  const nearM = Math.min(startM, endM);
  const farM = Math.max(startM, endM);
  // The stored length is rounded, so slicing up to it could stop short of the junction.
  const stopM = farM === getLengthM(edge) ? Infinity : farM;
  const points = graph.ruler.lineSliceAlong(nearM, stopM, line);
  return startM <= endM ? points : points.reverse();
}

/** Returns the nearest position on any edge within `maxDistanceM` of `point`, or null. */
export function snapToGraph(graph, point, maxDistanceM) {
  const {ruler, nodePoints} = graph;
  const metresPerLng = ruler.distance(point, [point[0] + 1, point[1]]);
  const metresPerLat = ruler.distance(point, [point[0], point[1] + 1]);
  let limitM = maxDistanceM;
  const nodeDistancesM = new Float64Array(nodePoints.length);
  for (let node = 0; node < nodePoints.length; node += 1) {
    const eastM = (nodePoints[node][0] - point[0]) * metresPerLng;
    const northM = (nodePoints[node][1] - point[1]) * metresPerLat;
    nodeDistancesM[node] = Math.sqrt(eastM * eastM + northM * northM);
    limitM = Math.min(limitM, nodeDistancesM[node] + ROUNDING_MARGIN_M);
  }

  let nearest = null;
  for (const edge of graph.edges) {
    // By the triangle inequality no point of the edge is nearer, which spares decoding most.
    const endDistancesM =
      nodeDistancesM[getStartNode(edge)] + nodeDistancesM[getEndNode(edge)];
    if ((endDistancesM - getLengthM(edge)) / 2 > limitM + ROUNDING_MARGIN_M) {
      continue;
    }
    const line = decodeEdgeLine(graph, edge);
    const projection = ruler.pointOnLine(line, point);
    const distanceM = ruler.distance(point, projection.point);
    if (distanceM < limitM) {
      limitM = distanceM;
      const lead = [...line.slice(0, projection.index + 1), projection.point];
      const offsetM = Math.min(ruler.lineDistance(lead), getLengthM(edge));
      nearest = {edge, offsetM, point: projection.point};
    }
  }
  return nearest;
}
