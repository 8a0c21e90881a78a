import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectRatesByQuote} from '../../Reducers/ratesSlice';
import {
  BAHT,
  getCurrencyName,
  searchCurrencies,
} from '../../Services/Money/currencies';
import {RadioRow} from '../Common/RadioRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';
import {TextField} from '../Common/TextField';

const MAX_RESULT_COUNT = 30;

function CurrencyChoices({selectedCurrency, hasBaht, onSelect}) {
  const {t, language} = useLocale();
  const quotes = Object.keys(useSelector(selectRatesByQuote));
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(
    hasBaht ? [BAHT, ...quotes] : quotes,
    query,
    language,
  );

  return (
    <>
      <TextField
        isInSheet
        icon="search-outline"
        label={t('money.findCurrency')}
        value={query}
        autoCorrect={false}
        onChangeText={setQuery}
      />
      <View role="radiogroup" style={styles.choices}>
        {currencies.slice(0, MAX_RESULT_COUNT).map(currency => (
          <RadioRow
            key={currency}
            title={getCurrencyName(currency, language)}
            value={currency}
            isSelected={currency === selectedCurrency}
            onPress={() => onSelect(currency)}
          />
        ))}
        {quotes.length === 0 && (
          <Text color="textSecondary">{t('money.noRatesMessage')}</Text>
        )}
        {quotes.length > 0 && currencies.length === 0 && (
          <Text color="textSecondary">{t('money.noCurrencyFound')}</Text>
        )}
      </View>
    </>
  );
}

/** Picks a currency that has a rate. `hasBaht` offers the baht too. */
export function CurrencySheet({
  isVisible,
  selectedCurrency,
  hasBaht = false,
  onSelect,
  onClose,
}) {
  const {t} = useLocale();

  function handleSelect(currency) {
    onSelect(currency);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('money.currency')} onClose={onClose}>
      <CurrencyChoices
        selectedCurrency={selectedCurrency}
        hasBaht={hasBaht}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet from jumping as the results narrow.
  choices: {minHeight: 340},
});
