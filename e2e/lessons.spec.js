const {expect, test} = require('./support/fixtures');
const {
  answerQuiz,
  expectLastUtterance,
  launchWithPhrasebook,
  studyFirstLesson,
} = require('./support/speech');

const RECORDING_URL = 'https://example.com/first-card.mp3';

async function openCardWithRecording(app, recordingResponse) {
  await app.page.route(RECORDING_URL, route =>
    route.fulfill(recordingResponse),
  );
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

test('card plays its recording offline', async ({app, page}) => {
  await openCardWithRecording(app, {body: 'audio'});
  await expect
    .poll(() =>
      page.evaluate(() => window.adapters.fileSystem.listNames('recordings')),
    )
    .toEqual([expect.stringMatching(/\.mp3$/)]);
  await app.updateDevice({isAirplaneMode: true});

  await app.press('Listen');

  await expect
    .poll(() => page.evaluate(() => window.device.getState().playedUrls))
    .toEqual([expect.stringMatching(/^blob:/)]);
});

test('card uses the system voice when its recording is out of reach', async ({
  app,
  page,
}) => {
  await openCardWithRecording(app, {status: 404});
  await app.updateDevice({isAirplaneMode: true});

  await app.press('Listen');

  await expectLastUtterance(
    app,
    'th',
    await page.getByTestId('phrase-text').innerText(),
  );
});
