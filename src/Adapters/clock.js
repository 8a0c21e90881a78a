const TICK_INTERVAL_MS = 15000;

export const clock = {
  getNowMs: () => Date.now(),
  /** Calls `listener()` several times a minute. Returns the unsubscribe function. */
  subscribe(listener) {
    const intervalId = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  },
};
