import {useLocale} from './useLocale';

/** Returns `t` for a speaker of `language`, whatever the interface language is. */
export function useSpeakerText(language) {
  const {t} = useLocale();
  return (key, values) => t(key, {...values, lng: language});
}
