export const NUMBER_SLOT = '{number}';
const PRONOUN_SLOT = '{I}';
export const NUMBER_PATTERN = /\d+(?:[.,:]\d+)*/;
export const MAX_NUMBER_LENGTH = 12;
export const FOREIGN_LANGUAGES = ['en', 'zh', 'ru', 'de'];

const SPEAKER_WORDS = {
  male: {
    pronoun: {th: 'ผม', romanised: 'phǒm'},
    statement: {th: 'ครับ', romanised: 'khráp'},
    question: {th: 'ครับ', romanised: 'khráp'},
  },
  female: {
    pronoun: {th: 'ฉัน', romanised: 'chǎn'},
    statement: {th: 'ค่ะ', romanised: 'khâ'},
    question: {th: 'คะ', romanised: 'khá'},
  },
};
const NEUTRAL_WORDS = {pronoun: SPEAKER_WORDS.female.pronoun};

export const hasNumberSlot = phrase => phrase.texts.en.includes(NUMBER_SLOT);

export const isValidNumber = text => text.match(NUMBER_PATTERN)?.[0] === text;

/** Returns `{texts, romanised}` with the slots filled. A reply is not the user's, so it ignores `speaker`. */
export function renderPhrase(phrase, {speaker = null, number = '…'} = {}) {
  const words = (!phrase.isReply && SPEAKER_WORDS[speaker]) || NEUTRAL_WORDS;
  const particle = words[phrase.particle];
  const fillSlots = (text, script) =>
    text
      .split(NUMBER_SLOT)
      .join(number)
      .split(PRONOUN_SLOT)
      .join(words.pronoun[script]);
  const texts = Object.fromEntries(
    Object.entries(phrase.texts).map(([language, text]) => [
      language,
      fillSlots(text, 'th'),
    ]),
  );
  const romanised = fillSlots(phrase.romanised, 'romanised');
  return particle
    ? {
        texts: {...texts, th: texts.th + particle.th},
        romanised: `${romanised} ${particle.romanised}`,
      }
    : {texts, romanised};
}

/** @returns {import('./translation').Translation} */
export function translatePhrase(
  phrase,
  {sourceLanguage, targetLanguage, speaker, number},
) {
  const {texts, romanised} = renderPhrase(phrase, {speaker, number});
  return {
    sourceText: texts[sourceLanguage],
    sourceLanguage,
    targetLanguage,
    text: texts[targetLanguage],
    romanised: targetLanguage === 'th' ? romanised : null,
    translationSource: 'phrasebook',
    phraseId: phrase.id,
    suggestions: [],
  };
}

/** Returns the phrases of `ids` that exist, in that order. */
export function listPhrases(phrasebook, ids) {
  return ids
    .map(id => phrasebook?.phrases.find(phrase => phrase.id === id))
    .filter(Boolean);
}
