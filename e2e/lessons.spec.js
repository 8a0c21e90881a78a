const {expect, test} = require('./support/fixtures');
const {
  answerQuiz,
  expectLastUtterance,
  launchWithPhrasebook,
  studyFirstLesson,
} = require('./support/speech');

const RECORDING_URL = 'https://example.com/first-card.mp3';

async function openCardWithRecording(app) {
  await app.page.route('**/api/v1/phrasebook', async route => {
    const json = await (await route.fetch()).json();
    json.lessons[0].title.en = 'Recorded';
    json.lessons[0].phrases[0].audioUrl = RECORDING_URL;
    await route.fulfill({json});
  });
  await launchWithPhrasebook(app);
  await app.openFromMore('Learn Thai');
  await app.getCard('Recorded').click();
}

test('quiz taken offline keeps its score after a restart', async ({
  app,
  page,
}) => {
  await launchWithPhrasebook(app);
  await app.updateDevice({isAirplaneMode: true});
  await app.openFromMore('Learn Thai');
  const {title, meanings} = await studyFirstLesson(app);
  const expectedScore = `${meanings.size - 1} of ${meanings.size}`;

  await answerQuiz(app, meanings, 1);
  await app.getHeading(`${expectedScore} correct`).waitFor();
  await app.waitUntilPersisted('bestScore');
  await app.restart();
  await app.openFromMore('Learn Thai');

  await expect(app.getCard(title)).toContainText(`Best: ${expectedScore}`);
  await expect(page.getByText(/^1 of \d+ lessons passed$/)).toBeVisible();
});

test('card plays its recording', async ({app, page}) => {
  await openCardWithRecording(app);

  await app.press('Listen');

  expect(
    await page.evaluate(() => window.device.getState().playedUrls),
  ).toEqual([RECORDING_URL]);
});

test('card uses the system voice when its recording is out of reach', async ({
  app,
  page,
}) => {
  await openCardWithRecording(app);
  await app.updateDevice({isAirplaneMode: true});

  await app.press('Listen');

  await expectLastUtterance(
    app,
    'th',
    await page.getByTestId('phrase-text').innerText(),
  );
});
