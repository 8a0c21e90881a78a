/** The steps of planning a trip, for an AppDriver. */
const {test} = require('@playwright/test');
const {PACK_BUILD_TIMEOUT_MS} = require('./packs');

const getDayTabs = app =>
  app.page.getByRole('tab', {name: /^[A-Z][a-z]{2} \d+$/});
const getStopNames = app => app.page.getByTestId('stop-name');
const getStopTimes = app => app.page.getByTestId('stop-time');

async function openTripForm(app, interests = ['Food', 'Beaches']) {
  await app.openTab('Plan');
  await app.press('Start a trip');
  for (const name of interests) {
    await app.page.getByRole('checkbox', {name, exact: true}).click();
  }
}

/** Sets the date field whose label starts with `label`. `date` is `DD/MM/YYYY` as displayed. */
async function pickDate(app, label, date, doneLabel = 'Done') {
  const [day, month, year] = date.split('/');
  await app.getCard(label).click();
  for (const [wheel, value] of Object.entries({
    Year: year,
    Month: month,
    Day: day,
  })) {
    await app.page
      .getByLabel(wheel, {exact: true})
      .selectOption({label: value});
  }
  await app.press(doneLabel);
  await app.page.getByRole('dialog').waitFor({state: 'detached'});
}

/** Submits the open form as a guest, signs in and waits for the plan. */
async function submitTripForm(app) {
  await app.press(/^Build my/);
  await app.completeSignIn();
  await getStopNames(app).first().waitFor();
}

/** Launches the app and plans three days from 13 January 2027. */
async function planTrip(app, deviceState) {
  await app.launchLoaded({time: '2027-01-12T16:40', ...deviceState});
  await openTripForm(app);
  await submitTripForm(app);
}

async function chooseStopAction(app, stopName, action) {
  await app.press(`Options for ${stopName}`);
  await app.getCard(action).click();
}

async function saveForOffline(app) {
  test.setTimeout(test.info().timeout + PACK_BUILD_TIMEOUT_MS);
  await app.page.getByRole('switch', {name: 'Save for offline'}).click();
  await app
    .getText('Saved for offline')
    .waitFor({timeout: PACK_BUILD_TIMEOUT_MS});
}

module.exports = {
  chooseStopAction,
  getDayTabs,
  getStopNames,
  getStopTimes,
  openTripForm,
  pickDate,
  planTrip,
  saveForOffline,
  submitTripForm,
};
