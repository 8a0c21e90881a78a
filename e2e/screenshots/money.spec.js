const {test} = require('../support/fixtures');
const {
  addExpense,
  fillExpense,
  launchWithRates,
  overrideRates,
  pressKeys,
  startBudget,
} = require('../support/money');
const {captureScreen} = require('../support/screenshots');

test('converter and price guide', async ({app}) => {
  await launchWithRates(app);
  await app.openFromMore('Price guide');
  await captureScreen(app, 'money-prices');
  await app.press('Back');
  await app.getCard('Converter').click();
  await pressKeys(app, '1000');
  await captureScreen(app, 'money-converter');
  await pressKeys(app, '56789');
  await app.press(/^Change currency/);
  await captureScreen(app, 'money-currencies');
  await app.press('Close');
  await app.updateDevice({isAirplaneMode: true});
  await captureScreen(app, 'money-converter-offline');
});

test('no rates and no budget', async ({app, page}) => {
  await overrideRates(page, []);
  await app.launchLoaded();
  await app.openTab('Plan');
  await app.openTab('Budget');
  await captureScreen(app, 'money-budgets-empty');
  await app.getCard('Converter').click();
  await captureScreen(app, 'money-converter-no-rates');
});

test('budget', async ({app}) => {
  await launchWithRates(app);
  await startBudget(app);
  await captureScreen(app, 'money-budget-empty');
  await addExpense(app, {amount: '2800', category: 'Stay'});
  await addExpense(app, {
    amount: '450',
    category: 'Transport',
    note: 'Taxi to Old Town',
  });
  await app.press('Add expense');
  await app.press('Save');
  await captureScreen(app, 'money-expense-invalid');
  await fillExpense(app, {amount: '17.50', currency: 'USD', note: 'Lunch'});
  await captureScreen(app, 'money-expense-form');
  await app.press('Save');
  await captureScreen(app, 'money-budget');
  await app.updateDevice({isAirplaneMode: true});
  await addExpense(app, {
    amount: '8125',
    category: 'Activities',
    note: 'Two dives at Racha Yai with equipment, lunch and the transfer from Kata',
  });
  await captureScreen(app, 'money-budget-over');
  await app.press('Edit budget');
  await captureScreen(app, 'money-budget-form');
  await app.press('Delete budget');
  await captureScreen(app, 'money-budget-delete');
  await app.press('Close');
  await app.press('Back');
  await app.press('Back');
  await captureScreen(app, 'money-budgets');
});
