const {expect, test} = require('./support/fixtures');

const OLD_TOWN = {lat: 7.8847, lng: 98.3888};

test('hero follows the time of day', async ({app}) => {
  await app.launchLoaded({time: '08:00'});
  await expect(app.getHeading('Good morning, Phuket')).toBeVisible();

  await app.setTime('17:30');

  await expect(app.getHeading('Golden hour is on its way')).toBeVisible();
});

test('region picker lists provinces that are coming soon', async ({app}) => {
  await app.launchLoaded();

  await app.press('Phuket, change region');

  await expect(app.getText('Coming soon')).toHaveCount(3);
});

test('area tile lists the places of that area', async ({app}) => {
  const {places} = await app.fetchCatalog();
  const expectedCount = places.filter(place => place.areaId === 'kata').length;
  await app.launchLoaded();

  await app.getCard('Kata Surf').click();

  await expect(app.getText(`${expectedCount} places`)).toBeVisible();
});

test('open now reveals the places with unknown hours on request', async ({
  app,
  page,
}) => {
  await app.launchLoaded({time: '04:00'});
  await app.press('Museums');
  await page.getByRole('checkbox', {name: 'Open now'}).click();

  await app.press(/^\d+ more with unknown hours or price$/);

  await expect(app.getText('Hours unknown').first()).toBeVisible();
});

test('nearest first starts with the place at the phone’s position', async ({
  app,
}) => {
  const {places} = await app.fetchCatalog();
  const {name, lat, lng} = places.findLast(
    place => place.category === 'beach' && place.isCurated && !place.isBoatOnly,
  );
  await app.launchLoaded({position: {lat, lng}});
  await app.press('Beaches');

  await app.press('Recommended');

  await expect(app.getCard(name)).toBeInViewport();
  await expect(app.getCard(name)).toContainText('· 0 m');
});

test('nearest first with location blocked links to the settings', async ({
  app,
}) => {
  await app.launchLoaded({
    position: OLD_TOWN,
    permissions: {location: 'blocked'},
  });
  await app.press('Beaches');
  await app.press('Recommended');

  await app.press('Settings');

  await expect
    .poll(() => app.getLastHandoff())
    .toMatchObject({type: 'settings'});
});

test('opened search is offered again as a recent one', async ({app}) => {
  await app.launchLoaded();
  await app.search('kata noi');
  await app.getCard('Kata Noi').click();
  await app.press('Back');

  await app.press('Clear search');

  await expect(app.getButton('kata noi')).toBeVisible();
});

test('share hands over the name and a map link', async ({app}) => {
  await app.launchLoaded();
  await app.openPlace('Kata Beach');

  await app.press('Share');

  expect((await app.getLastHandoff()).value).toMatch(
    /^Kata Beach · หาดกะตะ\nhttps:/,
  );
});

test('driver card shows the Thai name', async ({app}) => {
  await app.launchLoaded();
  await app.openPlace('Kata Beach');

  await app.press('Show to driver');

  await expect(app.getText('กรุณาไปส่งที่')).toBeVisible();
  await expect(app.getText('หาดกะตะ')).toHaveCSS('font-size', '48px');
});
