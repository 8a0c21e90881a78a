import {getFractionDigits} from './currencies';

export const MAX_AMOUNT = 999999999;
export const DECIMAL_KEY = '.';
export const DELETE_KEY = 'delete';

const THAI_DIGITS = '๐๑๒๓๔๕๖๗๘๙';
// Each pattern captures the whole part and the fraction.
// 39.99 and 39,99
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
// 1,200.50
const COMMA_GROUPED = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
// 1.200,50
const POINT_GROUPED = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
// Tried first. Russian groups with spaces, which are removed before matching.
const PATTERNS_BY_LANGUAGE = {
  en: COMMA_GROUPED,
  th: COMMA_GROUPED,
  zh: COMMA_GROUPED,
  ru: UNGROUPED,
  de: POINT_GROUPED,
};

/**
 * Reads an amount typed on any keyboard. Null unless it is positive and exact in `currency`.
 * `language` decides where both readings are exact, as for "1,234" in a currency with three decimals.
 */
export function parseAmount(text, currency, language = 'en') {
  const normalizedText = text
    .replace(/\s/g, '')
    .replace(/[๐-๙]/g, digit => THAI_DIGITS.indexOf(digit));
  const patterns = [
    PATTERNS_BY_LANGUAGE[language],
    UNGROUPED,
    COMMA_GROUPED,
    POINT_GROUPED,
  ];
  for (const pattern of patterns) {
    const [isMatch, whole, fraction = ''] = normalizedText.match(pattern) ?? [];
    if (isMatch && fraction.length <= getFractionDigits(currency)) {
      const amount = Number(`0${whole.replace(/[.,]/g, '')}.${fraction}`);
      return amount > 0 && amount <= MAX_AMOUNT ? amount : null;
    }
  }
  return null;
}

/** Drops the decimals of the keypad's `entry` that `currency` does not have. */
export function truncateEntry(entry, currency) {
  const [whole, fraction] = entry.split(DECIMAL_KEY);
  const fractionDigits = getFractionDigits(currency);
  return fraction === undefined || fractionDigits === 0
    ? whole
    : `${whole}.${fraction.slice(0, fractionDigits)}`;
}

/** Returns the keypad's `entry`, such as `0` or `12.`, after a press of `key`. */
export function applyKey(entry, key, currency) {
  if (key === DELETE_KEY) {
    return entry.slice(0, -1) || '0';
  }
  const appended = entry === '0' && key !== DECIMAL_KEY ? key : entry + key;
  const nextEntry = truncateEntry(appended, currency);
  return Number(nextEntry) <= MAX_AMOUNT ? nextEntry : entry;
}
