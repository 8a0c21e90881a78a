const {expect} = require('@playwright/test');
const {captureScreen} = require('./screenshots');

/** Captures a screen with a map once its tiles have loaded. `options` are captureScreen's. */
async function captureMap(app, name, options) {
  const pendingTiles = app.page.locator(
    '.leaflet-tile:not(.leaflet-tile-loaded)',
  );
  await app.page.locator('.leaflet-tile').first().waitFor({state: 'attached'});
  await expect(pendingTiles).toHaveCount(0);
  await captureScreen(app, name, options);
}

module.exports = {captureMap};
