const {expect, test} = require('../support/fixtures');
const {fetchOwnRecords} = require('../support/members');
const {
  getDayTabs,
  getStopNames,
  openTripForm,
  planTrip,
  saveForOffline,
  submitTripForm,
} = require('../support/trips');

test('acceptance 4: a 3-day, mid-budget plan for food and beaches is ready, and each stop opens its place', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await openTripForm(app, ['Food', 'Beaches']);
  await page.getByRole('radio', {name: /^Mid/}).click();

  await submitTripForm(app);

  const [itinerary] = await fetchOwnRecords(app, 'itineraries');
  expect(itinerary.status).toBe('ready');
  await expect(getDayTabs(app)).toHaveCount(3);
  for (const [dayIndex, {stops}] of itinerary.days.entries()) {
    await getDayTabs(app).nth(dayIndex).click();
    await expect(getStopNames(app)).toHaveCount(stops.length);
    for (const name of await getStopNames(app).allTextContents()) {
      await app.getCard(name).click();
      await expect(app.getHeading(name)).toBeVisible();
      await app.press('Back');
    }
  }
});

test('acceptance 5: an itinerary saved for offline opens with its day map in airplane mode', async ({
  app,
  page,
}) => {
  await planTrip(app);
  await saveForOffline(app);
  await app.waitUntilPersisted('\\"offline\\":true');

  await app.updateDevice({isAirplaneMode: true});
  await app.restart();
  await app.openTab('Plan');
  await app.getCard('3 days in Phuket').click();
  await getDayTabs(app).last().click();
  const firstName = await getStopNames(app).first().textContent();
  await expect(app.getText('Saved for offline')).toBeVisible();
  await app.press('Map of the day');

  await expect(app.getButton(`1. ${firstName}`)).toBeVisible();
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await expect(
    page.locator('.leaflet-overlay-pane path').first(),
  ).toBeAttached();
});
