const {expect} = require('@playwright/test');

const getPane = (app, language) => app.page.getByTestId(`pane-${language}`);

const pressInPane = (app, language, name) =>
  getPane(app, language).getByRole('button', {name, exact: true}).click();

const listUtterances = app =>
  app.page.evaluate(() => window.device.getState().utterances);

async function expectLastUtterance(app, language, text) {
  await expect
    .poll(async () => (await listUtterances(app)).at(-1))
    .toEqual({language, text});
}

/** Launches the app and waits until the phrasebook is stored on the phone. */
async function launchWithPhrasebook(app, deviceState) {
  await app.launchLoaded(deviceState);
  const readPointer = () =>
    app.page.evaluate(() =>
      window.adapters.keyValueStorage.getItem('snapshot:phrasebook'),
    );
  await expect.poll(readPointer).toBeTruthy();
}

async function openConversation(app) {
  await app.openFromMore('Translate');
  await app.getCard('Conversation').click();
}

/** Taps the microphone in the half of `language`, and has the recogniser report `heardSpeech`. */
async function speakInPane(app, language, heardSpeech) {
  await pressInPane(
    app,
    language,
    language === 'th' ? 'แตะเพื่อพูด' : 'Tap to speak',
  );
  await app.page.waitForFunction(
    expected => window.device.getState().listeningLanguage === expected,
    language,
  );
  await app.updateDevice({heardSpeech: {isFinal: true, ...heardSpeech}});
}

async function translateTyped(app, text) {
  await app.page.getByLabel('Text to translate').fill(text);
  await app.press('Translate');
}

/** Makes the server answer every translation with the word-by-word `text`. */
function answerWithGloss(app, text) {
  return app.page.route('**/api/v1/translations', route =>
    route.fulfill({
      json: {
        text,
        romanised: null,
        translationSource: 'dictionary',
        phraseId: null,
        suggestions: [],
      },
    }),
  );
}

/** Opens the first lesson and reads its cards. Returns its title and the meaning of each Thai text. */
async function studyFirstLesson(app) {
  const {lessons, phrases} = await (
    await app.page.request.get('/api/v1/phrasebook')
  ).json();
  const [lesson] = lessons;
  const meanings = new Map();
  await app.getCard(lesson.title.en).click();
  for (const [index, {phraseId}] of lesson.phrases.entries()) {
    await app
      .getText(`Card ${index + 1} of ${lesson.phrases.length}`)
      .last()
      .waitFor();
    meanings.set(
      await app.page.getByTestId('phrase-text').innerText(),
      phrases.find(({id}) => id === phraseId).texts.en,
    );
    await app.press(
      index + 1 < lesson.phrases.length ? 'Next' : 'Start the quiz',
    );
  }
  return {title: lesson.title.en, meanings};
}

/** Answers the open quiz, with the first `mistakeCount` answers wrong. */
async function answerQuiz(app, meanings, mistakeCount = 0) {
  const {page} = app;
  for (let position = 1; position <= meanings.size; position += 1) {
    await app.getText(`Question ${position} of ${meanings.size}`).waitFor();
    const meaning = meanings.get(
      await page.getByTestId('phrase-text').innerText(),
    );
    const filter = page.getByText(meaning, {exact: true});
    await page
      .getByRole('radio')
      .filter(position <= mistakeCount ? {hasNot: filter} : {has: filter})
      .first()
      .click();
    await app.press(position < meanings.size ? 'Next' : 'See my score');
  }
}

module.exports = {
  answerQuiz,
  answerWithGloss,
  expectLastUtterance,
  getPane,
  launchWithPhrasebook,
  listUtterances,
  openConversation,
  pressInPane,
  speakInPane,
  studyFirstLesson,
  translateTyped,
};
