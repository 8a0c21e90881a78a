// Excludes the baht sign, U+0E3F, which also appears in English text.
const THAI_LETTER = /[\u0E01-\u0E3A\u0E40-\u0E5B]/;

export function containsThai(text) {
  return THAI_LETTER.test(text);
}

/** Returns the name to show first for a region, area or place. */
export function getDisplayName(record, language) {
  return language === 'th' && record.nameTh ? record.nameTh : record.name;
}

/** Returns the name in the other script, or null when there is only one. */
export function getSecondaryName(record, language) {
  if (!record.nameTh || record.nameTh === record.name) {
    return null;
  }
  return language === 'th' ? record.name : record.nameTh;
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}
