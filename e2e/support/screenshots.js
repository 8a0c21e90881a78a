const path = require('node:path');
const {expect, test} = require('@playwright/test');
const {findAccessibilityFaults} = require('./accessibility');
const {findLayoutFaults} = require('./layoutFaults');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../.local/screenshots');
const STABLE_INTERVALS_MS = [250];
const CAPTURE_TIMEOUT_MS = 60000;

const DEFAULT_VARIANT = {
  name: 'default',
  viewport: {width: 390, height: 844},
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
  hasAxeCheck: true,
};
/** The default comes last, so that the test continues in it. */
const VARIANTS = [
  {name: 'large-text', fontScale: 2, hasAxeCheck: false},
  {
    name: 'russian-320',
    viewport: {width: 320, height: 640},
    language: 'ru',
    hasAxeCheck: false,
  },
  {
    name: 'thai-dark-430',
    viewport: {width: 430, height: 932},
    colorScheme: 'dark',
    language: 'th',
  },
  {},
].map(variant => ({...DEFAULT_VARIANT, ...variant}));

function waitForPaint(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function applyVariant(app, {viewport, colorScheme, language, fontScale}) {
  // The app misses a change of scheme that shares a frame with a resize or a render.
  await waitForPaint(app.page);
  await app.page.emulateMedia({colorScheme});
  await waitForPaint(app.page);
  await app.page.setViewportSize(viewport);
  await app.updateDevice({fontScale});
  await app.setLanguage(language);
}

async function waitUntilStable(page) {
  let previousImage = null;
  async function isStable() {
    const image = await page.screenshot();
    const isUnchanged = previousImage?.equals(image);
    previousImage = image;
    return isUnchanged;
  }
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(isStable, {intervals: STABLE_INTERVALS_MS}).toBe(true);
}

/**
 * Saves the screen in each variant as `.local/screenshots/<variant>/<name>.png`, and fails the test
 * on an accessibility or layout fault. `height` shows a long page whole. `isMoving` is for a screen
 * that never stops changing.
 */
async function captureScreen(app, name, {height, isMoving = false} = {}) {
  const {page} = app;
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  const faults = [];
  for (const variant of VARIANTS) {
    const viewport = {...variant.viewport, ...(height && {height})};
    await applyVariant(app, {...variant, viewport});
    if (!isMoving) {
      await waitUntilStable(page);
    }
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
    });
    const variantFaults = [
      ...(await page.evaluate(findLayoutFaults)),
      ...(variant.hasAxeCheck ? await findAccessibilityFaults(page) : []),
    ];
    faults.push(...variantFaults.map(fault => `${variant.name}: ${fault}`));
  }
  expect.soft(faults, name).toEqual([]);
  await page.setViewportSize(DEFAULT_VARIANT.viewport);
}

module.exports = {captureScreen};
