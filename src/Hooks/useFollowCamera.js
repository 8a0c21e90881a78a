import {useEffect, useRef, useState} from 'react';

import {measureDistanceM} from '../Services/distance';
import {getBoundsAround} from '../Services/Map/bounds';

const SPAN_M = 600;
const MIN_MOVE_M = 10;

/** Keeps the map of `mapRef` centred on `position`, until `showBounds` and again after `follow`. */
export function useFollowCamera(position) {
  const mapRef = useRef(null);
  const centerRef = useRef(null);
  const [isFollowing, setIsFollowing] = useState(true);

  function centerMap(center) {
    centerRef.current = center;
    mapRef.current.fitBounds(getBoundsAround(center, SPAN_M));
  }

  useEffect(() => {
    const center = centerRef.current;
    if (
      isFollowing &&
      position &&
      (!center || measureDistanceM(center, position) >= MIN_MOVE_M)
    ) {
      centerMap(position);
    }
  }, [isFollowing, position]);

  return {
    mapRef,
    follow() {
      setIsFollowing(true);
      if (position) {
        centerMap(position);
      }
    },
    showBounds(bounds) {
      setIsFollowing(false);
      mapRef.current.fitBounds(bounds);
    },
  };
}
