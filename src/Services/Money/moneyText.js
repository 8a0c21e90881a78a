import {formatNumber, localizeDecimalPoint} from '../formatting';
import {BAHT, getFractionDigits} from './currencies';

// Any other currency shows its code, after a no-break space.
const SYMBOLS = {THB: '฿', USD: 'US$', AUD: 'A$', EUR: '€', GBP: '£'};

const getPrefix = currency => SYMBOLS[currency] ?? `${currency}\u00A0`;

/** Groups the whole part of `digits`, such as `1200.5`, and keeps every digit of its fraction. */
export function groupDigits(digits, language) {
  return localizeDecimalPoint(digits, language).replace(/^\d+/, whole =>
    formatNumber(Number(whole), language),
  );
}

/** Formats the size of `amount` with the decimals of `currency`, and no symbol. */
export function formatAmount(amount, currency, language) {
  return groupDigits(
    Math.abs(amount).toFixed(getFractionDigits(currency)),
    language,
  );
}

/** Whole baht have no decimals, as on a Thai price tag. */
export function formatMoney(amount, currency, language) {
  const digits =
    currency === BAHT && Number.isInteger(amount)
      ? formatNumber(Math.abs(amount), language)
      : formatAmount(amount, currency, language);
  return `${amount < 0 ? '−' : ''}${getPrefix(currency)}${digits}`;
}

export function formatMoneyRange([low, high], currency, language) {
  const lowText = formatMoney(low, currency, language);
  const highText = formatMoney(high, currency, language);
  return low === high
    ? lowText
    : `${lowText}–${highText.slice(getPrefix(currency).length)}`;
}

/** States a rate from its more valuable side: "1 USD = 35.71 THB", but "1 THB = 4.3 JPY". */
export function formatRate({quote, rate}, language) {
  return rate < 1
    ? `1 ${quote} = ${formatNumber(1 / rate, language, 2)} ${BAHT}`
    : `1 ${BAHT} = ${formatNumber(rate, language, 2)} ${quote}`;
}
