import {getFractionDigits} from './currencies';

export const MAX_AMOUNT = 999999999;
export const DECIMAL_KEY = '.';
export const DELETE_KEY = 'delete';

const THAI_DIGITS = '๐๑๒๓๔๕๖๗๘๙';
/** Tried in order. Each captures the whole part and the fraction. */
const AMOUNT_PATTERNS = [
  // 1,200.50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  // 39.99 and 39,99
  /^(\d*)(?:[.,](\d*))?$/,
  // 1.200,50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/** Reads an amount typed on any keyboard. Null unless it is positive and exact in `currency`. */
export function parseAmount(text, currency) {
  const normalizedText = text
    .replace(/\s/g, '')
    .replace(/[๐-๙]/g, digit => THAI_DIGITS.indexOf(digit));
  for (const pattern of AMOUNT_PATTERNS) {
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
