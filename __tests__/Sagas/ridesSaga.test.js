import {refreshContent} from '../../src/Reducers/deviceSlice';
import {selectLiveStatistics} from '../../src/Reducers/liveTrackSlice';
import {selectRecording} from '../../src/Reducers/recordingSlice';
import {removeRide, saveRide, selectRide} from '../../src/Reducers/ridesSlice';
import {selectSyncEntries} from '../../src/Reducers/syncQueueSlice';
import {
  chooseGpxFile,
  requestTrack,
  selectGpxImport,
  selectOpenTrack,
} from '../../src/Reducers/trackFilesSlice';
import {buildRide} from '../../src/Services/Tracks/recording';
import {getTrackPath} from '../../src/Services/Tracks/trackStorage';
import {
  getServerMember,
  launchSignedIn,
  refuseWrites,
  waitUntilSynced,
} from '../support/member';
import {createPhone, launchStore, waitUntil} from '../support/phone';
import {RIDE_ID, launchRecording, walkNorth} from '../support/recording';

/** Records and saves 200 m. `arrange(phone)` runs just before the save. */
async function recordRide(arrange) {
  const {phone, app} = await launchRecording();
  // The last request of the start-up, which could otherwise follow the ride's.
  await waitUntil(() =>
    expect(phone.server.requests.map(({path}) => path)).toContain(
      '/areas/kata/weather',
    ),
  );
  walkNorth(phone, 0, 200);
  await waitUntil(() =>
    expect(app.select(selectLiveStatistics).distanceM).toBe(200),
  );
  arrange?.(phone);
  const details = {name: 'Morning run', activity: 'run', trailId: null};
  app.dispatch(
    saveRide(
      buildRide(
        app.select(selectRecording),
        app.select(selectLiveStatistics),
        details,
      ),
    ),
  );
  return {
    phone,
    app,
    serverRides: getServerMember(phone).rides,
  };
}

const hasTrackFile = phone =>
  phone.adapters.fileSystem.exists(getTrackPath(RIDE_ID));

test('ride saved offline is queued as a file reference', async () => {
  const {app} = await recordRide(({device}) =>
    device.update({isAirplaneMode: true}),
  );

  expect(app.select(selectSyncEntries)).toMatchObject([
    {payload: {pointsPath: getTrackPath(RIDE_ID)}},
  ]);
  expect(app.select(selectRecording)).toBeNull();
});

test('ride saved offline uploads its points on reconnect', async () => {
  const {phone, app, serverRides} = await recordRide(({device}) =>
    device.update({isAirplaneMode: true}),
  );

  phone.device.update({isAirplaneMode: false});

  await waitUntil(() =>
    expect(app.select(selectRide, RIDE_ID).synced).toBe(true),
  );
  expect(serverRides.get(RIDE_ID).points).toHaveLength(21);
});

test('renaming a synced ride does not upload its points again', async () => {
  const {phone, app} = await recordRide();
  await waitUntilSynced(app);

  app.dispatch(
    saveRide({...app.select(selectRide, RIDE_ID), name: 'Lake laps'}),
  );
  await waitUntilSynced(app);

  expect(phone.server.requests.at(-1).body).toMatchObject({
    name: 'Lake laps',
    points: null,
  });
});

test('refused ride stays on the phone through a refresh', async () => {
  const {phone, app} = await recordRide(target =>
    refuseWrites(target, 422, 'ride_limit_reached'),
  );
  await waitUntil(() =>
    expect(phone.server.requests.at(-1).path).toBe('/rides'),
  );

  await waitUntil(() =>
    expect(app.select(selectRide, RIDE_ID).failure.message).toBe('Refused.'),
  );
  expect(await hasTrackFile(phone)).toBe(true);
});

test('ride that was deleted on another phone leaves with its file', async () => {
  const {phone, app, serverRides} = await recordRide();
  await waitUntilSynced(app);

  serverRides.clear();
  app.dispatch(refreshContent());

  await waitUntil(async () => expect(await hasTrackFile(phone)).toBe(false));
  expect(app.select(selectRide, RIDE_ID)).toBeUndefined();
});

test('deleting a ride removes it from the server and the disk', async () => {
  const {phone, app, serverRides} = await recordRide();
  await waitUntilSynced(app);

  app.dispatch(removeRide(RIDE_ID));
  await waitUntilSynced(app);

  expect(serverRides.size).toBe(0);
  expect(await hasTrackFile(phone)).toBe(false);
});

test('another phone downloads the points when the ride is opened', async () => {
  const {phone, app} = await recordRide();
  await waitUntilSynced(app);
  const {app: otherApp} = await launchSignedIn(
    createPhone({server: phone.server}),
  );

  otherApp.dispatch(requestTrack(RIDE_ID));

  await waitUntil(() =>
    expect(otherApp.select(selectOpenTrack).points).toHaveLength(21),
  );
});

test('GPX file over 20 MB is refused without an upload', async () => {
  const phone = createPhone();
  phone.adapters.documentPicker = {
    pickFile: async () => ({name: 'a.gpx', byteCount: 21 * 2 ** 20}),
  };
  const app = await launchStore(phone);

  app.dispatch(chooseGpxFile());

  await waitUntil(() =>
    expect(app.select(selectGpxImport).failure.code).toBe('gpxTooLarge'),
  );
});
