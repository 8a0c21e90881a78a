const {expect, test} = require('./support/fixtures');
const {
  addExpense,
  chooseCurrency,
  fillExpense,
  launchWithRates,
  overrideRates,
  pressKeys,
  startBudget,
} = require('./support/money');
const {advanceClock} = require('./support/responses');

test('the converter turns a searched currency into baht', async ({app}) => {
  await launchWithRates(app);
  await app.openFromMore('Converter');

  await chooseCurrency(app, 'Germany');
  await app.press('Swap currencies');
  await pressKeys(app, '50');

  await expect(app.getText('2,000.00')).toBeVisible();
});

test('rates show their date only after 24 hours', async ({app}) => {
  await launchWithRates(app);
  await app.openFromMore('Converter');
  await app.getText('1 USD = 35.71 THB · Sample data').waitFor();
  await expect(app.getText(/^Rates from/)).toBeHidden();

  await advanceClock(app, 25);

  await expect(app.getText(/^Rates from/)).toBeVisible();
});

test('baht expenses work without any rate', async ({app, page}) => {
  await overrideRates(page, []);
  await app.launchLoaded();
  await startBudget(app);

  await addExpense(app, {amount: '1,200'});

  await expect(app.getText('฿8,800').last()).toBeVisible();
});

test('10 USD saved at 0.028 stays 357.14 THB after the rate becomes 0.030', async ({
  app,
  page,
}) => {
  const dollarRate = await launchWithRates(app);
  await startBudget(app);
  const upload = page.waitForResponse('**/expenses/*');
  await addExpense(app, {amount: '10', currency: 'USD'});
  expect((await upload).status()).toBe(204);

  await overrideRates(page, [{...dollarRate, rate: 0.03}]);
  await app.updateDevice({isBackground: true});
  await app.updateDevice({isBackground: false});
  await app.getText('฿100 = US$3.00').last().waitFor();
  await app.getCard('Food').click();
  await fillExpense(app, {amount: '10', note: 'Lunch'});
  await app.press('Save');

  await expect(app.getCard('Lunch')).toContainText('฿357.14');
});

test('deleting an expense restores the remaining amount', async ({app}) => {
  await app.launchLoaded();
  await startBudget(app);
  await addExpense(app, {amount: '640', note: 'Lunch'});

  await app.getCard('Lunch').click();
  await app.press('Delete expense');
  await app.press('Delete');

  await expect(app.getHeading('Nothing spent yet')).toBeVisible();
  await expect(app.getText('฿10,000').last()).toBeVisible();
});

test('deleting a budget returns to the list', async ({app}) => {
  await app.launchLoaded();
  await startBudget(app);

  await app.press('Edit budget');
  await app.press('Delete budget');
  await app.press('Delete');

  await expect(app.getHeading('Know what’s left')).toBeVisible();
});

test('expenses are exported offline as CSV', async ({app}) => {
  await app.launchLoaded();
  await startBudget(app);
  await app.updateDevice({isAirplaneMode: true});
  await addExpense(app, {amount: '39,99', note: 'Water'});

  await app.press('Export as CSV');

  expect(JSON.stringify(await app.getLastHandoff())).toContain(
    '39.99,THB,1,39.99',
  );
});

test('the price guide shows a range in both currencies', async ({
  app,
  page,
}) => {
  await launchWithRates(app);

  await app.openFromMore('Price guide');

  await expect(page.getByRole('link', {name: /^Noodle soup/})).toContainText(
    '฿60–80US$1.68–2.24',
  );
});
