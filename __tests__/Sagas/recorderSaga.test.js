import {
  selectLiveStatistics,
  selectLiveTrack,
  selectLoadedRecording,
} from '../../src/Reducers/liveTrackSlice';
import {
  discardRecording,
  pauseRecording,
  resumeRecording,
  selectHasUnsavedRide,
} from '../../src/Reducers/recordingSlice';
import {expireSession, signOut} from '../../src/Reducers/sessionSlice';
import {selectToast} from '../../src/Reducers/toastSlice';
import {getTrackPath, readPoints} from '../../src/Services/Tracks/trackStorage';
import {launchStore, waitUntil, waitUntilPersisted} from '../support/phone';
import {RIDE_ID, launchRecording, walkNorth} from '../support/recording';

const TRACK_PATH = getTrackPath(RIDE_ID);

const waitForDistance = (app, expectedM) =>
  waitUntil(() =>
    expect(app.select(selectLiveStatistics).distanceM).toBe(expectedM),
  );

async function killAndRelaunch(phone, app) {
  await waitUntilPersisted(phone, RIDE_ID);
  app.stop();
  const relaunchedApp = await launchStore(phone);
  await waitUntil(() =>
    expect(relaunchedApp.select(selectLoadedRecording)).not.toBeNull(),
  );
  return relaunchedApp;
}

test('every point of a 2 km recording is recovered after a kill', async () => {
  const {phone, app} = await launchRecording();
  walkNorth(phone, 0, 2000);
  await waitForDistance(app, 2000);

  const relaunchedApp = await killAndRelaunch(phone, app);

  expect(relaunchedApp.select(selectLiveTrack).pointCount).toBe(201);
  expect(relaunchedApp.select(selectLoadedRecording).status).toBe(
    'interrupted',
  );
});

test('time while the app was dead is not recorded', async () => {
  const {phone, app} = await launchRecording();
  walkNorth(phone, 0, 200);
  await waitForDistance(app, 200);
  app.stop();
  phone.device.update({
    clockOffsetMs: phone.device.getState().clockOffsetMs + 3600000,
  });

  const relaunchedApp = await killAndRelaunch(phone, app);

  expect(relaunchedApp.select(selectLoadedRecording).elapsedMs).toBeCloseTo(
    100000,
    -4,
  );
});

test('line that a kill cut short loses no other point', async () => {
  const {phone, app} = await launchRecording();
  walkNorth(phone, 0, 100);
  await waitForDistance(app, 100);
  await phone.adapters.fileSystem.appendText(TRACK_PATH, '\n[7.82,98');

  walkNorth(phone, 100, 200);
  await waitForDistance(app, 200);

  expect(await readPoints(phone.adapters.fileSystem, TRACK_PATH)).toHaveLength(
    21,
  );
});

test('ten minutes with the screen locked give a continuous track', async () => {
  const {phone, app} = await launchRecording();

  phone.device.update({isBackground: true});
  walkNorth(phone, 0, 1200);

  await waitForDistance(app, 1200);
  expect(app.select(selectLiveTrack).totals.lastPoint.segmentIndex).toBe(0);
});

test('pause stops the foreground service', async () => {
  const {phone, app} = await launchRecording();

  app.dispatch(pauseRecording(phone.adapters.clock.getNowMs()));

  await waitUntil(() =>
    expect(phone.device.getState().isServiceRunning).toBe(false),
  );
});

test('no distance is added across a pause', async () => {
  const {phone, app} = await launchRecording();
  walkNorth(phone, 0, 100);
  await waitForDistance(app, 100);

  app.dispatch(pauseRecording(phone.adapters.clock.getNowMs()));
  walkNorth(phone, 100, 500);
  app.dispatch(resumeRecording(phone.adapters.clock.getNowMs()));
  await waitUntil(() =>
    expect(app.select(selectLiveTrack).pointCount).toBe(12),
  );
  walkNorth(phone, 500, 600);

  await waitForDistance(app, 200);
});

test('recording continues after the session expires', async () => {
  const {phone, app} = await launchRecording();

  app.dispatch(expireSession());
  walkNorth(phone, 0, 100);

  await waitForDistance(app, 100);
  expect(app.select(selectHasUnsavedRide)).toBe(true);
});

test('failed write is reported, and the next fix covers its distance', async () => {
  const {phone, app} = await launchRecording();
  jest
    .spyOn(phone.adapters.fileSystem, 'appendText')
    .mockRejectedValueOnce(new Error('ENOSPC'));

  walkNorth(phone, 0, 100);

  await waitForDistance(app, 100);
  expect(app.select(selectToast)).toEqual({textKey: 'errors.storage'});
});

test('losing the location permission interrupts the recording', async () => {
  const {phone, app} = await launchRecording();

  phone.device.update({permissions: {location: 'blocked'}, isBackground: true});

  await waitUntil(() =>
    expect(app.select(selectLoadedRecording).status).toBe('interrupted'),
  );
});

test.each([
  ['discarding', discardRecording(RIDE_ID)],
  ['signing out', signOut()],
])('%s deletes the file and stops the service', async (_, action) => {
  const {phone, app} = await launchRecording();

  app.dispatch(action);

  await waitUntil(async () =>
    expect(await phone.adapters.fileSystem.exists(TRACK_PATH)).toBe(false),
  );
  expect(phone.device.getState().isServiceRunning).toBe(false);
});
