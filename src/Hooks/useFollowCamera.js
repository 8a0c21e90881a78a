import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectPosition} from '../Reducers/deviceSlice';
import {measureDistanceM} from '../Services/distance';
import {getBoundsAround} from '../Services/Map/bounds';
import {METRES_PER_DEGREE} from '../Services/Tracks/geometry';

const SPAN_M = 600;
const MIN_MOVE_M = 10;
// The position sits below the map's centre, clear of the banner or buttons above.
const CENTER_OFFSET_M = 80;

function getFollowBounds({lat, lng}) {
  return getBoundsAround(
    {lat: lat + CENTER_OFFSET_M / METRES_PER_DEGREE, lng},
    SPAN_M,
  );
}

/**
 * Keeps the map that takes `mapProps` on `fix`, until a pan or `showBounds`, and again after `follow`.
 * The map opens on the last known position, or else on `fallbackBounds`.
 */
export function useFollowCamera(fix, fallbackBounds) {
  const position = useSelector(selectPosition);
  const mapRef = useRef(null);
  const centerRef = useRef(null);
  const [isFollowing, setIsFollowing] = useState(true);

  function centerMap() {
    centerRef.current = fix;
    mapRef.current.fitBounds(getFollowBounds(fix));
  }

  const handleFix = useEffectEvent(() => {
    const center = centerRef.current;
    if (
      isFollowing &&
      (!center || measureDistanceM(center, fix) >= MIN_MOVE_M)
    ) {
      centerMap();
    }
  });

  useEffect(() => {
    if (fix) {
      handleFix();
    }
  }, [fix]);

  return {
    mapProps: {
      ref: mapRef,
      initialBounds: position ? getFollowBounds(position) : fallbackBounds,
      onPan: () => setIsFollowing(false),
    },
    isFollowing,
    follow() {
      setIsFollowing(true);
      if (fix) {
        centerMap();
      }
    },
    showBounds(bounds) {
      setIsFollowing(false);
      mapRef.current.fitBounds(bounds);
    },
  };
}
