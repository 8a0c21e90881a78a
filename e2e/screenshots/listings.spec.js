const {launchWithDatedEvents} = require('../support/datedEvents');
const {test} = require('../support/fixtures');
const {failCatalogRefresh, overrideCatalog} = require('../support/responses');
const {captureScreen} = require('../support/screenshots');

const TIME = '16:40';
const TOOL_TITLES = {
  events: 'Events',
  'day-passes': 'Day passes',
  buses: 'Buses',
};

test('events, day passes and buses', async ({app}) => {
  await app.launchLoaded({time: TIME});
  await app.openTab('More');
  for (const [name, title] of Object.entries(TOOL_TITLES)) {
    await app.press(title);
    await captureScreen(app, name);
    await app.press('Back');
  }
});

test('guides and videos', async ({app}) => {
  await app.launchLoaded();
  await app.openTab('Community');
  await app.openTab('Guides');
  await captureScreen(app, 'guides');
  await app.openTab('Videos');
  await captureScreen(app, 'videos');
});

test('empty lists', async ({app, page}) => {
  await overrideCatalog(page, () => ({events: [], guides: []}));
  await app.launchLoaded({time: TIME});
  await app.openFromMore('Events');
  await captureScreen(app, 'events-empty');
  await app.openTab('Community');
  await app.openTab('Guides');
  await captureScreen(app, 'guides-empty');
});

test('stale list', async ({app}) => {
  await app.launchLoaded({time: '08:00'});
  await app.setTime(TIME);
  await failCatalogRefresh(app);
  await app.openFromMore('Day passes');
  await captureScreen(app, 'day-passes-stale');
});

test('event details', async ({app}) => {
  await launchWithDatedEvents(app);
  await app.press('Nightlife');
  await captureScreen(app, 'nightlife-alcohol-ban');
  await app.press('Back');
  await app.press('All events: Coming up');
  await app.openTab('Weekend');
  await app.getCard('Makha Bucha').click();
  await captureScreen(app, 'event-calculated');
  await app.press('Back');
  await app.getCard('Sunday Walking Street').click();
  await captureScreen(app, 'event-detail', {height: 1250});
  await app.updateDevice({isAirplaneMode: true});
  await app.setTime('2027-02-22T10:00');
  await captureScreen(app, 'event-ended-offline');
});

test('event on the map', async ({app, page}) => {
  await launchWithDatedEvents(app);
  await app.openTab('Map');
  await page.getByRole('searchbox').fill('shelter club');
  await app.getCard('Shelter club nights Patong').click();
  await captureScreen(app, 'map-event');
});

test('day pass details', async ({app, page}) => {
  await app.launchLoaded({time: TIME});
  await app.openFromMore('Day passes');
  await app.getCard('Renew').click();
  await captureScreen(app, 'day-pass-detail', {height: 1500});
  await app.press('Back');
  await page.getByRole('checkbox', {name: 'Beach club'}).click();
  await app.getCard('Yona').click();
  await app.updateDevice({isAirplaneMode: true});
  await captureScreen(app, 'day-pass-expired-offline', {height: 1250});
});

test('bus line', async ({app}) => {
  await app.launchLoaded({time: TIME});
  await app.openFromMore('Buses');
  await app.getCard('To Rawai').click();
  await captureScreen(app, 'bus-line', {height: 1500});
  await app.updateDevice({isAirplaneMode: true});
  await app.press('Baan Khian');
  await captureScreen(app, 'bus-line-unpublished-stop-offline');
});

test('guide and video', async ({app}) => {
  await app.launchLoaded();
  await app.openTab('Community');
  await app.openTab('Guides');
  await app.getCard('Visas and arrival').click();
  await captureScreen(app, 'guide', {height: 1500});
  await app.press('Back');
  await app.openTab('Videos');
  await app.getCard('Thai Street Food').click();
  await captureScreen(app, 'video-player');
  await app.press('Close');
  await app.updateDevice({webViewStatus: 'failed'});
  await app.getCard('Thai Street Food').click();
  await captureScreen(app, 'video-player-failed');
});

test('emergency', async ({app}) => {
  await app.launch({isAirplaneMode: true});
  await app.press('Emergency');
  await captureScreen(app, 'emergency-offline', {height: 1500});
  await app.getCard('Please call an ambulance').click();
  await captureScreen(app, 'emergency-phrase');
});

test('emergency without location', async ({app}) => {
  await app.launchLoaded({permissions: {location: 'blocked'}});
  await app.press('Emergency');
  await captureScreen(app, 'emergency-location-blocked');
});
