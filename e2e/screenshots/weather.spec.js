const {test} = require('../support/fixtures');
const {
  advanceClock,
  launchWithWeather,
  removeWeather,
} = require('../support/responses');
const {captureScreen} = require('../support/screenshots');

test('weather and radar', async ({app}) => {
  await launchWithWeather(app);
  await app.getCard('Weather and sea').click();
  await captureScreen(app, 'weather-full-length', {height: 2200});
  await app.press('Kata, change area');
  await captureScreen(app, 'area-sheet');
  await app.press('Close');
  await app.getCard('Rain radar').click();
  await captureScreen(app, 'radar');
  await advanceClock(app, 5);
  await app.press('Back');
  await app.updateDevice({isAirplaneMode: true});
  await captureScreen(app, 'weather-offline');
  await app.getCard('Rain radar').click();
  await captureScreen(app, 'radar-offline');
});

test('weather while loading', async ({app, page}) => {
  await page.route('**/api/v1/areas/*/weather', () => {});
  await app.launchLoaded();
  await app.getCard('Weather and sea').click();
  await page.getByRole('progressbar').waitFor();
  await captureScreen(app, 'weather-loading', {isMoving: true});
});

test('no weather', async ({app, page}) => {
  await removeWeather(page);
  await app.launchLoaded();
  await app.getCard('Weather and sea').click();
  await captureScreen(app, 'weather-empty');
  await app.getCard('Rain radar').click();
  await captureScreen(app, 'radar-empty');
});

test('cams', async ({app}) => {
  await app.launchLoaded({webViewStatus: 'loading'});
  await app.openTab('More');
  await app.getCard('Live cams').click();
  await captureScreen(app, 'cams');
  await app.getCard('Kata surf').click();
  await app.getText('Loading').waitFor();
  await captureScreen(app, 'cam-player-loading', {isMoving: true});
  await app.updateDevice({isAirplaneMode: true});
  await captureScreen(app, 'cam-player-offline');
});

test('sea guidance on a beach', async ({app}) => {
  await app.launchLoaded({time: '2027-07-01T10:00'});
  await app.openPlace('Kata Beach');
  await captureScreen(app, 'beach-sea-guidance', {height: 1700});
});
