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

test('converter and price guide', async ({app, page}) => {
  await launchWithRates(app);
  await app.openFromMore('Price guide');
  await captureScreen(app, 'money-prices');
  await app.press('Back');
  await app.getCard('Converter').click();
  await pressKeys(app, '1000');
  await captureScreen(app, 'money-converter');
  await app.press(/^Change currency/);
  await captureScreen(app, 'money-currencies');
  await app.press('Close');
  await app.updateDevice({isAirplaneMode: true});
  await page.emulateMedia({colorScheme: 'dark'});
  await captureScreen(app, 'money-converter-offline-dark');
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
  await fillExpense(app, {amount: '17.50', currency: 'USD', note: 'Lunch'});
  await captureScreen(app, 'money-expense-form');
  await app.press('Save');
  await captureScreen(app, 'money-budget');
  await app.updateDevice({isAirplaneMode: true});
  await addExpense(app, {
    amount: '8125',
    category: 'Activities',
    note: 'Diving',
  });
  await captureScreen(app, 'money-budget-over');
  await app.press('Edit budget');
  await captureScreen(app, 'money-budget-form');
  await app.press('Back');
  await app.press('Back');
  await captureScreen(app, 'money-budgets');
});

test('money in Thai on a small phone', async ({app, page}) => {
  await page.setViewportSize({width: 320, height: 640});
  await launchWithRates(app, {language: 'th'});
  await app.openTab('เพิ่มเติม');
  await app.getCard('แปลงค่าเงิน').click();
  await pressKeys(app, '123456789');
  await captureScreen(app, 'money-converter-thai-small');
  await app.press('ย้อนกลับ');
  await app.getCard('ราคาทั่วไป').click();
  await captureScreen(app, 'money-prices-thai-small');
});
