const {expect, test} = require('./support/fixtures');
const {
  advanceClock,
  launchWithWeather,
  removeWeather,
} = require('./support/responses');

test('weather shows every report that the job fetched', async ({app, page}) => {
  const weather = await launchWithWeather(app);

  await app.getCard('Weather and sea').click();

  await expect(app.getHeading('Sea at Kata')).toBeVisible();
  await expect(app.getText(/^High tide \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText(`AQI ${weather.airQuality.aqi}`)).toBeVisible();
  await expect(app.getText('Dive report · Visibility 20 m')).toBeVisible();
  await expect(app.getHeading('The days ahead')).toBeVisible();
});

test('weather follows the chosen area', async ({app, page}) => {
  await launchWithWeather(app);
  await app.getCard('Weather and sea').click();

  await app.press('Kata, change area');
  await page.getByRole('radio', {name: 'Patong'}).click();

  await expect(app.getHeading('Sea at Patong')).toBeVisible();
});

test('old forecast says when it was fetched', async ({app}) => {
  await launchWithWeather(app);
  await app.getCard('Weather and sea').click();

  await advanceClock(app, 5);

  await expect(app.getText('This forecast is out of date')).toBeVisible();
  await expect(app.getText(/^Last updated .*\d\d:\d\d$/)).toBeVisible();
});

test('missing reports are marked unavailable', async ({app, page}) => {
  await removeWeather(page);
  await app.launchLoaded();

  await app.press(/^Weather and sea.*Sunset \d\d:\d\d$/);

  await expect(app.getText('Forecast unavailable')).toBeVisible();
  await expect(app.getText('Unavailable just now')).toHaveCount(4);
});

test('offline, the forecast stays while radar and cams need a signal', async ({
  app,
}) => {
  await launchWithWeather(app);
  await app.waitUntilPersisted('Sample data');
  await app.updateDevice({isAirplaneMode: true});
  await app.restart();

  await app.getCard('Weather and sea').click();

  await expect(app.getText(/^Feels like/)).toBeVisible();
  await expect(app.getText('Radar needs a signal')).toBeVisible();
  await expect(app.getText('Live cams need a signal')).toBeVisible();
});

test('radar plays its frames over the map', async ({app, page}) => {
  await page.emulateMedia({reducedMotion: 'no-preference'});
  const {radar} = await launchWithWeather(app);
  await app.getCard('Weather and sea').click();
  const thirdFramePrefix = radar.frames[2].tileUrl.split('{z}')[0];
  const tile = page.waitForResponse(response =>
    response.url().startsWith(thirdFramePrefix),
  );

  await app.getCard('Rain radar').click();

  expect((await tile).status()).toBe(200);
});

test('cam opens in the player', async ({app}) => {
  await app.launchLoaded();
  await app.openFromMore('Live cams');

  await app.getCard('Karon Beach Windy').click();

  await expect(app.getText(/^https:\/\/webcams\.windy\.com/)).toBeVisible();
});

test('cam that forbids embedding opens in the browser', async ({app}) => {
  await app.launchLoaded();
  await app.openFromMore('Live cams');

  await app.getCard('Patong Beach Opens in your browser').click();

  expect(await app.getLastHandoff()).toEqual({
    type: 'link',
    value: 'https://www.phuket101.net/phuket-webcams/',
  });
});

test('beach detail explains the season and the flags', async ({app}) => {
  await app.launchLoaded({time: '2027-07-01T10:00'});

  await app.openPlace('Kata Beach');

  await expect(app.getText('Rip current season, May to October')).toBeVisible();
  await expect(app.getText('Stay out of the water')).toBeVisible();
});
