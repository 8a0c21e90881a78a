const {expect, test} = require('./support/fixtures');

test('places open after a restart in airplane mode', async ({app}) => {
  await app.launchLoaded();
  await app.updateDevice({isAirplaneMode: true});

  await app.restart();

  await expect(app.getText('You’re offline')).toBeVisible();
  await app.openPlace('Kata Beach');
  await expect(app.getHeading('Good to know')).toBeVisible();
});

test('photo already seen shows after a restart in airplane mode', async ({
  app,
  page,
}) => {
  const place = (await app.fetchCatalog()).places.find(item => item.photos);
  test.skip(!place, 'Photos need open data');
  const cover = page
    .getByRole('button', {name: /^Open photo 1/})
    .getByTestId('photo');
  await app.launchLoaded();
  await app.openPlace(place.name);
  await cover.waitFor();
  await app.updateDevice({isAirplaneMode: true});

  await app.restart();
  await app.openPlace(place.name);

  await expect(cover).toBeVisible();
});

test('favourite saved in airplane mode survives a restart and reaches the server', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await app.signIn();
  await app.updateDevice({isAirplaneMode: true});
  await app.openPlace('Kata Beach');
  await app.press('Save Kata Beach');
  await app.waitUntilPersisted('kata-beach');
  await app.restart();
  await app.openFromMore('Favourites');
  await expect(app.getText('1 change not sent yet')).toBeVisible();
  const response = page.waitForResponse('**/favourites/place/kata-beach');

  await app.updateDevice({isAirplaneMode: false});

  expect((await response).status()).toBe(204);
});

test('refresh that takes over 15 s times out and keeps the cached guide', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await page.route('**/api/v1/regions/*/catalog*', () => {});

  await app.restart();

  await expect(app.getButton('Beaches')).toBeVisible();
  await expect(app.getText('We couldn’t update the guide')).toBeVisible({
    timeout: 25000,
  });
});

test('control panel shows the code beside the phone frame', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 1200, height: 900});
  await page.goto('/');
  const frame = page.frameLocator('iframe');
  await frame.getByRole('tab', {name: 'More'}).click();
  await frame.getByRole('button', {name: 'Sign in'}).click();
  await frame.getByLabel('Email', {exact: true}).fill(app.email);

  await frame.getByRole('button', {name: 'Email me a code'}).click();

  await expect(page.getByRole('complementary')).toContainText(
    await app.readSignInCode(),
  );
});
