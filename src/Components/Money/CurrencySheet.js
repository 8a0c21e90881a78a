import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectRatesByQuote} from '../../Reducers/ratesSlice';
import {
  BAHT,
  getCurrencyName,
  searchCurrencies,
} from '../../Services/Money/currencies';
import {ChoiceSheet} from '../Common/ChoiceSheet';

const MAX_RESULT_COUNT = 30;

/** Picks a currency that has a rate. `hasBaht` offers the baht too; other props go to ChoiceSheet. */
export function CurrencySheet({hasBaht = false, ...sheetProps}) {
  const {t, language} = useLocale();
  const quotes = Object.keys(useSelector(selectRatesByQuote));
  const hasRates = quotes.length > 0;
  const listOptions = query =>
    searchCurrencies(hasBaht ? [BAHT, ...quotes] : quotes, query, language)
      .slice(0, MAX_RESULT_COUNT)
      .map(value => ({
        value,
        title: getCurrencyName(value, language),
        detail: value,
      }));

  return (
    <ChoiceSheet
      title={t('money.currency')}
      search={{
        label: t('money.findCurrency'),
        listOptions,
        emptyMessage: hasRates && t('money.noCurrencyFound'),
      }}
      note={!hasRates && t('money.noRatesMessage')}
      {...sheetProps}
    />
  );
}
