const {test} = require('../support/fixtures');
const {captureMap} = require('../support/maps');
const {captureScreen} = require('../support/screenshots');
const {
  chooseStopAction,
  getDayTabs,
  getStopNames,
  pickDate,
  planTrip,
  saveForOffline,
  submitTripForm,
} = require('../support/trips');

const LONG_TRIP_TITLE =
  'Grandmother’s seventieth birthday with the whole family';

test('form, progress and failure', async ({app, page}) => {
  await app.launchLoaded({time: '2027-01-12T16:40'});
  await app.openTab('Plan');
  await captureScreen(app, 'plan-empty');
  await app.press('First 3 days');
  await app.getCard('Start').click();
  await captureScreen(app, 'plan-form-date');
  await app.press('Done');
  await pickDate(app, 'End', '20/02/2027');
  await captureScreen(app, 'plan-form-full', {height: 1400});
  await pickDate(app, 'End', '15/01/2027');
  await page.route('**/itineraries/*', route => route.abort());
  await app.press(/^Build my/);
  await app.completeSignIn();
  await app.getHeading('Lining up your days').waitFor();
  await captureScreen(app, 'plan-generating', {isMoving: true});
  await app.updateDevice({isAirplaneMode: true});
  await captureScreen(app, 'plan-failed');
});

test('day, map and offline', async ({app}) => {
  await planTrip(app);
  await captureScreen(app, 'plan-day');
  await saveForOffline(app);
  await app.press('Map of the day');
  await captureMap(app, 'plan-day-map');
  await app.press('Back');
  await app.press('Back');
  await captureScreen(app, 'plan-list');
  await app.setTime('2027-01-13T11:15');
  await app.openTab('Explore');
  await captureScreen(app, 'plan-next-stop');
  await app.openPlace('Ya Nui Beach');
  await app.press('Add to a trip');
  await captureScreen(app, 'plan-add-to-trip');
});

test('editing', async ({app, page}) => {
  await planTrip(app);
  const names = await getStopNames(app).allTextContents();
  await app.press(`Options for ${names[1]}`);
  await captureScreen(app, 'plan-stop-menu');
  await app.getCard('Swap for').click();
  await captureScreen(app, 'plan-swap');
  await app.press('Back');
  await app.press('Add a stop');
  await page.getByRole('searchbox').fill('xqzzv');
  await app.getHeading(/xqzzv/).waitFor();
  await captureScreen(app, 'plan-add-stop-empty');
  await app.press('Back');
  await app.updateDevice({isAirplaneMode: true});
  await chooseStopAction(app, names[0], 'Change time');
  await page.getByLabel('Note').fill('Bring a hat');
  await app.getCard('Start time').click();
  await page.getByLabel('Hour', {exact: true}).selectOption('20');
  await app.press('Done');
  await captureScreen(app, 'plan-edit-stop');
  await app.press('Save');
  await chooseStopAction(app, names[1], 'Remove');
  await captureScreen(app, 'plan-day-conflicts');
  await app.press('Trip options');
  await captureScreen(app, 'plan-trip-menu');
  await app.getCard('Rename').click();
  await page.getByLabel('Trip name').fill(LONG_TRIP_TITLE);
  await captureScreen(app, 'plan-edit-trip');

  await pickDate(app, 'End', '16/01/2027');
  await app.press('Save');
  await getDayTabs(app).last().click();
  await captureScreen(app, 'plan-day-empty');
});

test('monsoon trip with an omitted place', async ({app, page}) => {
  await app.launchLoaded({time: '2027-08-08T16:40'});
  await app.openPlace('Similan Islands');
  await app.press('Add to a trip');
  await page.getByRole('checkbox', {name: 'Beaches'}).click();
  await pickDate(app, 'End', '14/08/2027');
  await app.getCard('Where you’re staying').click();
  await page.getByRole('radio', {name: 'Kata'}).click();
  await submitTripForm(app);
  await captureScreen(app, 'plan-day-omitted-place', {height: 1600});
});

test('trip in another region', async ({app, page}) => {
  await planTrip(app);
  await app.press('Back');
  await app.openTab('Explore');
  await app.press(/, change region$/);
  await page.getByRole('radio', {name: 'Trang'}).click();
  await app.getButton('Trang, change region').waitFor();
  await app.openTab('Plan');
  await app.getCard('3 days in Phuket').click();
  await captureScreen(app, 'plan-other-region');
});
