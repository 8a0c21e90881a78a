import {fetchTranslation} from '../Api/translations';
import {findExactPhrase} from './phraseMatching';
import {
  NUMBER_PATTERN,
  hasNumberSlot,
  listPhrases,
  translatePhrase,
} from './phrases';
import {findSimilarPhrases, getPhraseIndex} from './phraseSearch';

/**
 * @typedef {object} Translation
 * @property {string} sourceText
 * @property {string} sourceLanguage
 * @property {string} targetLanguage
 * @property {string | null} text
 * @property {string | null} romanised
 * @property {'phrasebook' | 'machine_translation' | 'dictionary' | 'none'} translationSource
 * @property {string | null} phraseId
 * @property {Translation[]} suggestions Other phrases, each with its own `sourceText`.
 * @property {boolean} [isLocalOnly] The server did not answer.
 */

export const MAX_TRANSLATION_LENGTH = 1000;
const DECIMAL_COMMA_LANGUAGES = ['de', 'ru'];

/** A word-by-word gloss is not a sentence, so it is never spoken or shown full screen. */
export function isSentence({translationSource}) {
  return (
    translationSource === 'phrasebook' ||
    translationSource === 'machine_translation'
  );
}

/** Returns the phrase behind `translation` if its number is still to be filled in. */
export function findUnfilledPhrase(phrasebook, {phraseId, text}) {
  const [phrase] = listPhrases(phrasebook, [phraseId]);
  return phrase && hasNumberSlot(phrase) && !NUMBER_PATTERN.test(text)
    ? phrase
    : null;
}

async function translateRemotely({client, phrasebook}, request) {
  const {text, sourceLanguage, targetLanguage} = request;
  const response = await fetchTranslation(client, request);
  const suggestions = response.suggestions.map(suggestion => {
    const unfilledPhrase = findUnfilledPhrase(phrasebook, suggestion);
    return unfilledPhrase
      ? translatePhrase(unfilledPhrase, request)
      : {
          ...suggestion,
          sourceLanguage,
          targetLanguage,
          translationSource: 'phrasebook',
          suggestions: [],
        };
  });
  return {
    ...response,
    sourceText: text,
    sourceLanguage,
    targetLanguage,
    suggestions,
  };
}

async function suggestLocally(phrasebook, request) {
  const {text, sourceLanguage, targetLanguage} = request;
  const phrases = phrasebook
    ? findSimilarPhrases(await getPhraseIndex(phrasebook), text)
    : [];
  return {
    sourceText: text,
    sourceLanguage,
    targetLanguage,
    text: null,
    romanised: null,
    translationSource: 'none',
    phraseId: null,
    suggestions: phrases.map(phrase => translatePhrase(phrase, request)),
    isLocalOnly: true,
  };
}

/** The server rewrites separators, so that the German 1.500 is not read as one and a half. */
function needsNumberConversion(
  {number = ''},
  {sourceLanguage, targetLanguage},
) {
  return (
    /[.,]/.test(number) &&
    [sourceLanguage, targetLanguage].some(language =>
      DECIMAL_COMMA_LANGUAGES.includes(language),
    )
  );
}

/**
 * Answers an exact phrase from the phone, and asks the server for anything else. Never rejects.
 * @param {{text: string, sourceLanguage: string, targetLanguage: string, speaker: string | null}} request
 * @returns {Promise<Translation>}
 */
export async function translateText({client, phrasebook}, request) {
  const match =
    phrasebook &&
    findExactPhrase(phrasebook, request.text, request.sourceLanguage);
  if (match && !needsNumberConversion(match, request)) {
    return translatePhrase(match.phrase, {...request, number: match.number});
  }
  try {
    return await translateRemotely({client, phrasebook}, request);
  } catch {
    return suggestLocally(phrasebook, request);
  }
}
