import german from './de';
import english from './en';
import russian from './ru';
import thai from './th';
import chinese from './zh';

export const RESOURCES = {
  en: english,
  th: thai,
  zh: chinese,
  ru: russian,
  de: german,
};
export const LANGUAGES = Object.keys(RESOURCES);
export const LOCALE_TAGS = {
  en: 'en-GB',
  th: 'th-TH',
  zh: 'zh-CN',
  ru: 'ru-RU',
  de: 'de-DE',
};
/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  th: 'ไทย',
  zh: '中文',
  ru: 'Русский',
  de: 'Deutsch',
};

/** `languageTags` are in order of preference, such as `['fr', 'de-AT']`. */
export function findSupportedLanguage(languageTags) {
  return (
    languageTags
      .map(tag => tag.split('-')[0])
      .find(language => LANGUAGES.includes(language)) ?? 'en'
  );
}
