const {expect, test} = require('./support/fixtures');
const {fetchOwnRecords} = require('./support/members');
const {
  fetchTrailPositions,
  importGpx,
  listPositionsNorthOf,
  openTrail,
  startRecording,
  walkThrough,
} = require('./support/trails');

const START = {lat: 7.8206, lng: 98.3003, elevationM: 12};

test('recording survives a restart, syncs, and imports again from its own GPX export', async ({
  app,
  page,
}) => {
  await app.launchLoaded({position: START});
  await startRecording(app);
  await walkThrough(app, listPositionsNorthOf(START, 300));
  await app.getText('0.30 km').waitFor();
  await app.waitUntilPersisted('resumedAtMs');
  await app.restart();

  await app.press('Resume or save');
  await app.press('Finish');
  await page.getByLabel('Name').fill('Kata & back');
  await app.press('Save ride');
  await expect
    .poll(() => fetchOwnRecords(app, 'rides'))
    .toMatchObject([{name: 'Kata & back', distanceM: 300}]);

  await app.press('Export as GPX');
  const [fileName, ...lines] = (await app.getLastHandoff()).value.split('\n');
  await app.press('Back');
  await app.openFromMore('My rides');
  await app.openTab('Imported routes');
  await importGpx(app, fileName, lines.join('\n'));
  await expect(app.getCard('Kata & back')).toContainText('300 m');
});

test('member adds, edits and deletes a tip', async ({app, page}) => {
  const fetchBodies = async () =>
    (await fetchOwnRecords(app, 'trail-tips')).map(tip => tip.body);
  await app.launchLoaded();
  await openTrail(app, 'Black Rock ridge walk');

  await app.press(/^Add a tip/);
  await app.completeSignIn();
  await page.getByLabel('Your tip').fill('Carry water.');
  await app.press('Share tip');
  await app.press('Edit tip');
  await page.getByLabel('Your tip').fill('Carry two litres.');
  await app.press('Save');
  await expect.poll(fetchBodies).toEqual(['Carry two litres.']);

  await app.press('Edit tip');
  await app.press('Delete tip');
  await app.press('Delete');
  await expect.poll(fetchBodies).toEqual([]);
});

test('dragging on the profile moves a marker east along the trail', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await openTrail(app);
  const chart = await page.getByRole('slider').boundingBox();
  const getMarkerX = async () =>
    (await page.getByTestId('marker-cursor').boundingBox()).x;

  await page.mouse.move(chart.x + 20, chart.y + 40);
  await page.mouse.down();
  const startX = await getMarkerX();
  await page.mouse.move(chart.x + 150, chart.y + 40, {steps: 3});

  await expect.poll(getMarkerX).toBeGreaterThan(startX + 30);
});

test('control panel replays a trail', async ({app, page}) => {
  await page.setViewportSize({width: 1200, height: 1000});
  await page.goto('/');
  const getPosition = () =>
    page.evaluate(() => window.device.getState().position);

  await page
    .getByRole('combobox', {name: /^Trail/})
    .selectOption('karon-beach-run');
  const trailhead = await getPosition();
  await app.press('Play the replay');

  await expect
    .poll(async () => (await getPosition()).lat)
    .toBeGreaterThan(trailhead.lat + 0.0002);
});

test('ride recorded while navigating sets a best time, and can be renamed and deleted', async ({
  app,
  page,
}) => {
  const positions = await fetchTrailPositions(app, 'nai-harn-lake-loop');
  await app.launchLoaded({position: positions[0]});
  await app.search('nai harn lake');
  await app.getCard('Nai Harn Lake loop').click();
  await app.press('Navigate');
  await app.press('Record');
  await app.completeSignIn();
  await app.getButton('Recording').waitFor();

  await walkThrough(app, [
    ...positions.filter((_, index) => index % 6 === 0),
    positions[0],
  ]);
  await app.press('Recording');
  await app.getText(/^2\.\d\d km$/).waitFor();
  await app.press('Close');
  await app.press('Finish recording');
  await app.press('Finish');
  await app.press('Save ride');
  await expect(app.getText('Best time')).toBeVisible();

  await app.press('Edit ride');
  await page.getByLabel('Name').fill('Lake lap');
  await app.press('Save ride');
  await expect
    .poll(() => fetchOwnRecords(app, 'rides'))
    .toMatchObject([{name: 'Lake lap', trailId: 'nai-harn-lake-loop'}]);

  await app.press('Edit ride');
  await app.press('Delete ride');
  await app.press('Delete');
  await expect(app.getHeading('Nai Harn Lake loop')).toBeVisible();
  await expect.poll(() => fetchOwnRecords(app, 'rides')).toEqual([]);
});

test('trail found on the map can be saved to the favourites', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await app.openTab('Map');
  await page.getByRole('searchbox').fill('bang wad reservoir loop');
  await app
    .getButton(/Bang Wad Reservoir loop/)
    .first()
    .click();
  await page
    .getByTestId('pin-card')
    .getByText('Bang Wad Reservoir loop')
    .click();

  await app.press(/^Save Bang Wad/);
  await app.completeSignIn();
  await app.press('Back');
  await app.openFromMore('Favourites');

  await expect(app.getCard('Bang Wad Reservoir loop')).toContainText(
    'Moderate',
  );
});
