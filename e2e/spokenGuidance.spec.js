const {expect, test} = require('./support/fixtures');
const {expectLastUtterance, listUtterances} = require('./support/speech');
const {
  fetchTrailPositions,
  openTrail,
  walkThrough,
} = require('./support/trails');

/** Starts navigating from the trail's first position, and returns all of its positions. */
async function startNavigation(app) {
  await app.launchLoaded();
  const {trails} = await app.fetchCatalog();
  const {id} = trails.find(trail => trail.name === 'Big Buddha trail');
  const positions = await fetchTrailPositions(app, id);
  await app.updateDevice({position: positions[0]});
  await openTrail(app);
  await app.press('Navigate');
  await expectLastUtterance(app, 'en', expect.stringMatching(/^(Turn|Bear)/));
  return positions;
}

test('navigation speaks its turns and the arrival', async ({app}) => {
  const positions = await startNavigation(app);

  await walkThrough(app, positions);

  await expectLastUtterance(app, 'en', 'You’ve arrived');
});

test('muted navigation says nothing until it is unmuted', async ({app}) => {
  const positions = await startNavigation(app);
  await app.press('Mute spoken directions');
  await app.updateDevice({utterances: []});

  await walkThrough(app, positions);
  await app.getText('You’ve arrived').waitFor();

  expect(await listUtterances(app)).toEqual([]);
  await app.press('Unmute spoken directions');
  await expectLastUtterance(app, 'en', 'You’ve arrived');
});
