const {test} = require('../support/fixtures');
const {captureScreen} = require('../support/screenshots');

const TIME = '16:40';

test('explore', async ({app}) => {
  await app.launchLoaded({time: TIME});
  await captureScreen(app, 'explore');
  await captureScreen(app, 'explore-full-length', {height: 2400});
  await app.press('Phuket, change region');
  await captureScreen(app, 'region-picker');
  await app.press('Close');
  await app.press('All areas: Find your area');
  await captureScreen(app, 'areas');
  await app.press('Back');
  await app.press('See all: Good right now');
  await captureScreen(app, 'suggestions');
});

test('explore while loading', async ({app, page}) => {
  await page.route('**/api/v1/regions/*/catalog*', () => {});
  await app.launch({time: TIME});
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(app, 'explore-loading', {isMoving: true});
});

test('explore offline', async ({app}) => {
  await app.launch({time: TIME, isAirplaneMode: true});
  await captureScreen(app, 'explore-first-launch-offline');
  await app.updateDevice({isAirplaneMode: false});
  await app.getButton('Beaches').waitFor();
  await app.updateDevice({isAirplaneMode: true});
  await captureScreen(app, 'explore-offline');
});

test('search', async ({app, page}) => {
  await app.launchLoaded({time: TIME});
  await app.search('naiharn');
  await page.keyboard.press('Enter');
  await captureScreen(app, 'search-results');
  await page.getByRole('searchbox').fill('qqqq');
  await captureScreen(app, 'search-empty');
  await app.press('Clear search');
  await captureScreen(app, 'search-start');
});

test('place list', async ({app, page}) => {
  const toggleChip = name =>
    page.getByRole('dialog').getByRole('checkbox', {name, exact: true}).click();
  await app.launchLoaded({time: TIME, permissions: {location: 'blocked'}});
  await app.press('Food');
  await app.press('Filters · 1');
  await toggleChip('Old Town');
  await toggleChip('฿฿');
  await captureScreen(app, 'filter-sheet');
  await app.press(/^Show \d/);
  await captureScreen(app, 'place-list');
  await app.press('Recommended');
  await captureScreen(app, 'place-list-location-blocked');
  await app.press('Back');
  await app.press('Beaches');
  await app.press('Filters · 1');
  await toggleChip('Vegan');
  await app.press(/^Show \d/);
  await captureScreen(app, 'place-list-empty');
});

test('place detail', async ({app}) => {
  await app.launchLoaded({time: '09:41'});
  await app.openPlace('Wat Chalong');
  await captureScreen(app, 'place-detail');
  await app.press(/^(Open daily|Today:)/);
  await captureScreen(app, 'place-detail-full-length', {height: 1800});
  await app.press('Show to driver');
  await captureScreen(app, 'driver-card');
});

test('photo viewer', async ({app}) => {
  const place = (await app.fetchCatalog()).places.find(
    item => item.photos?.length > 1,
  );
  test.skip(!place, 'Photos need open data');
  await app.launchLoaded();
  await app.openPlace(place.name);
  await app.press(/^Open photo 1/);
  await captureScreen(app, 'photo-viewer');
});

test('dark theme', async ({app, page}) => {
  await page.emulateMedia({colorScheme: 'dark'});
  await app.launchLoaded({time: '19:10'});
  await captureScreen(app, 'explore-dark');
  await app.search('temple');
  await captureScreen(app, 'search-dark');
  await app.press('Back');
  await app.openPlace('Wat Chalong');
  await captureScreen(app, 'place-detail-dark');
});

test('Thai on a small phone', async ({app, page}) => {
  await page.setViewportSize({width: 320, height: 640});
  await app.launchLoaded({time: TIME, language: 'th'});
  await captureScreen(app, 'explore-thai-small');
  await app.press('ร้านอาหาร');
  await captureScreen(app, 'place-list-thai-small');
  await app.press('ย้อนกลับ');
  await app.openPlace('หาดกะตะ');
  await captureScreen(app, 'place-detail-thai-small');
});
