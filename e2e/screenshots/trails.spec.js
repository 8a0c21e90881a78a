const {test} = require('../support/fixtures');
const {captureMap} = require('../support/maps');
const {captureScreen} = require('../support/screenshots');
const {
  downloadTrailPack,
  fetchTrailPositions,
  importGpx,
  listPositionsNorthOf,
  openTrail,
  startRecording,
  walkThrough,
} = require('../support/trails');

const LONG_RIDE_NAME =
  'Sunrise climb from Karon to the Big Buddha with the Wednesday running club';

async function launchAtTrailhead(app, deviceState) {
  const positions = await fetchTrailPositions(app, 'big-buddha-trail');
  await app.launchLoaded({
    time: '07:10',
    position: positions[0],
    ...deviceState,
  });
  return positions;
}

test('trail list and detail', async ({app, page}) => {
  await launchAtTrailhead(app);
  await app.press('Trails');
  await captureScreen(app, 'trails-list');
  await app.press('Filters');
  await captureScreen(app, 'trails-filters');
  await app.press(/^Show \d+ trails$/);
  await app.getCard('Big Buddha trail').click();
  await captureMap(app, 'trails-detail');
  await app.press(/^Add a tip/);
  await app.completeSignIn();
  await page
    .getByLabel('Your tip')
    .fill(
      'Start before 08:00 and carry water. The steep section is slippery after rain.',
    );
  await captureScreen(app, 'trails-tip');
  await app.press('Share tip');
  await captureScreen(app, 'trails-detail-full', {height: 1850});
  await app.updateDevice({
    permissions: {location: 'blocked'},
    isBackground: true,
  });
  await app.updateDevice({isBackground: false});
  await captureScreen(app, 'trails-detail-location-blocked');
});

test('navigation', async ({app}) => {
  const positions = await launchAtTrailhead(app);
  await openTrail(app);
  await app.press('Navigate');
  await walkThrough(app, positions.slice(0, 115));
  await captureMap(app, 'navigation');
  await walkThrough(app, listPositionsNorthOf(positions[114], 140));
  await captureMap(app, 'navigation-off-route');
  await app.setTime('18:45');
  await app.updateDevice({isAirplaneMode: true});
  await walkThrough(app, positions.slice(115, 140));
  await captureScreen(app, 'navigation-no-map-after-sunset');
  await app.updateDevice({isAirplaneMode: false});
  await walkThrough(app, positions.slice(140));
  await captureMap(app, 'navigation-arrived');
});

test('navigation with a downloaded map', async ({app}) => {
  const positions = await launchAtTrailhead(app);
  await openTrail(app);
  await downloadTrailPack(app);
  await app.updateDevice({isAirplaneMode: true});
  await app.press('Navigate');
  await walkThrough(app, positions.slice(0, 20));
  await captureMap(app, 'navigation-offline');
});

test('navigation without location', async ({app}) => {
  await app.launchLoaded({permissions: {location: 'undetermined'}});
  await openTrail(app);
  await app.press('Navigate');
  await captureMap(app, 'navigation-no-location');
});

test('recorder and rides', async ({app, page}) => {
  const positions = await launchAtTrailhead(app);
  await startRecording(app);
  await app.press('Finish');
  await captureScreen(app, 'recorder-too-short');
  await app.press('Keep it');
  await app.press(/^Activity: /);
  await captureScreen(app, 'recorder-activity');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await app.press('Link trail');
  await captureScreen(app, 'recorder-link-trail');
  await page.getByRole('radio', {name: /Big Buddha trail/}).click();
  await app.press('Resume');
  await walkThrough(app, positions);
  await app.getText(/^(1\.9|2\.0)\d km$/).waitFor();
  await captureMap(app, 'recorder', {isMoving: true});
  await app.restart();

  await app.press('Resume or save');
  await captureMap(app, 'recorder-recovered');
  await app.press('Finish');
  await page.getByLabel('Name', {exact: true}).fill(LONG_RIDE_NAME);
  await captureScreen(app, 'ride-save');
  await app.press('Save ride');
  await captureMap(app, 'ride-detail');
  await app.press('Edit ride');
  await captureScreen(app, 'ride-edit');
  await app.press('Back');
  await app.press('Back');
  await app.openFromMore('My rides');
  await captureScreen(app, 'ride-list');
});

test('recorder without location, and imported routes', async ({app}) => {
  const positions = await fetchTrailPositions(app, 'black-rock-trail');
  const points = positions.map(
    ({lat, lng, elevationM}) =>
      `<rtept lat="${lat}" lon="${lng}"><ele>${elevationM}</ele></rtept>`,
  );
  await app.launchLoaded({permissions: {location: 'blocked'}});
  await app.signIn();
  await app.openFromMore('Record');
  await captureMap(app, 'recorder-location-blocked');
  await app.press('Close');
  await app.getCard('My rides').click();
  await captureScreen(app, 'ride-list-empty');
  await app.openTab('Imported routes');
  await importGpx(app, 'notes.txt', 'Not a route');
  await app.getText('We couldn’t import that file').waitFor();
  await captureScreen(app, 'ride-import-failed');
  await importGpx(
    app,
    'ridge.gpx',
    `<gpx version="1.1"><rte><name>Sunday ridge</name>${points.join('')}</rte></gpx>`,
  );
  await app.getCard('Sunday ridge').waitFor();
  await captureScreen(app, 'ride-imported-list');
  await app.getCard('Sunday ridge').click();
  await captureMap(app, 'ride-imported-route');
});
