const {test} = require('../support/fixtures');
const {
  advanceClock,
  launchWithWeather,
  overrideCatalog,
  removeWeather,
} = require('../support/responses');
const {captureScreen} = require('../support/screenshots');

test('weather and radar', async ({app}) => {
  await launchWithWeather(app);
  await captureScreen(app, 'explore-with-weather', {height: 2500});
  await app.getCard('Weather and sea').click();
  await captureScreen(app, 'weather');
  await captureScreen(app, 'weather-full-length', {height: 2200});
  await app.getCard('Rain radar').click();
  await app.press('Pause');
  await captureScreen(app, 'radar');
  await advanceClock(app, 5);
  await captureScreen(app, 'radar-stale');
  await app.press('Back');
  await captureScreen(app, 'weather-stale');
  await app.updateDevice({isAirplaneMode: true});
  await captureScreen(app, 'weather-offline', {height: 2200});
  await app.getCard('Rain radar').click();
  await captureScreen(app, 'radar-offline');
});

test('no weather and no cams', async ({app, page}) => {
  await removeWeather(page);
  await overrideCatalog(page, () => ({cams: []}));
  await app.launchLoaded();
  await app.getCard('Weather and sea').click();
  await captureScreen(app, 'weather-empty');
  await app.getCard('Rain radar').click();
  await captureScreen(app, 'radar-empty');
  await app.press('Back');
  await app.press('Back');
  await app.openFromMore('Live cams');
  await captureScreen(app, 'cams-empty');
});

test('cams', async ({app}) => {
  await app.launchLoaded({webViewStatus: 'loading'});
  await app.openTab('More');
  await captureScreen(app, 'more-tools');
  await app.getCard('Live cams').click();
  await captureScreen(app, 'cams');
  await app.getCard('Kata surf').click();
  await app.getText('Loading').waitFor();
  await captureScreen(app, 'cam-player-loading', {isMoving: true});
  await app.updateDevice({isAirplaneMode: true});
  await captureScreen(app, 'cam-player-offline');
  await app.press('Close');
  await captureScreen(app, 'cams-offline');
});

test('sea guidance on a beach', async ({app}) => {
  await app.launchLoaded({time: '2027-07-01T10:00'});
  await app.openPlace('Kata Beach');
  await captureScreen(app, 'beach-sea-guidance', {height: 1700});
});

test('weather in the dark theme', async ({app, page}) => {
  await page.emulateMedia({colorScheme: 'dark'});
  await launchWithWeather(app);
  await app.getCard('Weather and sea').click();
  await captureScreen(app, 'weather-dark');
});

test('weather in Thai on a small phone', async ({app, page}) => {
  await page.setViewportSize({width: 320, height: 844});
  await launchWithWeather(app, {language: 'th'});
  await captureScreen(app, 'explore-with-weather-thai-small');
  await app.getCard('อากาศและทะเล').click();
  await captureScreen(app, 'weather-thai-small');
});
