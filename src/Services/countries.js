import german from 'i18n-iso-countries/langs/de.json';
import english from 'i18n-iso-countries/langs/en.json';
import russian from 'i18n-iso-countries/langs/ru.json';
import thai from 'i18n-iso-countries/langs/th.json';
import chinese from 'i18n-iso-countries/langs/zh.json';
import {normalizeText} from './Search/tokens';

// Each entry is a name, or a list of names with the official one first.
const NAMES_BY_LANGUAGE = {
  en: english.countries,
  th: thai.countries,
  zh: chinese.countries,
  ru: russian.countries,
  de: german.countries,
};
// These countries are known by their shortest name, not their official one.
const SHORT_NAME_CODES = ['CN', 'IR', 'MK', 'PS', 'RU', 'TW', 'TZ'];
// Offered before anything is typed.
const SUGGESTED_CODES = ['TH', 'AU', 'CN', 'DE', 'IN', 'RU', 'GB', 'US'];

export function getCountryName(code, language) {
  const names = [NAMES_BY_LANGUAGE[language][code] ?? code].flat();
  if (SHORT_NAME_CODES.includes(code)) {
    names.sort((first, second) => first.length - second.length);
  }
  return names[0];
}

/** Returns the `{code, name}` of each country with a name, in any language, that contains `query`. */
export function searchCountries(query, language) {
  const normalizedQuery = normalizeText(query).trim();
  const collator = new Intl.Collator(language);
  return (normalizedQuery ? Object.keys(english.countries) : SUGGESTED_CODES)
    .filter(code =>
      Object.values(NAMES_BY_LANGUAGE)
        .flatMap(names => names[code] ?? [])
        .some(name => normalizeText(name).includes(normalizedQuery)),
    )
    .map(code => ({code, name: getCountryName(code, language)}))
    .sort((first, second) => collator.compare(first.name, second.name));
}
