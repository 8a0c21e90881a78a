import SearchableMap from 'minisearch/SearchableMap';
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

const INDEXING_CHUNK_SIZE = 400;

const extractTerms = text => [
  ...extractWords(text),
  ...extractThaiBigrams(text),
];

export const removeSpaces = text => text.replace(/\s/g, '');

/** Returns each word and each pair of adjacent words, so that "naiharn" finds "Nai Harn". */
function extractSpellings(normalizedName) {
  const words = extractWords(normalizedName).map(foldSpelling);
  return [
    ...words,
    ...words.slice(1).map((word, index) => words[index] + word),
  ];
}

function addPostings(postingsByTerm, terms, documentIndex) {
  for (const term of new Set(terms)) {
    const postings = postingsByTerm.get(term);
    if (postings) {
      postings.push(documentIndex);
    } else {
      postingsByTerm.set(term, [documentIndex]);
    }
  }
}

/**
 * Returns, per field, a radix tree from each term to the indexes of its documents. MiniSearch's own
 * ranking allocates objects for every document of every term, which common words make too slow.
 * Indexing yields between chunks, so that the interface stays responsive.
 * @param {SearchDocument[]} documents
 */
export async function buildSearchIndex(documents) {
  const postings = {name: new Map(), spelling: new Map(), keyword: new Map()};
  const termsByKeyword = new Map();
  const compactNames = [];

  function getKeywordTerms(keyword) {
    if (!termsByKeyword.has(keyword)) {
      termsByKeyword.set(keyword, extractTerms(normalizeText(keyword)));
    }
    return termsByKeyword.get(keyword);
  }

  function addDocument({names, keywords}, documentIndex) {
    const normalizedNames = names.map(normalizeText);
    addPostings(
      postings.name,
      normalizedNames.flatMap(extractTerms),
      documentIndex,
    );
    addPostings(
      postings.spelling,
      normalizedNames.flatMap(extractSpellings),
      documentIndex,
    );
    addPostings(
      postings.keyword,
      keywords.flatMap(getKeywordTerms),
      documentIndex,
    );
    compactNames.push(normalizedNames.map(removeSpaces));
  }

  for (let start = 0; start < documents.length; start += INDEXING_CHUNK_SIZE) {
    documents
      .slice(start, start + INDEXING_CHUNK_SIZE)
      .forEach((item, offset) => addDocument(item, start + offset));
    await new Promise(resolve => setTimeout(resolve));
  }
  const fields = Object.fromEntries(
    Object.entries(postings).map(([field, postingsByTerm]) => [
      field,
      SearchableMap.from(postingsByTerm),
    ]),
  );
  return {documents, compactNames, fields};
}
