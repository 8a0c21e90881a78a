import currenciesByCountry from 'country-to-currency';

import {RESOURCES} from '../../Localization/resources';
import {searchCountries} from '../countries';
import {normalizeText} from '../Search/tokens';

export const BAHT = 'THB';
const FALLBACK_CURRENCY = 'USD';
const COMMON_CURRENCIES = [
  BAHT,
  'USD',
  'EUR',
  'GBP',
  'AUD',
  'CNY',
  'RUB',
  'INR',
];
// ISO 4217 minor units other than two. The rupiah has two, but no price uses them.
const WHOLE_UNIT_CURRENCIES =
  'BIF CLP DJF GNF IDR ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(
    ' ',
  );
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getFractionDigits(currency) {
  if (WHOLE_UNIT_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function getCurrencyName(currency, language) {
  return RESOURCES[language].currencies[currency] ?? currency;
}

/** Returns the currency of `homeCountry`, or US dollars where that is unknown or the baht. */
export function getDefaultCurrency(homeCountry) {
  const currency = currenciesByCountry[homeCountry];
  return currency && currency !== BAHT ? currency : FALLBACK_CURRENCY;
}

/** Filters `currencies` by code, name or country. Code matches come first, then common ones. */
export function searchCurrencies(currencies, query, language) {
  const normalizedQuery = normalizeText(query).trim();
  const countryCurrencies = searchCountries(query, language).map(
    ({code}) => currenciesByCountry[code],
  );
  const matchesCode = currency =>
    currency.toLowerCase().startsWith(normalizedQuery);
  const matchesName = currency =>
    Object.keys(RESOURCES).some(nameLanguage =>
      normalizeText(getCurrencyName(currency, nameLanguage)).includes(
        normalizedQuery,
      ),
    );
  const ordered = [
    ...COMMON_CURRENCIES.filter(currency => currencies.includes(currency)),
    ...currencies,
  ];
  return [
    ...new Set([
      ...ordered.filter(matchesCode),
      ...ordered.filter(matchesName),
      ...ordered.filter(currency => countryCurrencies.includes(currency)),
    ]),
  ];
}
