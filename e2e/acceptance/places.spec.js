const {expect, test} = require('../support/fixtures');

test('acceptance 1: a guest saves a place by signing in', async ({app}) => {
  await app.launchLoaded();
  await app.openFromMore('Favourites');
  await expect(app.getHeading('No favourites yet')).toBeVisible();
  await app.openTab('Explore');
  await app.openPlace('Kata Beach');

  await app.press('Save Kata Beach');
  await expect(app.getHeading('Sign in to save Kata Beach')).toBeVisible();
  const saved = app.page.waitForResponse('**/favourites/place/kata-beach');
  await app.completeSignIn();

  await expect(
    app.getButton('Remove Kata Beach from favourites'),
  ).toBeVisible();
  expect((await saved).status()).toBe(204);
  await app.press('Back');
  await app.openTab('More');
  await expect(app.getCard('Kata Beach')).toBeVisible();
});

test('acceptance 2: area Kata and category cafe list only the cafes in Kata', async ({
  app,
  page,
}) => {
  const {places} = await app.fetchCatalog();
  const expectedNames = places
    .filter(place => place.areaId === 'kata' && place.category === 'cafe')
    .map(place => place.name);
  await app.launchLoaded();
  await app.signIn();

  await app.press('Filters');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox', {name: 'Kata', exact: true}).click();
  await sheet.getByRole('checkbox', {name: 'Cafes'}).click();
  await app.press(`Show ${expectedNames.length} places`);
  await page.setViewportSize({
    width: 390,
    height: 400 + 180 * expectedNames.length,
  });

  const saveButtons = app.getButton(/^Save /);
  await expect(saveButtons).toHaveCount(expectedNames.length);
  const labels = await saveButtons.evaluateAll(buttons =>
    buttons.map(button => button.ariaLabel),
  );
  expect(labels.sort()).toEqual(
    expectedNames.map(name => `Save ${name}`).sort(),
  );
  expect(expectedNames.length).toBeGreaterThanOrEqual(4);
});

test('acceptance 3: hours of 09:00 to 17:00 show Closed at 18:00 in Bangkok', async ({
  app,
}) => {
  const {places} = await app.fetchCatalog();
  const place = places.find(({hours}) =>
    hours?.weekly.every(intervals => String(intervals) === '540,1020'),
  );
  await app.launchLoaded({time: '12:00'});
  await app.openPlace(place.name);
  await expect(app.getText('Open now')).toBeVisible();

  await app.setTime('18:00');

  await expect(app.getText('Closed')).toBeVisible();
  await expect(app.getText('Opens 09:00 tomorrow')).toBeVisible();
});
