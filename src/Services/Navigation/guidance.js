/** Follows a position along a route, one fix at a time. */
import {isAccurateFix} from '../Tracks/fixFilter';
import {
  interpolatePosition,
  measureBearingDeg,
  measureGreatCircleM,
} from '../Tracks/geometry';
import {matchAnywhere, matchNearProgress} from './matching';

const OFF_ROUTE_M = 50;
const BACK_ON_ROUTE_M = 30;
const CONFIRMING_FIX_COUNT = 3;
const ARRIVAL_M = 20;
const HEADING_BASE_M = 8;
const WRONG_WAY_M = 60;
const LOOP_ENDING_M = 300;

export const INITIAL_GUIDANCE = {
  /** @type {'locating' | 'onRoute' | 'wrongWay' | 'offRoute' | 'arrived'} */
  status: 'locating',
  progressM: 0,
  furthestM: 0,
  offRouteFixCount: 0,
  position: null,
  headingDeg: null,
  // Where the heading was last measured from.
  headingOrigin: null,
  // While off the route: `{lat, lng, distanceM, bearingDeg}` of the point at which to rejoin it.
  rejoinPoint: null,
};

function updateHeading({headingDeg, headingOrigin}, position) {
  if (headingOrigin === null) {
    return {headingDeg, headingOrigin: position};
  }
  return measureGreatCircleM(headingOrigin, position) < HEADING_BASE_M
    ? {headingDeg, headingOrigin}
    : {
        headingDeg: measureBearingDeg(headingOrigin, position),
        headingOrigin: position,
      };
}

/** Until a loop is half done, its ending cannot be joined: someone there is approaching the start. */
function searchRoute(route, guidance, maxOffsetM) {
  const {lengthM} = route;
  const isEndingClosed = route.isLoop && guidance.progressM < lengthM / 2;
  const endingM = isEndingClosed ? Math.min(LOOP_ENDING_M, lengthM / 4) : 0;
  return matchAnywhere(route, {
    ...guidance,
    maxM: lengthM - endingM,
    maxOffsetM,
  });
}

function acceptMatch(route, guidance, {progressM, offsetM}, furthestM) {
  const hasArrived =
    route.lengthM - progressM <= ARRIVAL_M && offsetM <= BACK_ON_ROUTE_M;
  const status = furthestM - progressM > WRONG_WAY_M ? 'wrongWay' : 'onRoute';
  return {
    ...guidance,
    status: hasArrived ? 'arrived' : status,
    progressM: hasArrived ? route.lengthM : progressM,
    furthestM,
    offRouteFixCount: 0,
    rejoinPoint: null,
  };
}

function followRoute(route, guidance, match) {
  if (guidance.furthestM - match.progressM <= WRONG_WAY_M) {
    const furthestM = Math.max(guidance.furthestM, match.progressM);
    return acceptMatch(route, guidance, match, furthestM);
  }
  // Someone who turns back early on an out-and-back route is on its return leg.
  const returnLeg = searchRoute(route, guidance, BACK_ON_ROUTE_M);
  if (returnLeg && !returnLeg.isOpposed) {
    return acceptMatch(route, guidance, returnLeg, returnLeg.progressM);
  }
  return acceptMatch(route, guidance, match, guidance.furthestM);
}

function findRejoinPoint(route, guidance) {
  const {position} = guidance;
  const match = searchRoute(route, {...guidance, headingDeg: null}, Infinity);
  const target = interpolatePosition(route.line, match?.progressM ?? 0);
  return {
    ...target,
    distanceM: measureGreatCircleM(position, target),
    bearingDeg: measureBearingDeg(position, target),
  };
}

/** Returns the guidance after `fix`. An inaccurate fix changes nothing, and an arrival is final. */
export function advanceGuidance(route, previous, fix) {
  const {status} = previous;
  if (status === 'arrived' || !isAccurateFix(fix)) {
    return previous;
  }
  const position = {lat: fix.lat, lng: fix.lng};
  const guidance = {
    ...previous,
    ...updateHeading(previous, position),
    position,
  };

  const isFollowing = status === 'onRoute' || status === 'wrongWay';
  if (isFollowing) {
    const match = matchNearProgress(route, {
      ...guidance,
      movedM: measureGreatCircleM(previous.position, position),
      maxOffsetM: OFF_ROUTE_M,
    });
    if (match) {
      return followRoute(route, guidance, match);
    }
  }

  const offRouteFixCount = previous.offRouteFixCount + 1;
  const isConfirmed = offRouteFixCount >= CONFIRMING_FIX_COUNT;
  if (isConfirmed || !isFollowing) {
    const maxOffsetM = status === 'offRoute' ? BACK_ON_ROUTE_M : OFF_ROUTE_M;
    const match = searchRoute(route, guidance, maxOffsetM);
    if (match) {
      return acceptMatch(route, guidance, match, match.progressM);
    }
  }
  return isConfirmed
    ? {
        ...guidance,
        status: 'offRoute',
        offRouteFixCount,
        rejoinPoint: findRejoinPoint(route, guidance),
      }
    : {...guidance, offRouteFixCount};
}
