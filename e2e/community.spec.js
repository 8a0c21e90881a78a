const {expect, test} = require('./support/fixtures');

async function openFirstVideo(app) {
  await app.openTab('Community');
  await app.openTab('Videos');
  await app.getCard('Thai Street Food').click();
}

test('guide opens offline and links to a place', async ({app, page}) => {
  await app.launchLoaded();
  await app.updateDevice({isAirplaneMode: true});
  await app.restart();
  await app.getCard('New to Phuket?').click();
  await page.getByRole('checkbox', {name: 'Culture'}).click();
  await app.getCard('Temples and etiquette').click();

  await page.getByRole('link', {name: 'Wat Chalong'}).click();

  await expect(app.getHeading('Wat Chalong')).toBeVisible();
});

test('video plays with its creator’s credit', async ({app}) => {
  await app.launchLoaded();

  await openFirstVideo(app);

  await expect(app.getText('By Mark Wiens')).toBeVisible();
  await expect(app.getText(/youtube-nocookie\.com\/embed/)).toBeVisible();
});

test('video that fails to load opens in the browser', async ({app}) => {
  await app.launchLoaded({webViewStatus: 'failed'});
  await openFirstVideo(app);
  await expect(app.getHeading('This won’t play here')).toBeVisible();

  await app.press('Open in browser');

  expect((await app.getLastHandoff()).value).toBe(
    'https://www.youtube.com/watch?v=F2PTz6If3sY',
  );
});
