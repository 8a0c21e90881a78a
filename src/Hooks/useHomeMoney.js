import {useSelector} from 'react-redux';

import {selectHomeRate} from '../Reducers/ratesSlice';
import {convertFromThb} from '../Services/Money/conversion';
import {formatMoney} from '../Services/Money/moneyText';
import {useLocale} from './useLocale';

/** Returns a function that formats baht in the home currency, or gives null without a rate. */
export function useHomeMoney() {
  const {language} = useLocale();
  const rate = useSelector(selectHomeRate);

  return amountThb =>
    rate
      ? formatMoney(convertFromThb(amountThb, rate), rate.quote, language)
      : null;
}
