/** Alters the real server's responses, for states that its content does not have on every date. */
const {expect} = require('@playwright/test');

const MS_PER_HOUR = 3600000;
const NO_WEATHER = {
  forecast: null,
  sea: null,
  airQuality: null,
  radar: null,
  diveReport: null,
};

function overrideJson(page, urlPattern, buildChanges) {
  return page.route(urlPattern, async route => {
    // Without the request's If-None-Match, the server always sends a body.
    const response = await page.request.get(route.request().url());
    const body = await response.json();
    await route.fulfill({json: {...body, ...buildChanges(body)}});
  });
}

/** `buildChanges(catalog)` returns the keys to replace. */
function overrideCatalog(page, buildChanges) {
  return overrideJson(page, '**/catalog*', buildChanges);
}

function removeWeather(page) {
  return overrideJson(page, '**/api/v1/areas/*/weather', () => NO_WEATHER);
}

/** Makes the server unreachable for the catalog, then has the app try to refresh it. */
async function failCatalogRefresh(app) {
  await app.page.unroute('**/catalog*');
  await app.page.route('**/catalog*', route => route.abort());
  await app.updateDevice({isBackground: true});
  await app.updateDevice({isBackground: false});
}

/**
 * Launches at the real time, which the sample feeds follow, once the worker has fetched them all.
 * Returns the weather of Kata, where the phone is.
 */
async function launchWithWeather(app, deviceState) {
  const fetchWeather = async () =>
    (await app.page.request.get('/api/v1/areas/kata/weather')).json();
  await expect.poll(fetchWeather).toMatchObject({
    forecast: {isRegional: false},
    sea: {isRegional: false},
    airQuality: {credit: 'Sample data'},
    radar: {credit: 'Sample data'},
  });
  await app.launchLoaded({clockOffsetMs: 0, ...deviceState});
  await app.getButton(/Sample data$/).waitFor();
  return fetchWeather();
}

function advanceClock(app, hourCount) {
  return app.updateDevice({clockOffsetMs: hourCount * MS_PER_HOUR});
}

module.exports = {
  advanceClock,
  failCatalogRefresh,
  launchWithWeather,
  overrideCatalog,
  removeWeather,
};
