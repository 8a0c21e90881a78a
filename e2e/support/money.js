const {expect} = require('@playwright/test');

const RATES_PATTERN = '**/api/v1/regions/*/rates';

/** Launches at the real time, once the worker has fetched the sample rates. Returns the USD rate. */
async function launchWithRates(app, deviceState) {
  async function fetchDollarRate() {
    const response = await app.page.request.get('/api/v1/regions/phuket/rates');
    return (await response.json()).items.find(({quote}) => quote === 'USD');
  }
  await expect.poll(fetchDollarRate).toMatchObject({rate: 0.028});
  await app.launchLoaded({clockOffsetMs: 0, ...deviceState});
  await app.waitUntilPersisted('publishedOn');
  return fetchDollarRate();
}

function overrideRates(page, items) {
  return page.route(RATES_PATTERN, route =>
    route.fulfill({json: {base: 'THB', items}}),
  );
}

async function pressKeys(app, digits) {
  for (const digit of digits) {
    await app.press(digit);
  }
}

function fillField({page}, label, text) {
  return page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

async function chooseCurrency(app, query) {
  await app.press(/^Change currency/);
  await fillField(app, 'Find a currency or country', query);
  await app.page.getByRole('radio').first().click();
  await app.page.getByRole('dialog').waitFor({state: 'detached'});
}

/** Signs in and starts a budget of 10,000 baht, which stays open. */
async function startBudget(app) {
  await app.signIn();
  await app.openFromMore('Budget');
  await app.press('Start a budget');
  await fillField(app, 'Trip name', 'Phuket in January');
  await fillField(app, 'Total in baht', '10000');
  await app.press('Save');
  await app.getHeading('Phuket in January').waitFor();
}

async function fillExpense(app, {amount, currency, category, note}) {
  await fillField(app, 'Amount', amount);
  if (currency) {
    await chooseCurrency(app, currency);
  }
  if (category) {
    await app.page.getByRole('checkbox', {name: category}).click();
  }
  if (note) {
    await fillField(app, 'Note (optional)', note);
  }
}

async function addExpense(app, expense) {
  await app.press('Add expense');
  await fillExpense(app, expense);
  await app.press('Save');
  await app.getButton('Add expense').waitFor();
}

module.exports = {
  addExpense,
  chooseCurrency,
  fillExpense,
  fillField,
  launchWithRates,
  overrideRates,
  pressKeys,
  startBudget,
};
