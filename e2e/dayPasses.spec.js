const {expect, test} = require('./support/fixtures');

test('Book opens the venue’s own link', async ({app}) => {
  await app.launchLoaded();
  await app.getCard('Catch Beach Club Bang Tao · Pool sala').click();
  await expect(app.getText('฿6,000 of food and drink')).toBeVisible();
  await expect(app.getText('Open daily, 11:00–18:00')).toBeVisible();

  await app.press('Book');

  expect(await app.getLastHandoff()).toEqual({
    type: 'link',
    value: 'https://www.catchbeachclub.com/',
  });
});

test('expired price is not shown as current', async ({app, page}) => {
  await app.launchLoaded({time: '2027-01-13T10:00'});
  await app.press('See all: Day passes');

  await page.getByRole('checkbox', {name: 'Beach club'}).click();

  await expect(app.getCard('Yona')).toContainText('Ask for today’s price');
  await expect(app.getCard('Yona')).not.toContainText('฿');
});
