const path = require('node:path');
const {expect} = require('@playwright/test');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../.local/screenshots');
const STABLE_INTERVALS_MS = [400];

/** Saves `.local/screenshots/<name>.png` once the screen has stopped changing. */
async function captureScreen(app, name) {
  const {page} = app;
  let previousImage = null;
  async function isStable() {
    const image = await page.screenshot({scale: 'css'});
    const isUnchanged = previousImage?.equals(image);
    previousImage = image;
    return isUnchanged;
  }
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(isStable, {intervals: STABLE_INTERVALS_MS}).toBe(true);
  await captureMovingScreen(app, name);
}

/** Saves the screen at once, for one that never stops changing, such as a skeleton. */
function captureMovingScreen({page}, name) {
  return page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.png`)});
}

/** Saves the screen on a phone `height` points tall, which shows a long page whole. */
async function captureFullLength(app, name, height) {
  const viewport = app.page.viewportSize();
  await app.page.setViewportSize({...viewport, height});
  await captureScreen(app, name);
  await app.page.setViewportSize(viewport);
}

module.exports = {captureFullLength, captureMovingScreen, captureScreen};
