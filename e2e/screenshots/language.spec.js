const {test} = require('../support/fixtures');
const {captureScreen} = require('../support/screenshots');
const {
  answerQuiz,
  launchWithPhrasebook,
  openConversation,
  pressInPane,
  speakInPane,
  studyFirstLesson,
  translateTyped,
} = require('../support/speech');

test('translate and phrasebook', async ({app, page}) => {
  await launchWithPhrasebook(app);
  await app.openFromMore('Translate');
  await captureScreen(app, 'language-translate-empty');
  await app.press('Choose');
  await page.getByRole('radio', {name: 'As a woman: khâ'}).click();
  await captureScreen(app, 'language-settings');
  await app.press('Close');
  await translateTyped(app, 'How much is this?');
  await captureScreen(app, 'language-translate');
  await app.press('Show full screen');
  await captureScreen(app, 'language-card');
  await app.press('Close');
  await app.updateDevice({isAirplaneMode: true});
  await translateTyped(app, 'My son may be allergic to peanuts');
  await captureScreen(app, 'language-translate-offline');
  await app.getCard('Phrasebook').click();
  await captureScreen(app, 'language-phrasebook');
  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(app, 'language-phrasebook-no-results');
  await page.getByRole('searchbox').fill('vegan fish sauce');
  await page.getByRole('button', {name: /vegan/}).first().click();
  await captureScreen(app, 'language-card-long');
});

test('phrasebook that has not loaded', async ({app, page}) => {
  await page.route('**/api/v1/phrasebook', route => route.abort());
  await app.launchLoaded();
  await app.openFromMore('Phrasebook');
  await captureScreen(app, 'language-phrasebook-error');
});

test('conversation', async ({app, page}) => {
  await launchWithPhrasebook(app);
  await openConversation(app);
  await speakInPane(app, 'en', {text: 'How much is this?', isFinal: false});
  await captureScreen(app, 'language-conversation-listening');
  await pressInPane(app, 'en', 'Tap when done');
  await captureScreen(app, 'language-conversation');
  await pressInPane(app, 'th', /^(ราคา )?… บาท$/);
  await page.getByLabel('ตัวเลข').fill('150');
  await captureScreen(app, 'language-conversation-number');
});

test('text-only conversation', async ({app}) => {
  await launchWithPhrasebook(app, {
    permissions: {location: 'granted', microphone: 'blocked'},
    voiceLanguages: ['en'],
  });
  await openConversation(app);
  await captureScreen(app, 'language-conversation-text-only');
});

test('lessons', async ({app}) => {
  await launchWithPhrasebook(app);
  await app.openFromMore('Learn Thai');
  const {title, meanings} = await studyFirstLesson(app);
  await captureScreen(app, 'language-quiz');
  await answerQuiz(app, meanings, 1);
  await captureScreen(app, 'language-quiz-result');
  await app.press('All lessons');
  await captureScreen(app, 'language-lessons');
  await app.getCard(title).click();
  await captureScreen(app, 'language-lesson-card');
});
