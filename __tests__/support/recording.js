import {selectLiveTrack} from '../../src/Reducers/liveTrackSlice';
import {startRecording} from '../../src/Reducers/recordingSlice';
import {launchSignedIn} from './member';
import {createPhone, waitUntil} from './phone';
import {buildPoint} from './tracks';

export const RIDE_ID = '5f0c6a3e-8a51-4a0b-9d53-0b6f6f1d2c11';

const STEP_M = 10;
const STEP_MS = 5000;

export function buildPosition(eastM, northM) {
  const {lat, lng} = buildPoint(eastM, northM);
  return {lat, lng, speedMps: 2};
}

/** Moves the phone one step, which takes 5 s on its clock. */
export function moveTo({device}, eastM, northM) {
  device.update({
    position: buildPosition(eastM, northM),
    clockOffsetMs: device.getState().clockOffsetMs + STEP_MS,
  });
}

export function walkNorth(phone, fromM, toM) {
  for (let northM = fromM + STEP_M; northM <= toM; northM += STEP_M) {
    moveTo(phone, 0, northM);
  }
}

/** Returns a member's `phone` and `app`, whose recording has its first point. */
export async function launchRecording() {
  const {phone, app} = await launchSignedIn(
    createPhone({position: buildPosition(0, 0)}),
  );
  const nowMs = phone.adapters.clock.getNowMs();
  app.dispatch(
    startRecording({id: RIDE_ID, activity: 'run', trailId: null, nowMs}),
  );
  await waitUntil(() => expect(app.select(selectLiveTrack).pointCount).toBe(1));
  return {phone, app};
}
