import MiniSearch from 'minisearch';
import {
  extractThaiBigrams,
  extractWords,
  foldSpelling,
  normalizeText,
} from './tokens';

/**
 * @typedef {object} SearchDocument
 * @property {string} type
 * @property {object} record The catalog record that a result shows.
 * @property {string[]} names
 * @property {string[]} keywords Category and area labels, which match with less weight.
 * @property {number} priority 0 for directory entries, which rank after all others; else 1 to 6.
 */

export const MAX_QUERY_LENGTH = 80;
const INDEXING_CHUNK_SIZE = 400;
const FIELD_BOOSTS = {name: 3, spelling: 1.5, keyword: 1};
const PRIORITY_BOOST = 0.25;
const EXACT_NAME_BOOST = 3;
const MIN_FUZZY_WORD_LENGTH = 4;
const MIN_FOLDED_PREFIX_LENGTH = 4;
const MIN_THAI_OVERLAP = 0.6;

const extractTerms = text => [
  ...extractWords(text),
  ...extractThaiBigrams(text),
];
const removeSpaces = text => text.replace(/\s/g, '');

/** Returns each word and each pair of adjacent words, so that "naiharn" finds "Nai Harn". */
function extractSpellings(normalizedName) {
  const words = extractWords(normalizedName).map(foldSpelling);
  return [
    ...words,
    ...words.slice(1).map((word, index) => words[index] + word),
  ];
}

function toIndexEntry({names, keywords}, id) {
  const normalizedNames = names.map(normalizeText);
  const joinUnique = terms => [...new Set(terms)].join(' ');
  return {
    id,
    compactNames: normalizedNames.map(removeSpaces),
    name: joinUnique(normalizedNames.flatMap(extractTerms)),
    spelling: joinUnique(normalizedNames.flatMap(extractSpellings)),
    keyword: joinUnique(extractTerms(normalizeText(keywords.join(',')))),
  };
}

/**
 * Indexes in chunks, yielding between them so that the interface stays responsive.
 * @param {SearchDocument[]} documents
 */
export async function buildSearchIndex(documents) {
  const miniSearch = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: text => text.split(' '),
    processTerm: term => term,
    searchOptions: {boost: FIELD_BOOSTS},
  });
  const compactNames = [];
  for (let start = 0; start < documents.length; start += INDEXING_CHUNK_SIZE) {
    await new Promise(resolve => setTimeout(resolve));
    const chunk = documents.slice(start, start + INDEXING_CHUNK_SIZE);
    const entries = chunk.map((entry, offset) =>
      toIndexEntry(entry, start + offset),
    );
    miniSearch.addAll(entries);
    compactNames.push(...entries.map(entry => entry.compactNames));
  }
  return {documents, compactNames, miniSearch};
}

function buildWordQuery(word, isFuzzy) {
  const spelling = foldSpelling(word);
  const fuzzy = isFuzzy && word.length >= MIN_FUZZY_WORD_LENGTH && 0.25;
  return {
    combineWith: 'OR',
    fuzzy,
    maxFuzzy: 2,
    queries: [
      {
        queries: [word],
        fields: word.length > 2 ? ['name', 'keyword'] : ['name'],
        prefix: true,
      },
      {
        queries: [spelling],
        fields: ['spelling'],
        prefix: spelling.length >= MIN_FOLDED_PREFIX_LENGTH,
      },
    ],
  };
}

function findMatches(miniSearch, words, bigrams, isFuzzy) {
  const thaiQueries = bigrams.map(bigram => ({
    queries: [bigram],
    prefix: bigram.length === 1,
  }));
  const buildQuery = queryWords => ({
    combineWith: 'AND',
    queries: [
      ...queryWords.map(word => buildWordQuery(word, isFuzzy)),
      ...thaiQueries,
    ],
  });
  // The joined form lets "pa tong" find "Patong".
  const variants = words.length > 1 ? [words, [words.join('')]] : [words];
  return miniSearch.search({
    combineWith: 'OR',
    queries: variants.map(buildQuery),
  });
}

function findApproximateMatches(miniSearch, words, bigrams) {
  if (words.length > 0) {
    return findMatches(miniSearch, words, bigrams, true);
  }
  const filter = result =>
    result.queryTerms.length >= bigrams.length * MIN_THAI_OVERLAP;
  return miniSearch
    .search({queries: bigrams, combineWith: 'OR', fields: ['name']})
    .filter(filter);
}

/**
 * Returns the matching documents, best first. Typos are considered when nothing matches as typed.
 * @returns {SearchDocument[]}
 */
export function searchDocuments({documents, compactNames, miniSearch}, query) {
  const text = normalizeText(query.slice(0, MAX_QUERY_LENGTH));
  const words = extractWords(text);
  const bigrams = [...new Set(extractThaiBigrams(text))];
  if (words.length + bigrams.length === 0) {
    return [];
  }
  const exactMatches = findMatches(miniSearch, words, bigrams, false);
  const results =
    exactMatches.length > 0
      ? exactMatches
      : findApproximateMatches(miniSearch, words, bigrams);

  const compactQuery = removeSpaces(text);
  return results
    .map(({id, score}) => {
      const {priority} = documents[id];
      const nameBoost = compactNames[id].includes(compactQuery)
        ? EXACT_NAME_BOOST
        : 1;
      return {
        id,
        tier: priority > 0 ? 0 : 1,
        score: score * nameBoost * (1 + PRIORITY_BOOST * priority),
      };
    })
    .sort(
      (first, second) => first.tier - second.tier || second.score - first.score,
    )
    .map(({id}) => documents[id]);
}
