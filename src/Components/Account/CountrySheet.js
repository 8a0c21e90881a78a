import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {searchCountries} from '../../Services/countries';
import {RadioRow} from '../Common/RadioRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';
import {TextField} from '../Common/TextField';

const MAX_RESULT_COUNT = 20;

function CountryChoices({selectedCode, onSelect}) {
  const {t, language} = useLocale();
  const [query, setQuery] = useState('');
  const countries = useMemo(
    () => searchCountries(query, language),
    [query, language],
  );

  return (
    <>
      <TextField
        isInSheet
        icon="search-outline"
        label={t('profile.findCountry')}
        value={query}
        autoCorrect={false}
        onChangeText={setQuery}
      />
      <View
        role="radiogroup"
        aria-label={t('profile.homeCountry')}
        style={styles.choices}>
        {query === '' && (
          <RadioRow
            title={t('profile.noCountry')}
            isSelected={selectedCode === null}
            onPress={() => onSelect(null)}
          />
        )}
        {countries.slice(0, MAX_RESULT_COUNT).map(({code, name}) => (
          <RadioRow
            key={code}
            title={name}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        ))}
        {countries.length === 0 && (
          <Text color="textSecondary">{t('profile.noCountryFound')}</Text>
        )}
      </View>
    </>
  );
}

export function CountrySheet({isVisible, selectedCode, onSelect, onClose}) {
  const {t} = useLocale();

  function handleSelect(code) {
    onSelect(code);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('profile.homeCountry')}
      onClose={onClose}>
      <CountryChoices selectedCode={selectedCode} onSelect={handleSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet from jumping as the results narrow.
  choices: {minHeight: 340},
});
