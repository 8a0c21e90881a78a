const {launchWithDatedEvents} = require('./support/datedEvents');
const {expect, test} = require('./support/fixtures');

test('filters narrow the events by period, category and area', async ({
  app,
  page,
}) => {
  const cards = app.getButton(/^Save /);
  await launchWithDatedEvents(app);
  await app.press('All events: Coming up');

  await app.openTab('Weekend');
  await expect(cards).toHaveCount(3);
  await app.openTab('Today');
  await expect(cards).toHaveCount(2);
  await page.getByRole('checkbox', {name: 'Market'}).click();
  await expect(cards).toHaveCount(1);
  await app.press('Area');
  await page.getByRole('radio', {name: 'Patong'}).click();
  await expect(app.getButton('Clear filters')).toBeVisible();
});

test('event detail has a venue map, directions and sharing', async ({app}) => {
  await launchWithDatedEvents(app);
  await app.press('All events: Coming up');
  await app.getCard('Sunday Walking Street Sun').click();
  await expect(app.getButton('Open the map of Thalang Road')).toBeVisible();

  await app.press('Share');
  expect((await app.getLastHandoff()).value).toContain('21 Feb · 16:00–22:00');

  await app.press('Directions');
  await app.getCard('Open in your map app').click();
  expect((await app.getLastHandoff()).value).toContain('destination=7.88');
});

test('calculated date says so', async ({app}) => {
  await launchWithDatedEvents(app);
  await app.search('songkran');

  await app.getCard('Songkran').click();

  await expect(app.getText(/^Worked out from the calendar/)).toBeVisible();
});

test('alcohol ban shows on the nightlife list and its places', async ({
  app,
}) => {
  const notice = app.getText(/^No alcohol sales: Sun,? 21 Feb$/);
  await launchWithDatedEvents(app);

  await app.press('Nightlife');
  await expect(notice).toBeVisible();

  await app.getCard('Bangla Road').click();
  await app.getButton('Show to driver').waitFor();
  await expect(notice).toBeVisible();
});

test('event found on the Map tab opens its detail', async ({app, page}) => {
  await launchWithDatedEvents(app);
  await app.openTab('Map');
  await expect(page.getByRole('checkbox', {name: 'Events'})).toBeChecked();
  await page.getByRole('searchbox').fill('shelter club');
  await app.getCard('Shelter club nights Patong').click();

  await page.getByTestId('pin-card').getByText('Shelter club nights').click();

  await expect(app.getText('Every Fri, Sat')).toBeVisible();
});

test('saved event and day pass are listed in the favourites', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await app.signIn();
  await app.press('Save Renew Sauna & Ice Bath');
  await app.press('All events: Coming up');
  await page.getByRole('checkbox', {name: 'Market'}).click();
  const saved = page.waitForResponse('**/favourites/event/kata-night-market');
  await app.press('Save Kata Night Market');
  expect((await saved).status()).toBe(204);

  await app.openFromMore('Favourites');

  await expect(app.getCard('Kata Night Market')).toContainText('12:00–23:00');
  await expect(app.getCard('Renew Sauna')).toContainText('฿465');
});
