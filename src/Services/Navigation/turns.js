import {
  findIndexAt,
  interpolatePosition,
  measureBearingDeg,
  measureTurnDeg,
} from '../Tracks/geometry';

// Bearings are taken over this length, so that the jitter of a recorded line is no turn.
const ARM_LENGTH_M = 25;
const MIN_ANGLES_DEG = {bear: 40, turn: 60, sharp: 125, around: 165};

function classifyTurn(angleDeg) {
  const size = Math.abs(angleDeg);
  const side = angleDeg < 0 ? 'Left' : 'Right';
  if (size >= MIN_ANGLES_DEG.around) {
    return 'turnAround';
  }
  if (size >= MIN_ANGLES_DEG.sharp) {
    return `sharp${side}`;
  }
  return size >= MIN_ANGLES_DEG.turn ? `turn${side}` : `bear${side}`;
}

function measureAngleDeg(line, point) {
  const before = interpolatePosition(line, point.distanceM - ARM_LENGTH_M);
  const after = interpolatePosition(line, point.distanceM + ARM_LENGTH_M);
  return measureTurnDeg(
    measureBearingDeg(before, point),
    measureBearingDeg(point, after),
  );
}

/** Returns `{kind, distanceM, lat, lng}` of each turn of a measured `line`, and then of its end. */
export function findTurns(line) {
  const end = line.at(-1);
  const corners = [];
  for (const point of line) {
    const marginM = Math.min(point.distanceM, end.distanceM - point.distanceM);
    const angleDeg =
      marginM < ARM_LENGTH_M / 2 ? 0 : measureAngleDeg(line, point);
    if (Math.abs(angleDeg) < MIN_ANGLES_DEG.bear) {
      continue;
    }
    const previous = corners.at(-1);
    const isSameCorner =
      previous &&
      point.distanceM - previous.point.distanceM < ARM_LENGTH_M &&
      (previous.angleDeg * angleDeg > 0 ||
        Math.abs(previous.angleDeg) >= MIN_ANGLES_DEG.around);
    if (!isSameCorner) {
      corners.push({point, angleDeg});
    } else if (Math.abs(angleDeg) > Math.abs(previous.angleDeg)) {
      corners[corners.length - 1] = {point, angleDeg};
    }
  }
  const toTurn = (kind, {distanceM, lat, lng}) => ({kind, distanceM, lat, lng});
  return [
    ...corners.map(({point, angleDeg}) =>
      toTurn(classifyTurn(angleDeg), point),
    ),
    toTurn('finish', end),
  ];
}

/** Returns the next turn and the one after it, if there is one. */
export function getUpcomingTurns(turns, progressM) {
  const index = findIndexAt(turns, progressM);
  const isPassed =
    turns[index].distanceM <= progressM && index < turns.length - 1;
  const nextIndex = isPassed ? index + 1 : index;
  return turns.slice(nextIndex, nextIndex + 2);
}
