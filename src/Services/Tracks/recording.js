export const MIN_RIDE_DISTANCE_M = 100;
export const MAX_RIDE_NAME_LENGTH = 80;

/**
 * A ride in progress. It is `interrupted` after the app was killed while it ran. `elapsedMs` is the
 * time recorded before `resumedAtMs`.
 * @typedef {object} Recording
 * @property {string} id
 * @property {'recording' | 'paused' | 'interrupted'} status
 * @property {string} activity
 * @property {?string} trailId
 * @property {number} startedAtMs
 * @property {number} resumedAtMs
 * @property {number} elapsedMs
 */

export function getElapsedMs({status, elapsedMs, resumedAtMs}, nowMs) {
  return status === 'recording'
    ? elapsedMs + Math.max(0, nowMs - resumedAtMs)
    : elapsedMs;
}

/** `details` are the `name`, `activity` and `trailId` that the member confirmed. */
export function buildRide(recording, statistics, details) {
  return {
    id: recording.id,
    startedAt: new Date(recording.startedAtMs).toISOString(),
    durationS: Math.round(recording.elapsedMs / 1000),
    ...statistics,
    ...details,
  };
}
