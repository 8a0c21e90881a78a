const {expect, test} = require('./support/fixtures');
const {
  answerWithGloss,
  expectLastUtterance,
  getPane,
  launchWithPhrasebook,
  listUtterances,
  openConversation,
  pressInPane,
  speakInPane,
} = require('./support/speech');

test('two people speak, and each hears the other in their own language', async ({
  app,
}) => {
  await launchWithPhrasebook(app);
  await openConversation(app);

  await speakInPane(app, 'en', {text: 'how much is this'});
  await expect(getPane(app, 'th')).toContainText(/เท่า(ไหร่|ไร)/);
  await expectLastUtterance(app, 'th', expect.stringMatching(/เท่า(ไหร่|ไร)/));

  await speakInPane(app, 'th', {text: 'ขอบคุณค่ะ'});
  await expect(getPane(app, 'en')).toContainText('They saidThank you');
  await expectLastUtterance(app, 'en', 'Thank you');
});

test('quick reply with a price works offline', async ({app, page}) => {
  await launchWithPhrasebook(app);
  await app.updateDevice({isAirplaneMode: true});
  await openConversation(app);

  await pressInPane(app, 'en', 'How much is this?');
  await pressInPane(app, 'th', /^(ราคา )?… บาท$/);
  await page.getByLabel('ตัวเลข').fill('150');
  await app.press('ส่ง');

  await expectLastUtterance(app, 'en', 'It is 150 baht');
});

test('word-by-word gloss is labelled and not spoken', async ({app}) => {
  await answerWithGloss(app, 'ช้าง · สีม่วง');
  await launchWithPhrasebook(app);
  await openConversation(app);

  await speakInPane(app, 'en', {text: 'purple elephant'});

  await expect(getPane(app, 'th')).toContainText('แปลทีละคำช้าง · สีม่วง');
  expect(await listUtterances(app)).toEqual([]);
});

test('sentence cut short by a recogniser failure is not sent', async ({
  app,
}) => {
  await launchWithPhrasebook(app);
  await openConversation(app);

  await speakInPane(app, 'en', {text: 'yes', failure: 'offline'});

  await expect(getPane(app, 'en')).toContainText('Listening needs a signal');
  expect(await listUtterances(app)).toEqual([]);
});

test('closing the conversation releases the microphone', async ({
  app,
  page,
}) => {
  await launchWithPhrasebook(app);
  await openConversation(app);
  await speakInPane(app, 'en', {text: 'hello', isFinal: false});

  await app.press('Close');

  await expect
    .poll(() => page.evaluate(() => window.device.getState().listeningLanguage))
    .toBeNull();
  expect(await listUtterances(app)).toEqual([]);
});

for (const [reason, deviceState] of [
  [
    'The microphone is off for Longtail',
    {permissions: {location: 'granted', microphone: 'blocked'}},
  ],
  ['This phone can’t recognise speech', {hasRecognizer: false}],
]) {
  test(`conversation is typed and says "${reason}"`, async ({app, page}) => {
    await launchWithPhrasebook(app, deviceState);
    await openConversation(app);
    await expect(app.getText(reason)).toBeVisible();
    await expect(app.getButton('Tap to speak')).toHaveCount(0);

    await pressInPane(app, 'en', 'Type');
    await page.getByLabel('Your message').fill('Thank you');
    await app.press('Send');

    await expect(getPane(app, 'th')).toContainText('อีกฝ่ายพูดว่าขอบคุณ');
  });
}

test('without a Thai voice the Thai is only shown, with the reason', async ({
  app,
}) => {
  await launchWithPhrasebook(app, {voiceLanguages: ['en']});
  await openConversation(app);

  await pressInPane(app, 'en', 'Thank you');

  await expect(getPane(app, 'th')).toContainText('อีกฝ่ายพูดว่าขอบคุณ');
  await expect(getPane(app, 'en')).toContainText(
    'This phone has no Thai voice',
  );
  expect(await listUtterances(app)).toEqual([]);
});
