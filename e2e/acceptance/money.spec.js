const {expect, test} = require('../support/fixtures');
const {
  addExpense,
  launchWithRates,
  pressKeys,
  startBudget,
} = require('../support/money');

const DANGER_COLOR = 'rgb(179, 53, 42)';

test('acceptance 8: 1000 THB is 28.00 USD at the cached rate, dated when offline', async ({
  app,
}) => {
  const {publishedOn} = await launchWithRates(app);
  const expectedDate = new Date(publishedOn).toLocaleDateString('en-GB', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  await app.updateDevice({isAirplaneMode: true});
  await app.restart();

  await app.openFromMore('Converter');
  await pressKeys(app, '1000');

  await expect(app.getText('28.00')).toBeVisible();
  await expect(app.getText(`Rates from ${expectedDate}`)).toBeVisible();
});

test('acceptance 9: 12000 THB spent of 10000 leaves −2000 in red', async ({
  app,
}) => {
  await app.launchLoaded();
  await startBudget(app);

  await addExpense(app, {amount: '12000'});

  await expect(app.getText('−฿2,000').last()).toHaveCSS('color', DANGER_COLOR);
});
