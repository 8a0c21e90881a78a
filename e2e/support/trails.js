const {expect, test} = require('@playwright/test');
const {PACK_BUILD_TIMEOUT_MS} = require('./packs');

const METRES_PER_DEGREE = 111195;
const STEP_M = 12;
const WALKING_SPEED_MPS = 1.2;
const BIG_BUDDHA_TRAIL = 'Big Buddha trail';

/** Returns a position about every 12 m along the catalog's trail `trailId`. */
async function fetchTrailPositions(app, trailId) {
  const {geometry} = (await app.fetchCatalog()).trails.find(
    trail => trail.id === trailId,
  );
  return geometry.slice(1).flatMap((end, index) => {
    const start = geometry[index];
    const lengthM =
      Math.hypot(end[0] - start[0], end[1] - start[1]) * METRES_PER_DEGREE;
    const stepCount = Math.ceil(lengthM / STEP_M);
    return Array.from({length: stepCount}, (_, step) => {
      const [lat, lng, elevationM] = start.map(
        (value, axis) => value + ((end[axis] - value) * step) / stepCount,
      );
      return {lat, lng, elevationM};
    });
  });
}

/** Returns positions every 10 m due north of `start`, for `distanceM`. */
function listPositionsNorthOf(start, distanceM) {
  return Array.from({length: distanceM / 10}, (_, index) => ({
    ...start,
    lat: start.lat + ((index + 1) * 10) / METRES_PER_DEGREE,
  }));
}

/** Moves the phone through `positions` at once, and advances its clock as if on foot. */
function walkThrough(app, positions) {
  return app.page.evaluate(
    ([steps, speedMps, stepMs]) => {
      for (const position of steps) {
        window.device.update({
          position: {...position, speedMps},
          clockOffsetMs: window.device.getState().clockOffsetMs + stepMs,
        });
      }
    },
    [positions, WALKING_SPEED_MPS, (1000 * STEP_M) / WALKING_SPEED_MPS],
  );
}

async function openTrail(app, name = BIG_BUDDHA_TRAIL) {
  await app.press('Trails');
  await app.getCard(name).click();
  await app.getHeading(name).waitFor();
}

/** Downloads the pack of the open trail. */
async function downloadTrailPack(app) {
  test.setTimeout(test.info().timeout + PACK_BUILD_TIMEOUT_MS);
  await app
    .getButton(/^Download for offline/)
    .click({timeout: PACK_BUILD_TIMEOUT_MS});
  await expect(app.getButton('Ready offline')).toBeVisible({timeout: 60000});
}

/** Opens the recorder as a guest, and starts it through the sign-in sheet. */
async function startRecording(app) {
  await app.openFromMore('Record');
  await app.press('Start');
  await app.completeSignIn();
  await app.getButton('Pause').waitFor();
}

async function importGpx(app, name, text) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Import a GPX file');
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(text),
  });
}

module.exports = {
  downloadTrailPack,
  fetchTrailPositions,
  importGpx,
  listPositionsNorthOf,
  openTrail,
  startRecording,
  walkThrough,
};
