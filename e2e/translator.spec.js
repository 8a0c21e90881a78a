const {expect, test} = require('./support/fixtures');
const {
  expectLastUtterance,
  launchWithPhrasebook,
  translateTyped,
} = require('./support/speech');

test('translation is spoken with the chosen polite particle', async ({
  app,
  page,
}) => {
  await launchWithPhrasebook(app);
  await app.openFromMore('Translate');
  await app.press('Choose');
  await page.getByRole('radio', {name: 'As a woman: khâ'}).click();
  await app.press('Close');

  await translateTyped(app, 'thank you!');
  await app.press('Say it aloud');

  await expectLastUtterance(app, 'th', 'ขอบคุณค่ะ');
});

test('history survives a restart and opens the full-screen card', async ({
  app,
  page,
}) => {
  await launchWithPhrasebook(app);
  await app.openFromMore('Translate');
  await translateTyped(app, 'Thank you');
  await app.waitUntilPersisted('ขอบคุณ');

  await app.restart();
  await app.openFromMore('Translate');
  await app.getCard('Thank you').click();

  await expect(page.getByTestId('phrase-text')).toHaveText('ขอบคุณ');
});

for (const isAirplaneMode of [false, true]) {
  test(`near match is only a suggestion ${isAirplaneMode ? 'offline' : 'online'}`, async ({
    app,
    page,
  }) => {
    await launchWithPhrasebook(app);
    await app.updateDevice({isAirplaneMode});
    await app.openFromMore('Translate');

    await translateTyped(app, 'I am hardly allergic to peanuts');

    await expect(app.getCard('I am allergic to peanuts')).toBeVisible();
    await expect(page.getByTestId('translation')).toContainText(
      /Word by word|No translation/,
    );
    await expect(app.getButton('Say it aloud')).toHaveCount(0);
  });
}

test('phrasebook is searched after a restart without a signal', async ({
  app,
  page,
}) => {
  await launchWithPhrasebook(app);
  await app.updateDevice({isAirplaneMode: true});
  await app.restart();
  await app.openFromMore('Phrasebook');

  await page.getByRole('searchbox').fill('allergic peanut');
  await app.getCard('I am allergic to peanuts').click();

  await expect(page.getByTestId('phrase-text')).toContainText('แพ้ถั่ว');
});

test('phrasebook that never loaded appears once there is a signal', async ({
  app,
}) => {
  await app.launch({isAirplaneMode: true});
  await app.openFromMore('Phrasebook');
  await app.getHeading('We couldn’t load the phrasebook').waitFor();

  await app.updateDevice({isAirplaneMode: false});

  await expect(app.getCard('Hello')).toBeVisible();
});
