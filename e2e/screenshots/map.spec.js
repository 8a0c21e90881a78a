const {test} = require('../support/fixtures');
const {captureMap} = require('../support/maps');
const {downloadBasePack} = require('../support/packs');
const {captureScreen} = require('../support/screenshots');

async function openWalkingRoute(app, name) {
  await app.openPlace(name);
  await app.press('Directions');
  await app.getCard('Walk there').click();
}

test('map', async ({app, page}) => {
  await app.launchLoaded({time: '16:40'});
  await app.openTab('Map');
  await page.getByRole('searchbox').fill('thai hua');
  await captureMap(app, 'map-search');
  await page.keyboard.press('Enter');
  await captureMap(app, 'map-selected');
});

test('map without location or signal', async ({app}) => {
  await app.launchLoaded({permissions: {location: 'blocked'}});
  await app.openTab('Map');
  await captureMap(app, 'map-location-blocked');
  await app.updateDevice({isAirplaneMode: true});
  await captureScreen(app, 'map-offline-no-pack');
});

test('directions', async ({app}) => {
  await app.launchLoaded();
  await app.openPlace('Karon Temple');
  await app.press(/^Open the map of/);
  await captureMap(app, 'map-location');
  await app.press('Directions');
  await captureScreen(app, 'map-directions');
  await app.getCard('Walk there').click();
  await app.getText('On foot').waitFor();
  await captureMap(app, 'map-walking-route');
  await app.press('Navigate');
  await captureMap(app, 'map-walking-navigation');
});

test('walking route without location', async ({app}) => {
  await app.launchLoaded({permissions: {location: 'undetermined'}});
  await openWalkingRoute(app, 'Karon Temple');
  await captureMap(app, 'map-walking-route-no-location');
});

test('offline maps', async ({app, page}) => {
  await app.launchLoaded({time: '18:10'});
  await app.openFromMore('Offline maps');
  await downloadBasePack(app);
  const downloadButtons = app.getButton(/^Download:/);
  await app.restart();
  await app.openFromMore('Offline maps');
  await page.route('**/*.zip', route => route.fulfill({status: 503}), {
    times: 1,
  });
  await downloadButtons.first().click();
  await app.getText('Download failed').waitFor();
  await page.route('**/*.zip', () => {});
  await downloadButtons.first().click();
  await captureScreen(app, 'map-packs');

  await app.updateDevice({isAirplaneMode: true});
  await app.restart();
  await openWalkingRoute(app, 'Karon Temple');
  await captureMap(app, 'map-walking-route-offline');
});

test('map and offline maps before the first load', async ({app, page}) => {
  await page.route('**/regions/phuket/{catalog,packs}*', route =>
    route.abort(),
  );
  await app.launch();
  await app.openTab('Map');
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'map-load-failed');
  await app.openFromMore('Offline maps');
  await app.getHeading('We couldn’t list the maps').waitFor();
  await captureScreen(app, 'map-packs-failed');
});
