import {NUMBER_PATTERN, NUMBER_SLOT, renderPhrase} from './phrases';

const CONTRACTIONS = [
  [/\b(can't|cannot)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/n't\b/g, ' not'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'d\b/g, ' would'],
  [/\b(it|that|there|what|where|how|when|who)'s\b/g, '$1 is'],
];
// Separators inside a number are kept, so that 1.5 differs from 15.
const PUNCTUATION = /[.,:](?!\d)|[!?;"“”«»„()…。，！？、]/g;
// "No, sugar please" asks for sugar, and "No sugar please" refuses it.
const DETACHED_NEGATION =
  /(^|\s)(no|nein|нет|не|ไม่|不)\s*[,.!;，。！]+\s*(?=[^\s,.!;，。！])/g;
const THAI_PARTICLE = /(ครับ|ค่ะ|คะ)$/;
const UNSPACED_LANGUAGES = ['th', 'zh'];

const isQuestion = text => /[?？]\s*$/.test(text);

/** Unlike search, this keeps accents and tone marks, because they change the meaning. */
function buildMatchKey(text, language) {
  const expanded = CONTRACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase().replace(/’/g, "'"),
  );
  const words = expanded
    .replace(DETACHED_NEGATION, '$1$2| ')
    .replace(PUNCTUATION, ' ')
    .trim()
    .split(/\s+/);
  return words
    .join(UNSPACED_LANGUAGES.includes(language) ? '' : ' ')
    .replace(THAI_PARTICLE, '');
}

function listWordings(phrase, language) {
  if (language === 'th') {
    return ['male', 'female'].map(
      speaker =>
        renderPhrase(
          {...phrase, isReply: false, particle: 'none'},
          {speaker, number: NUMBER_SLOT},
        ).texts.th,
    );
  }
  return language === 'en'
    ? [phrase.texts.en, ...phrase.rewordings]
    : [phrase.texts[language]];
}

const keysByPhrase = new WeakMap();

function getMatchKeys(phrase, language) {
  if (!keysByPhrase.has(phrase)) {
    keysByPhrase.set(phrase, {});
  }
  const keysByLanguage = keysByPhrase.get(phrase);
  keysByLanguage[language] ??= listWordings(phrase, language).map(wording =>
    buildMatchKey(wording, language),
  );
  return keysByLanguage[language];
}

function findByWording(phrases, text, language) {
  const key = buildMatchKey(text, language);
  const matches = phrases.filter(phrase =>
    getMatchKeys(phrase, language).includes(key),
  );
  // In Russian, only the question mark tells a question from its answer.
  return (
    matches.find(
      phrase => isQuestion(phrase.texts[language]) === isQuestion(text),
    ) ?? matches[0]
  );
}

/** Returns `{phrase, number?}` when `text` is a phrase but for case, punctuation and contractions; else null. */
export function findExactPhrase({phrases}, text, language) {
  const literalMatch = findByWording(phrases, text, language);
  if (literalMatch) {
    return {phrase: literalMatch};
  }
  const number = text.match(NUMBER_PATTERN)?.[0];
  const phrase =
    number &&
    findByWording(phrases, text.replace(number, NUMBER_SLOT), language);
  return phrase ? {phrase, number} : null;
}
