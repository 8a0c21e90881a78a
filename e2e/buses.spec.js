const {expect, test} = require('./support/fixtures');

test('next departures are in Bangkok time, offline', async ({app}) => {
  await app.launchLoaded({time: '08:20'});
  await app.updateDevice({isAirplaneMode: true});

  await app.openFromMore('Buses');

  await expect(app.getCard('To Rawai')).toContainText('09:00');
});

test('stop without a published time shows the terminus departure', async ({
  app,
}) => {
  await app.launchLoaded({time: '08:20'});
  await app.openFromMore('Buses');
  await app.getCard('To Rawai').click();

  await app.press('Baan Khian');

  await expect(app.getText('09:00')).toBeVisible();
  await expect(app.getText(/^Departures from Phuket Airport\./)).toBeVisible();
});
