import {useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import {selectRatesByQuote} from '../Reducers/ratesSlice';
import {selectToday} from '../Reducers/regionSelectors';
import {localizeDecimalPoint} from '../Services/formatting';
import {MAX_AMOUNT, parseAmount} from '../Services/Money/amountInput';
import {findExpenseRate} from '../Services/Money/budget';
import {convertToThb} from '../Services/Money/conversion';
import {BAHT} from '../Services/Money/currencies';
import {toIsoDate} from '../Services/Plan/tripDates';
import {toSingleLine} from '../Services/singleLine';
import {useLocale} from './useLocale';

/** Edits `savedExpense`, or a new expense. `expense` is null while the amount is invalid. */
export function useExpenseForm(savedExpense) {
  const {language} = useLocale();
  const today = useSelector(selectToday);
  const ratesByQuote = useSelector(selectRatesByQuote);
  const [initialValues] = useState({
    amountText: localizeDecimalPoint(
      String(savedExpense?.amount ?? ''),
      language,
    ),
    currency: savedExpense?.currency ?? BAHT,
    category: savedExpense?.category ?? 'food',
    date: savedExpense?.date ?? toIsoDate(today),
    note: savedExpense?.note ?? '',
  });
  const [values, setValues] = useState(initialValues);
  const {amountText, currency, category, date, note} = values;
  const amount = parseAmount(amountText, currency, language);
  const rate = findExpenseRate(currency, savedExpense, ratesByQuote);
  const isValid = amount && rate && convertToThb(amount, rate) <= MAX_AMOUNT;

  return {
    values,
    expense: isValid
      ? {amount, currency, rate, category, date, note: toSingleLine(note)}
      : null,
    isChanged: !shallowEqual(values, initialValues),
    updateValues: changes => setValues(current => ({...current, ...changes})),
  };
}
