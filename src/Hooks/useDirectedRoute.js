import {useMemo, useState} from 'react';

import {estimateMinutes} from '../Services/Tracks/activities';
import {calculateStatistics} from '../Services/Tracks/statistics';

/** Returns a route's `points`, `statistics` and typical `minutes` in the chosen direction. */
export function useDirectedRoute(forwardPoints, activity) {
  const [isReversed, setIsReversed] = useState(false);
  const {points, statistics} = useMemo(() => {
    const directedPoints = isReversed
      ? [...forwardPoints].reverse()
      : forwardPoints;
    return {
      points: directedPoints,
      statistics: calculateStatistics(directedPoints),
    };
  }, [forwardPoints, isReversed]);

  return {
    points,
    statistics,
    minutes: estimateMinutes(activity, statistics),
    isReversed,
    setIsReversed,
  };
}
