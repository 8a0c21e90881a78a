const {test} = require('../support/fixtures');
const {overrideCatalog} = require('../support/responses');
const {captureScreen} = require('../support/screenshots');
const {planTrip, saveForOffline} = require('../support/trips');

const TIME = '16:40';
const LONG_NAMES = {
  name: 'Wat Chaithararam Royal Monastery and Grand Pagoda of the Buddha Relic',
  nameTh: 'วัดไชยธารารามพระมหาธาตุเจดีย์พระจอมไทยบารมีประกาศ',
};
const UNREACHABLE_PHOTO = {
  url: '/api/v1/unreachable.webp',
  thumbnailUrl: '/api/v1/unreachable.webp',
  author: 'Alexandra Konstantinopoulou',
  licence: 'CC BY-SA 4.0',
  licenceUrl: 'https://example.com/licence',
  sourcePageUrl: 'https://example.com/photo',
};

test('explore', async ({app}) => {
  await app.launchLoaded({time: TIME, permissions: {location: 'undetermined'}});
  await captureScreen(app, 'explore');
  await captureScreen(app, 'explore-full-length', {height: 2600});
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
  await app.search('kata');
  await captureScreen(app, 'search-loading', {isMoving: true});
});

test('first launch offline', async ({app}) => {
  await app.launch({time: TIME, isAirplaneMode: true});
  await captureScreen(app, 'explore-first-launch-offline');
});

test('explore offline with a saved trip', async ({app}) => {
  await planTrip(app);
  await saveForOffline(app);
  await app.openTab('Explore');
  await app.updateDevice({isAirplaneMode: true});
  await app.getHeading('Ready on this phone').waitFor();
  await captureScreen(app, 'explore-offline', {height: 1300});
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

test('place with a long name', async ({app, page}) => {
  await overrideCatalog(page, ({places}) => ({
    places: places.map(place =>
      place.name === 'Wat Chalong' ? {...place, ...LONG_NAMES} : place,
    ),
  }));
  await app.launchLoaded({time: TIME});
  await app.search('Chaithararam');
  await captureScreen(app, 'long-name-row');
  await app.getCard(LONG_NAMES.name).click();
  await captureScreen(app, 'long-name-detail');
  await app.press('Show to driver');
  await captureScreen(app, 'long-name-driver-card');
});

test('link to a missing place', async ({app}) => {
  await app.launchLoaded();
  await app.updateDevice({incomingUrl: 'longtail://places/missing'});
  await app.getButton('Back').waitFor();
  await captureScreen(app, 'place-not-found');
});

test('photo that cannot be loaded', async ({app, page}) => {
  await overrideCatalog(page, ({places}) => ({
    places: places.map(place => ({...place, photos: [UNREACHABLE_PHOTO]})),
  }));
  await page.route(`**${UNREACHABLE_PHOTO.url}`, route => route.abort());
  await app.launchLoaded();
  await app.openPlace('Wat Chalong');
  await app.press(/^Open photo 1/);
  await captureScreen(app, 'photo-viewer-unavailable');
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
