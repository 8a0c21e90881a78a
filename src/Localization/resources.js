import english from './en';
import thai from './th';

export const RESOURCES = {en: english, th: thai};
export const LANGUAGES = Object.keys(RESOURCES);
/** Each language's name in that language. */
export const LANGUAGE_NAMES = {en: 'English', th: 'ไทย'};

export function findSupportedLanguage(preferredLanguages) {
  return (
    preferredLanguages.find(language => LANGUAGES.includes(language)) ?? 'en'
  );
}
