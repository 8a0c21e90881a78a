import {useEffect, useState} from 'react';
import {useAdapters} from './useAdapters';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds left until `endMs`, and 0 from then on. */
export function useCountdown(endMs) {
  const {clock} = useAdapters();
  const [secondsLeft, setSecondsLeft] = useState(0);

  useEffect(() => {
    const updateSecondsLeft = () =>
      setSecondsLeft(Math.max(0, Math.ceil((endMs - clock.getNowMs()) / 1000)));
    updateSecondsLeft();
    const intervalId = setInterval(updateSecondsLeft, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, endMs]);

  return secondsLeft;
}
