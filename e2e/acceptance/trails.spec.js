const {expect, test} = require('../support/fixtures');
const {
  downloadTrailPack,
  fetchTrailPositions,
  listPositionsNorthOf,
  openTrail,
  startRecording,
  walkThrough,
} = require('../support/trails');

test('acceptance 6: downloaded trail shows the position and the next turn in airplane mode', async ({
  app,
  page,
}) => {
  const [trailhead] = await fetchTrailPositions(app, 'big-buddha-trail');
  await app.launchLoaded({position: trailhead});
  await openTrail(app);
  await downloadTrailPack(app);
  await app.updateDevice({isAirplaneMode: true});
  await app.restart();

  await openTrail(app);
  await app.press('Navigate');

  await expect(page.getByTestId('user-location')).toBeVisible();
  await expect(page.getByTestId('turn-banner')).toContainText(
    /\d+ m(Turn|Bear)/,
  );
  await expect(
    page.locator('.leaflet-tile-loaded').filter({visible: true}).first(),
  ).toBeVisible();
  await expect(page.getByText(/^Download this trail/)).toHaveCount(0);
});

test('acceptance 7: 50 m walk is too short to save and creates no ride', async ({
  app,
}) => {
  const start = {lat: 7.8206, lng: 98.3003};
  await app.launchLoaded({position: start});
  await startRecording(app);

  await walkThrough(app, listPositionsNorthOf(start, 50));
  await app.getText('0.05 km').waitFor();
  await app.press('Finish');

  await expect(app.getHeading('Too short to save')).toBeVisible();
  await app.press('Discard recording');
  await app.page.getByRole('dialog').waitFor({state: 'detached'});
  await app.press('Close');
  await app.getCard('My rides').click();
  await expect(app.getHeading('Your first ride is waiting')).toBeVisible();
});
