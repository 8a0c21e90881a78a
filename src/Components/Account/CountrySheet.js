import {useLocale} from '../../Hooks/useLocale';
import {searchCountries} from '../../Services/countries';
import {ChoiceSheet} from '../Common/ChoiceSheet';

const MAX_RESULT_COUNT = 20;

/** Picks a country's code, or null for none. Props go to ChoiceSheet. */
export function CountrySheet(sheetProps) {
  const {t, language} = useLocale();

  function listOptions(query) {
    const options = searchCountries(query, language)
      .slice(0, MAX_RESULT_COUNT)
      .map(({code, name}) => ({value: code, title: name}));
    return query === ''
      ? [{value: null, title: t('profile.noCountry')}, ...options]
      : options;
  }

  return (
    <ChoiceSheet
      title={t('profile.homeCountry')}
      search={{
        label: t('profile.findCountry'),
        listOptions,
        emptyMessage: t('profile.noCountryFound'),
      }}
      {...sheetProps}
    />
  );
}
