import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** @returns {import('../Services/formatting').Locale} */
export function useLocale() {
  const {t, i18n} = useTranslation();
  return useMemo(() => ({t, language: i18n.language}), [t, i18n.language]);
}
