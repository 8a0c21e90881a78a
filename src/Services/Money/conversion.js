/** Decimal arithmetic, rounded half up. A `rate` is the units of a currency that one baht buys. */
import Big from 'big.js';

import {MS_PER_DAY, parseIsoDate} from '../localTime';
import {BAHT, getFractionDigits} from './currencies';

// Sources publish nothing over a long weekend.
const MAX_PUBLICATION_AGE_MS = 5 * MS_PER_DAY;

function roundAmount(amount, currency) {
  return amount.round(getFractionDigits(currency), Big.roundHalfUp).toNumber();
}

/** Must equal calculate_amount_thb in server/longtail/budgets/schemas.py. */
export function convertToThb(amount, rate) {
  return roundAmount(Big(amount).div(rate), BAHT);
}

export function convertFromThb(amountThb, {quote, rate}) {
  return roundAmount(Big(amountThb).times(rate), quote);
}

export function sumAmounts(amounts) {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toNumber();
}

/** True 24 hours after the server's fetch, and when the source has stopped publishing. */
export function isRateStale({fetchedAt, publishedOn}, nowMs) {
  return (
    nowMs - Date.parse(fetchedAt) > MS_PER_DAY ||
    nowMs - parseIsoDate(publishedOn) * MS_PER_DAY > MAX_PUBLICATION_AGE_MS
  );
}
