import {removeSpaces} from './searchIndex';
import {
  extractThaiBigrams,
  extractWords,
  foldSpelling,
  normalizeText,
} from './tokens';

export const MAX_QUERY_LENGTH = 80;
const FIELD_WEIGHTS = {name: 3, spelling: 2, keyword: 1.5};
const PRIORITY_BOOST = 0.25;
const EXACT_NAME_BOOST = 3;
const MIN_KEYWORD_PREFIX_LENGTH = 3;
const MIN_SPELLING_PREFIX_LENGTH = 4;
const LETTERS_PER_TYPO = 3.5;
const MAX_TYPO_COUNT = 2;
// With typos allowed, this share of a Thai query's bigrams has to match.
const MIN_THAI_OVERLAP = 0.6;

/** Raises each document's entry in `scores` to the weight of its best match of `term` in `field`. */
function scoreField(index, scores, {field, term, isPrefix, maxTypoCount = 0}) {
  const tree = index.fields[field];
  function applyMatch(documentIndexes, closeness) {
    const score = FIELD_WEIGHTS[field] * closeness;
    for (let offset = 0; offset < documentIndexes.length; offset += 1) {
      scores[documentIndexes[offset]] = Math.max(
        scores[documentIndexes[offset]],
        score,
      );
    }
  }

  applyMatch(tree.get(term) ?? [], 1);
  if (isPrefix) {
    tree
      .atPrefix(term)
      .forEach((longerTerm, postings) =>
        applyMatch(postings, (1 + term.length / longerTerm.length) / 3),
      );
  }
  if (maxTypoCount > 0) {
    tree
      .fuzzyGet(term, maxTypoCount)
      .forEach(([postings, typoCount]) =>
        applyMatch(postings, 1 / (1 + typoCount)),
      );
  }
}

function listWordLookups(word, allowsTypos) {
  const spelling = foldSpelling(word);
  const maxTypoCount = allowsTypos
    ? Math.min(Math.floor(word.length / LETTERS_PER_TYPO), MAX_TYPO_COUNT)
    : 0;
  return [
    {field: 'name', term: word, isPrefix: true, maxTypoCount},
    {
      field: 'spelling',
      term: spelling,
      isPrefix: spelling.length >= MIN_SPELLING_PREFIX_LENGTH,
      maxTypoCount: Math.min(maxTypoCount, 1),
    },
    {
      field: 'keyword',
      term: word,
      isPrefix: word.length >= MIN_KEYWORD_PREFIX_LENGTH,
      maxTypoCount,
    },
  ];
}

function listBigramLookups(bigram) {
  return ['name', 'keyword'].map(field => ({
    field,
    term: bigram,
    isPrefix: bigram.length === 1,
  }));
}

/** Returns each document's mean score over `lookupGroups`, or 0 if it matches too few of the groups. */
function scoreDocuments(index, lookupGroups, minMatchCount) {
  const documentCount = index.documents.length;
  const totals = new Float32Array(documentCount);
  const matchCounts = new Uint8Array(documentCount);
  for (const lookups of lookupGroups) {
    const scores = new Float32Array(documentCount);
    lookups.forEach(lookup => scoreField(index, scores, lookup));
    for (
      let documentIndex = 0;
      documentIndex < documentCount;
      documentIndex += 1
    ) {
      totals[documentIndex] += scores[documentIndex];
      matchCounts[documentIndex] += scores[documentIndex] > 0 ? 1 : 0;
    }
  }
  return totals.map((total, documentIndex) =>
    matchCounts[documentIndex] >= minMatchCount
      ? total / lookupGroups.length
      : 0,
  );
}

function findMatches(index, words, bigrams, allowsTypos) {
  const requiredBigramCount = Math.ceil(
    bigrams.length * (allowsTypos && words.length === 0 ? MIN_THAI_OVERLAP : 1),
  );
  const scoreWords = queryWords =>
    scoreDocuments(
      index,
      [
        ...queryWords.map(word => listWordLookups(word, allowsTypos)),
        ...bigrams.map(listBigramLookups),
      ],
      queryWords.length + requiredBigramCount,
    );
  const scores = scoreWords(words);
  // The joined form lets "pa tong" find "Patong".
  const joinedScores = words.length > 1 ? scoreWords([words.join('')]) : scores;

  const matches = [];
  scores.forEach((score, documentIndex) => {
    if (score > 0 || joinedScores[documentIndex] > 0) {
      matches.push({
        documentIndex,
        score: Math.max(score, joinedScores[documentIndex]),
      });
    }
  });
  return matches;
}

/**
 * Returns the matching documents, best first. Typos are considered when nothing matches as typed.
 * @returns {import('./searchIndex').SearchDocument[]}
 */
export function searchDocuments(index, query) {
  const {documents, compactNames} = index;
  const text = normalizeText(query.slice(0, MAX_QUERY_LENGTH));
  const words = extractWords(text);
  const bigrams = [...new Set(extractThaiBigrams(text))];
  if (words.length + bigrams.length === 0) {
    return [];
  }
  const exactMatches = findMatches(index, words, bigrams, false);
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : findMatches(index, words, bigrams, true);

  const compactQuery = removeSpaces(text);
  return matches
    .map(({documentIndex, score}) => {
      const {priority} = documents[documentIndex];
      const nameBoost = compactNames[documentIndex].includes(compactQuery)
        ? EXACT_NAME_BOOST
        : 1;
      return {
        documentIndex,
        tier: priority > 0 ? 0 : 1,
        score: score * nameBoost * (1 + PRIORITY_BOOST * priority),
      };
    })
    .sort(
      (first, second) => first.tier - second.tier || second.score - first.score,
    )
    .map(({documentIndex}) => documents[documentIndex]);
}
