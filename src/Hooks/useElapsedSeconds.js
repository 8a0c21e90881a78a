import {useEffect, useState} from 'react';

import {getElapsedMs} from '../Services/Tracks/recording';
import {useAdapters} from './useAdapters';

const TICK_INTERVAL_MS = 1000;

/** Returns the recorded time, and renders again each second while `recording` runs. */
export function useElapsedSeconds(recording) {
  const {clock} = useAdapters();
  const [, setTickCount] = useState(0);
  const isRunning = recording?.status === 'recording';

  useEffect(() => {
    const intervalId = isRunning
      ? setInterval(() => setTickCount(count => count + 1), TICK_INTERVAL_MS)
      : undefined;
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return recording ? getElapsedMs(recording, clock.getNowMs()) / 1000 : 0;
}
