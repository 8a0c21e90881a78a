// Hermes lacks Intl.PluralRules, which i18next needs when it loads.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {LANGUAGES, RESOURCES} from './resources';

export function createI18n(language = 'en') {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      LANGUAGES.map(code => [code, {translation: RESOURCES[code]}]),
    ),
    initAsync: false,
    // React Native renders text literally, so HTML escaping would show as entities.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
