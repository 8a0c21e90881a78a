import {getUpcomingTurns} from '../../Services/Navigation/turns';
import {findIndexAt, interpolatePosition} from '../../Services/Tracks/geometry';
import {
  buildFinishMarker,
  buildHeadingMarker,
  buildRingMarker,
} from '../Trails/routeMarkers';

const ROUTE_WIDTH = 6;

/** Returns BaseMap's `lines` and `markers`: the route behind and ahead, and the way back to it. */
export function buildGuidanceLayers(route, guidance, fix, finishLabel) {
  const {drawnLine} = route;
  const {status, progressM, headingDeg, rejoinPoint} = guidance;
  const splitIndex = findIndexAt(drawnLine, progressM) + 1;
  const splitPoint = interpolatePosition(route.line, progressM);
  const [nextTurn] = getUpcomingTurns(route.turns, progressM);

  return {
    lines: [
      {
        id: 'behind',
        points: [...drawnLine.slice(0, splitIndex), splitPoint],
        color: 'borderStrong',
        width: ROUTE_WIDTH,
      },
      {
        id: 'ahead',
        points: [splitPoint, ...drawnLine.slice(splitIndex)],
        width: ROUTE_WIDTH,
      },
      rejoinPoint &&
        fix && {
          id: 'rejoinPoint',
          points: [fix, rejoinPoint],
          color: 'danger',
          width: 4,
          isDashed: true,
        },
    ].filter(Boolean),
    markers: [
      buildFinishMarker(drawnLine.at(-1), finishLabel),
      status === 'onRoute' &&
        nextTurn.kind !== 'finish' &&
        buildRingMarker('turn', nextTurn),
      rejoinPoint && buildRingMarker('rejoin', rejoinPoint),
      fix && buildHeadingMarker(fix, headingDeg),
    ].filter(Boolean),
  };
}
