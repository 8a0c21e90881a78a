const {expect, test} = require('./support/fixtures');
const {downloadBasePack} = require('./support/packs');

const getMap = page => page.getByTestId('map').filter({visible: true});
const getClusters = app => app.getButton(/here, zoom in$/);

async function findOnMap(app, name) {
  await app.page.getByRole('searchbox').fill(name);
  await app.getCard(name).click();
}

async function listStoredTilePaths(page) {
  return getMap(page)
    .locator('canvas[data-path]')
    .evaluateAll(tiles => tiles.map(tile => tile.dataset.path));
}

async function panMap(page) {
  await page.mouse.move(60, 250);
  await page.mouse.down();
  await page.mouse.move(330, 560, {steps: 5});
  await page.mouse.up();
}

test('with the base pack, map and walking route work offline with no request', async ({
  app,
  page,
}) => {
  const hasGraph = (
    await page.request.head('/api/v1/regions/phuket/walking-graph')
  ).ok();
  await app.launchLoaded();
  await app.openFromMore('Offline maps');
  await downloadBasePack(app);
  await app.updateDevice({isAirplaneMode: true});
  await app.restart();
  const requestUrls = [];
  page.on(
    'request',
    request =>
      request.url().includes('/api/') && requestUrls.push(request.url()),
  );

  await app.openTab('Map');
  await findOnMap(app, 'Karon Beach');
  await expect
    .poll(() => listStoredTilePaths(page))
    .toContainEqual(expect.stringContaining('/tiles/14/'));
  const pathsBeforePan = await listStoredTilePaths(page);
  await app.press('Show where I am');
  await panMap(page);
  await expect
    .poll(async () =>
      (await listStoredTilePaths(page)).some(
        path => !pathsBeforePan.includes(path),
      ),
    )
    .toBe(true);
  await page
    .getByTestId('pin-card')
    .getByRole('button', {name: /Karon Beach/})
    .click();
  await app.press('Directions');
  await app.getCard('Walk there').click();

  await expect(app.getText('On foot')).toBeVisible();
  await expect(app.getText('Straight-line estimate')).toHaveCount(
    hasGraph ? 0 : 1,
  );
  expect(requestUrls).toEqual([]);
});

test('map offline without a pack says so', async ({app}) => {
  await app.launchLoaded();
  await app.updateDevice({isAirplaneMode: true});

  await app.openTab('Map');

  await expect(app.getText('No signal and no offline map')).toBeVisible();
});

test('online map shows the server’s tiles', async ({app, page}) => {
  await app.launchLoaded();
  const response = page.waitForResponse('**/api/v1/tiles/light/**');

  await app.openTab('Map');

  expect((await response).headers()['content-type']).toBe('image/png');
});

test('pressing a cluster zooms in', async ({app, page}) => {
  await app.launchLoaded();
  await app.openTab('Map');
  const request = page.waitForRequest(/tiles\/light\/1[1-7]\//);

  await getClusters(app).first().dispatchEvent('click');

  expect((await request).url()).toContain('.png');
});

test('with the places layer off, only saved places remain', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await app.signIn();
  await app.press('Save Kata Beach');
  await app.openTab('Map');
  await getClusters(app).first().waitFor();

  for (const layer of await page
    .getByRole('checkbox')
    .filter({hasNotText: 'Saved'})
    .all()) {
    await layer.click();
  }

  await expect(getMap(page).getByRole('button')).toHaveCount(1);
  await expect(getMap(page).getByRole('button')).toHaveAccessibleName(
    'Kata Beach',
  );
});

test('with location blocked, the overview links to the settings', async ({
  app,
  page,
}) => {
  await app.launchLoaded({permissions: {location: 'blocked'}});
  await app.openTab('Map');
  await getClusters(app).first().waitFor();

  await app.press('Settings');

  await expect
    .poll(() => app.getLastHandoff())
    .toMatchObject({type: 'settings'});
  await expect(page.getByTestId('user-location')).toHaveCount(0);
});

test('driving directions are handed to the map app', async ({app}) => {
  const {lat, lng} = (await app.fetchCatalog()).places.find(
    place => place.id === 'wat-chalong',
  );
  await app.launchLoaded();
  await app.openPlace('Wat Chalong');
  await app.press('Directions');

  await app.getCard('Open in your map app').click();

  expect((await app.getLastHandoff()).value).toContain(`${lat}%2C${lng}`);
});
