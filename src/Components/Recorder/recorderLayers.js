import {measureBearingDeg} from '../../Services/Tracks/geometry';
import {splitSegments} from '../../Services/Tracks/points';
import {buildHeadingMarker, buildRingMarker} from '../Trails/routeMarkers';

/** Returns BaseMap's `lines` and `markers`. The live `track`, linked `trail` and `fix` are optional. */
export function buildRecorderLayers({track, trail, fix}) {
  const lastPoint = track?.totals.lastPoint;
  const points = lastPoint
    ? [...track.outline.filter(point => point !== lastPoint), lastPoint]
    : [];
  const headingDeg =
    points.length > 1 ? measureBearingDeg(points.at(-2), lastPoint) : null;

  return {
    lines: [
      trail && {id: 'trail', points: trail.points, width: 3},
      ...splitSegments(points).map((segment, index) => ({
        id: `segment-${index}`,
        points: segment,
        color: 'track',
      })),
    ].filter(Boolean),
    markers: [
      lastPoint && buildRingMarker('start', points[0]),
      fix && buildHeadingMarker(fix, headingDeg),
    ].filter(Boolean),
  };
}
