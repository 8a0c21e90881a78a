import {PHRASEBOOK} from '../../../dev/fakes/phrasebook';
import {findExactPhrase} from '../../../src/Services/Language/phraseMatching';
import {translateText} from '../../../src/Services/Language/translation';

const offlineClient = {post: () => Promise.reject(new Error('No signal'))};

function translateOffline(text, overrides) {
  return translateText(
    {client: offlineClient, phrasebook: PHRASEBOOK},
    {
      text,
      sourceLanguage: 'en',
      targetLanguage: 'th',
      speaker: null,
      ...overrides,
    },
  );
}

test.each([
  ['hello!', null, 'สวัสดี'],
  ['Hi', 'male', 'สวัสดีครับ'],
  ['Hello', 'female', 'สวัสดีค่ะ'],
  ['how much is this', 'female', 'อันนี้เท่าไหร่คะ'],
  ['I’m allergic to peanuts.', 'male', 'ผมแพ้ถั่วลิสงครับ'],
  ['It is 1.5 baht', 'male', '1.5 บาท'],
])(
  '"%s" from speaker %s is %s offline',
  async (text, speaker, expectedText) => {
    expect(await translateOffline(text, {speaker})).toMatchObject({
      text: expectedText,
      translationSource: 'phrasebook',
    });
  },
);

test.each([
  ['150 บาทค่ะ', 'It is 150 baht'],
  ['ผมแพ้ถั่วลิสงครับ', 'I am allergic to peanuts'],
])(
  'Thai "%s" matches whatever its particle and pronoun',
  async (text, expectedText) => {
    const translation = await translateOffline(text, {
      sourceLanguage: 'th',
      targetLanguage: 'en',
    });

    expect(translation.text).toBe(expectedText);
  },
);

test.each([
  ['en', 'th', 'I am not allergic to peanuts', 'I am allergic to peanuts'],
  ['zh', 'th', '我对花生不过敏', '我对花生过敏'],
  ['th', 'en', 'ฉันไม่แพ้ถั่วลิสง', 'ฉันแพ้ถั่วลิสง'],
])(
  'negated phrase in %s is a suggestion, not a translation',
  async (sourceLanguage, targetLanguage, text, expectedMeaning) => {
    const translation = await translateOffline(text, {
      sourceLanguage,
      targetLanguage,
    });

    expect(translation).toMatchObject({text: null, isLocalOnly: true});
    expect(translation.suggestions[0].sourceText).toBe(expectedMeaning);
  },
);

test('no phrasebook and no signal gives no translation', async () => {
  const translation = await translateText(
    {client: offlineClient, phrasebook: null},
    {text: 'Hello', sourceLanguage: 'en', targetLanguage: 'th'},
  );

  expect(translation).toMatchObject({text: null, suggestions: []});
});

test('a comma after "no" keeps a request from matching the refusal', () => {
  const phrasebook = {
    phrases: [{texts: {en: 'No sugar, please'}, rewordings: []}],
  };

  expect(findExactPhrase(phrasebook, 'no sugar please', 'en')).not.toBeNull();
  expect(findExactPhrase(phrasebook, 'No, sugar please', 'en')).toBeNull();
});

test.each([
  ['th', 'ไม่เผ็ด', 'ไม่, เผ็ด'],
  ['ru', 'Не острое', 'Не, острое'],
])(
  'a comma after the negation in %s keeps a request from matching "%s"',
  (language, phraseText, text) => {
    const phrase = {texts: {[language]: phraseText}, romanised: ''};
    const phrasebook = {phrases: [phrase]};

    expect(findExactPhrase(phrasebook, phraseText, language)).toEqual({phrase});
    expect(findExactPhrase(phrasebook, text, language)).toBeNull();
  },
);

test('a number with a separator is not copied between Thai and German', async () => {
  const languages = {sourceLanguage: 'th', targetLanguage: 'de'};

  expect((await translateOffline('1500 บาท', languages)).text).toContain(
    '1500',
  );
  expect((await translateOffline('1,500 บาท', languages)).text).toBeNull();
});
