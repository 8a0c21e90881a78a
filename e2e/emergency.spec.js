const {expect, test} = require('./support/fixtures');

test.beforeEach(async ({app}) => {
  await app.launch({isAirplaneMode: true});
  await app.press('Emergency');
});

test('second tap calls an ambulance before any catalog has loaded', async ({
  app,
}) => {
  await app.press('Call Ambulance, 1669');

  expect(await app.getLastHandoff()).toEqual({type: 'link', value: 'tel:1669'});
});

test('position is shared as coordinates', async ({app}) => {
  await app.press('Share my position');

  expect((await app.getLastHandoff()).value).toContain('7.82060, 98.30030');
});

test('nearest hospital comes first', async ({app}) => {
  await expect(app.getButton(/^Directions to/).first()).toHaveAccessibleName(
    'Directions to Chalong Hospital',
  );
});

test('phrase opens in large Thai type', async ({app, page}) => {
  await app.getCard('Someone is drowning').click();

  await expect(page.getByRole('dialog').getByText('มีคนจมน้ำ')).toHaveCSS(
    'font-size',
    '48px',
  );
});
