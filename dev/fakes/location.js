const FIX_INTERVAL_MS = 1000;
const DEFAULT_FIX = {elevationM: null, accuracyM: 5, speedMps: null};

/**
 * Stand-ins for the location and foregroundService adapters. Like Android, the device reports no
 * position in the background unless the service runs.
 */
export function createLocationAdapters(device) {
  return {
    location: {
      subscribe(listener, mode) {
        let isSubscribed = true;
        function reportFix() {
          const {position, clockOffsetMs, isBackground, isServiceRunning} =
            device.getState();
          if (isSubscribed && (!isBackground || isServiceRunning)) {
            listener({
              ...DEFAULT_FIX,
              timeMs: Date.now() + clockOffsetMs,
              ...position,
            });
          }
        }
        Promise.resolve().then(reportFix);
        const intervalId =
          mode === 'browsing'
            ? undefined
            : setInterval(reportFix, FIX_INTERVAL_MS);
        const unsubscribe = device.watchKey('position', reportFix);
        return () => {
          isSubscribed = false;
          clearInterval(intervalId);
          unsubscribe();
        };
      },
    },
    foregroundService: {
      start: async () => device.update({isServiceRunning: true}),
      stop: async () => device.update({isServiceRunning: false}),
    },
  };
}
