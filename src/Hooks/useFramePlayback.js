import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {selectIsForeground} from '../Reducers/deviceSlice';

// Long enough for the map to fetch a frame's tiles on the first pass.
const FRAME_DURATION_MS = 900;

/** Loops through `frameCount` frames from the last one. With reduced motion it starts paused. */
export function useFramePlayback(frameCount) {
  const isForeground = useSelector(selectIsForeground);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [position, setPosition] = useState(-1);

  useEffect(() => {
    if (isPlaying && isForeground) {
      const intervalId = setInterval(
        () => setPosition(previous => previous + 1),
        FRAME_DURATION_MS,
      );
      return () => clearInterval(intervalId);
    }
  }, [isPlaying, isForeground]);

  return {
    frameIndex: ((position % frameCount) + frameCount) % frameCount,
    isPlaying,
    togglePlaying: () => setIsPlaying(!isPlaying),
    stepBy(frameOffset) {
      setIsPlaying(false);
      setPosition(position + frameOffset);
    },
  };
}
