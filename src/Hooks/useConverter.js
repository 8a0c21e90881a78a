import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectHomeCurrency, selectHomeRate} from '../Reducers/ratesSlice';
import {applyKey, truncateEntry} from '../Services/Money/amountInput';
import {convertFromThb, convertToThb} from '../Services/Money/conversion';
import {BAHT} from '../Services/Money/currencies';

/** `entry` is the keypad's text in `sourceCurrency`. `result` is null without a rate. */
export function useConverter() {
  const homeCurrency = useSelector(selectHomeCurrency);
  const rate = useSelector(selectHomeRate);
  const [typedEntry, setTypedEntry] = useState('0');
  const [isFromBaht, setIsFromBaht] = useState(true);
  const sourceCurrency = isFromBaht ? BAHT : homeCurrency;
  const entry = truncateEntry(typedEntry, sourceCurrency);
  const convertAmount = amount =>
    isFromBaht ? convertFromThb(amount, rate) : convertToThb(amount, rate.rate);

  return {
    entry,
    sourceCurrency,
    targetCurrency: isFromBaht ? homeCurrency : BAHT,
    result: rate ? convertAmount(Number(entry)) : null,
    pressKey: key => setTypedEntry(applyKey(entry, key, sourceCurrency)),
    clearEntry: () => setTypedEntry('0'),
    swapCurrencies: () => setIsFromBaht(!isFromBaht),
  };
}
