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

/** Captures the five lists as `<list>-<stateName>`. */
async function captureLists(app, stateName) {
  await app.openTab('More');
  for (const [name, title] of Object.entries(TOOL_TITLES)) {
    await app.press(title);
    await captureScreen(app, `${name}-${stateName}`);
    await app.press('Back');
  }
  await app.openTab('Community');
  await app.openTab('Guides');
  await captureScreen(app, `guides-${stateName}`);
  await app.openTab('Videos');
  await captureScreen(app, `videos-${stateName}`);
}

test('loaded lists', async ({app}) => {
  await app.launchLoaded({time: TIME});
  await captureLists(app, 'loaded');
});

test('empty lists', async ({app, page}) => {
  await overrideCatalog(page, () => ({
    events: [],
    dayPasses: [],
    busLines: [],
    guides: [],
    videos: [],
  }));
  await app.launchLoaded({time: TIME});
  await captureLists(app, 'empty');
});

test('stale lists', async ({app}) => {
  await app.launchLoaded({time: '08:00'});
  await app.setTime(TIME);
  await failCatalogRefresh(app);
  await captureLists(app, 'stale');
});

test('offline lists', async ({app}) => {
  await app.launchLoaded({time: TIME});
  await app.updateDevice({isAirplaneMode: true});
  await captureLists(app, 'offline');
});

test('event details', async ({app, page}) => {
  await launchWithDatedEvents(app);
  await app.press('Nightlife');
  await captureScreen(app, 'nightlife-alcohol-ban');
  await app.press('Back');
  await app.press('All events: Coming up');
  await app.openTab('Weekend');
  await captureScreen(app, 'events-weekend');
  await app.getCard('Makha Bucha').click();
  await captureScreen(app, 'event-calculated');
  await app.press('Back');
  await app.getCard('Sunday Walking Street').click();
  await captureScreen(app, 'event-detail', {height: 1250});
  await app.updateDevice({isAirplaneMode: true});
  await captureScreen(app, 'event-detail-offline');
  await app.setTime('2027-02-22T10:00');
  await captureScreen(app, 'event-ended');
  await app.setTime('2027-02-19T17:00');
  await app.updateDevice({isAirplaneMode: false});
  await app.press('Back');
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
  await app.updateDevice({isAirplaneMode: true, webViewStatus: 'failed'});
  await captureScreen(app, 'video-player-offline');
  await app.updateDevice({isAirplaneMode: false});
  await captureScreen(app, 'video-player-failed');
});

test('emergency', async ({app}) => {
  await app.launch({isAirplaneMode: true});
  await app.press('Emergency');
  await captureScreen(app, 'emergency-offline', {height: 1500});
  await app.getCard('Please call an ambulance').click();
  await captureScreen(app, 'emergency-phrase');
});

test('dark theme in Thai', async ({app, page}) => {
  await page.emulateMedia({colorScheme: 'dark'});
  await app.launchLoaded({
    time: TIME,
    language: 'th',
    permissions: {location: 'blocked'},
  });
  await app.press('ฉุกเฉิน');
  await captureScreen(app, 'emergency-no-location-dark-thai');
  await app.press('ย้อนกลับ');
  await app.press(/^อีเวนต์ทั้งหมด/);
  await captureScreen(app, 'events-dark-thai');
  await app.openTab('ชุมชน');
  await app.getCard('เดินทางจากสนามบิน').click();
  await captureScreen(app, 'guide-dark-thai');
});
