/** What the recorder keeps in memory. Its size is bounded; the file holds every point. */
import {createFixFilter} from './fixFilter';
import {downsample} from './geometry';
import {INITIAL_TOTALS, addToTotals} from './statistics';

const MAX_OUTLINE_POINT_COUNT = 1000;

export const EMPTY_LIVE_TRACK = {
  filter: createFixFilter(0),
  totals: INITIAL_TOTALS,
  pointCount: 0,
  // Every `outlineStride`-th point, for the map.
  outline: [],
  outlineStride: 1,
};

export function addToLiveTrack(track, point) {
  let {outline, outlineStride} = track;
  if (track.pointCount % outlineStride === 0) {
    outline = outline.concat(point);
  }
  if (outline.length >= MAX_OUTLINE_POINT_COUNT) {
    outline = downsample(outline, MAX_OUTLINE_POINT_COUNT / 2);
    outlineStride *= 2;
  }
  return {
    ...track,
    totals: addToTotals(track.totals, point),
    pointCount: track.pointCount + 1,
    outline,
    outlineStride,
  };
}

export function startNextSegment(track) {
  const {lastPoint} = track.totals;
  const segmentIndex = lastPoint ? lastPoint.segmentIndex + 1 : 0;
  return {...track, filter: createFixFilter(segmentIndex)};
}
