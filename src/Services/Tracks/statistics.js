import {INITIAL_GAIN_METER, advanceGainMeter, readGainM} from './elevation';
import {measureStepM} from './points';

export const INITIAL_TOTALS = {
  lastPoint: null,
  distanceM: 0,
  earlierSegmentsGainM: 0,
  gainMeter: INITIAL_GAIN_METER,
};

/** Adds a TrackPoint in constant time. */
export function addToTotals(totals, point) {
  const {lastPoint} = totals;
  const distanceM = totals.distanceM + measureStepM(lastPoint, point);
  let {earlierSegmentsGainM, gainMeter} = totals;
  if (lastPoint && lastPoint.segmentIndex !== point.segmentIndex) {
    earlierSegmentsGainM += readGainM(gainMeter);
    gainMeter = INITIAL_GAIN_METER;
  }
  if (point.elevationM !== null) {
    const {elevationM} = point;
    gainMeter = advanceGainMeter(gainMeter, {distanceM, elevationM});
  }
  return {lastPoint: point, distanceM, earlierSegmentsGainM, gainMeter};
}

export function readStatistics({distanceM, earlierSegmentsGainM, gainMeter}) {
  return {
    distanceM: Math.round(distanceM),
    elevationGainM: Math.round(earlierSegmentsGainM + readGainM(gainMeter)),
  };
}

/** Returns `{distanceM, elevationGainM}` of a ride, a trail or an imported route. */
export function calculateStatistics(points) {
  return readStatistics(points.reduce(addToTotals, INITIAL_TOTALS));
}
