import {buildSearchIndex} from '../Search/searchIndex';
import {searchDocuments} from '../Search/searchQuery';
import {extractWords, normalizeText} from '../Search/tokens';
import {renderPhrase} from './phrases';

const MAX_SIMILAR_COUNT = 4;
const MAX_SIMILAR_WORD_COUNT = 12;
// A word in more phrases than this, such as "the", says nothing about the subject.
const MAX_PHRASES_PER_WORD = 80;
const WRITTEN_PRIORITY = 3;
const EXPANDED_PRIORITY = 1;

const indexesByPhrasebook = new WeakMap();

/** Chinese has no spaces, so each character is indexed and searched as a word. */
const separateChinese = text => text.replace(/[\u4E00-\u9FFF]/g, ' $& ');

function buildDocument(phrase) {
  const {texts, romanised} = renderPhrase(phrase);
  return {
    type: 'phrase',
    record: phrase,
    names: [...Object.values(texts), ...phrase.rewordings].map(separateChinese),
    keywords: [romanised],
    priority: phrase.isExpanded ? EXPANDED_PRIORITY : WRITTEN_PRIORITY,
  };
}

/** Returns a promise of the phrasebook's index, which is built once per phrasebook. */
export function getPhraseIndex(phrasebook) {
  if (!indexesByPhrasebook.has(phrasebook)) {
    indexesByPhrasebook.set(
      phrasebook,
      buildSearchIndex(phrasebook.phrases.map(buildDocument)),
    );
  }
  return indexesByPhrasebook.get(phrasebook);
}

export function searchPhrases(index, query) {
  return searchDocuments(index, separateChinese(query)).map(
    ({record}) => record,
  );
}

/** Returns the phrases that contain all of `text`, then those that share its rarest words. */
export function findSimilarPhrases(index, text) {
  const words = extractWords(normalizeText(separateChinese(text))).slice(
    0,
    MAX_SIMILAR_WORD_COUNT,
  );
  const scoresByPhrase = new Map();
  for (const word of new Set(words)) {
    const documentIndexes = index.fields.name.get(word) ?? [];
    if (documentIndexes.length <= MAX_PHRASES_PER_WORD) {
      const weight = Math.log(
        1 + index.documents.length / documentIndexes.length,
      );
      for (const documentIndex of documentIndexes) {
        const phrase = index.documents[documentIndex].record;
        scoresByPhrase.set(phrase, (scoresByPhrase.get(phrase) ?? 0) + weight);
      }
    }
  }
  const partialMatches = [...scoresByPhrase]
    .sort((first, second) => second[1] - first[1])
    .map(([phrase]) => phrase);
  return [...new Set([...searchPhrases(index, text), ...partialMatches])].slice(
    0,
    MAX_SIMILAR_COUNT,
  );
}
