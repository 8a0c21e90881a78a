import {StyleSheet, View} from 'react-native';

import {useHomeMoney} from '../../Hooks/useHomeMoney';
import {useLocale} from '../../Hooks/useLocale';
import {convertToThb} from '../../Services/Money/conversion';
import {BAHT} from '../../Services/Money/currencies';
import {
  formatAmount,
  formatMoney,
  formatRate,
} from '../../Services/Money/moneyText';
import {SPACING} from '../../Theme/layout';
import {Text} from '../Common/Text';
import {TextField} from '../Common/TextField';
import {CurrencyButton} from './CurrencyButton';
import {RateStatus} from './RateStatus';

/** The amount and currency of useExpenseForm's `form`, with the amount as it was understood. */
export function AmountField({form, savedExpense, hasError}) {
  const {t, language} = useLocale();
  const formatHomeMoney = useHomeMoney();
  const {values, expense, updateValues} = form;
  const {currency} = values;
  const isForeign = currency !== BAHT;
  const keepsSavedRate = currency === savedExpense?.currency;

  function describeAmount({amount, rate}) {
    const counterpart = isForeign
      ? formatMoney(convertToThb(amount, rate), BAHT, language)
      : formatHomeMoney(amount);
    return [formatMoney(amount, currency, language), counterpart]
      .filter(Boolean)
      .join(' = ');
  }

  return (
    <View style={styles.field}>
      <TextField
        autoFocus={!savedExpense}
        label={t('expense.amount')}
        inputMode="decimal"
        placeholder="0"
        value={values.amountText}
        maxLength={20}
        error={
          hasError &&
          t('expense.amountInvalid', {
            example: formatAmount(120, currency, language),
          })
        }
        onChangeText={amountText => updateValues({amountText})}
      />
      <View style={styles.row}>
        <CurrencyButton
          hasBaht
          currency={currency}
          onChange={choice => updateValues({currency: choice})}
        />
        <Text
          variant="label"
          color="primary"
          align="right"
          style={styles.preview}>
          {expense && describeAmount(expense)}
        </Text>
      </View>
      {isForeign && !keepsSavedRate && <RateStatus currency={currency} />}
      {isForeign && keepsSavedRate && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('expense.savedRate', {
            rate: formatRate(
              {quote: currency, rate: savedExpense.rate},
              language,
            ),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  preview: {flex: 1},
});
