const IGNORED_MARKS = /[\u0300-\u036F\u0E47-\u0E4C'’]/g;
const THAI_RUN = /[\u0E01-\u0E4E][\u0E01-\u0E4E\s]*/g;
const WORD = /[a-z0-9\u00DF-\u024F\u0400-\u04FF\u4E00-\u9FFF]+/g;

// Thai has no single romanisation: Nai Harn, Nai Han; Chalong, Chalorng; Koh, Ko, Gor.
const SPELLING_RULES = [
  [/([ptk])h/g, '$1'],
  [/([ao])[rh](?![aeiou])/g, '$1'],
  [/c(?!h)|(^|[^n])g/g, '$1k'],
  [/j/g, 'ch'],
  [/v/g, 'w'],
  [/ee|y$/g, 'i'],
  [/oo/g, 'u'],
  [/d$/g, 't'],
  [/(.)\1/g, '$1'],
];

/** Removes letter case, accents, apostrophes and Thai tone marks. */
export function normalizeText(text) {
  return text.toLowerCase().normalize('NFD').replace(IGNORED_MARKS, '');
}

/** Returns the words of scripts other than Thai. */
export function extractWords(normalizedText) {
  return normalizedText.match(WORD) ?? [];
}

/** Maps the common romanisations of a Thai word to one spelling. */
export function foldSpelling(word) {
  return SPELLING_RULES.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    word,
  );
}

/** Thai has no spaces between words, so it is matched by overlapping pairs of characters. */
export function extractThaiBigrams(normalizedText) {
  return (normalizedText.match(THAI_RUN) ?? []).flatMap(run => {
    const letters = run.replace(/\s/g, '');
    const bigramCount = Math.max(letters.length - 1, 1);
    return Array.from({length: bigramCount}, (_, index) =>
      letters.slice(index, index + 2),
    );
  });
}
