import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useDispatch} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {chooseHomeCurrency} from '../../Reducers/ratesSlice';
import {BAHT, getCurrencyName} from '../../Services/Money/currencies';
import {formatAmount, groupDigits} from '../../Services/Money/moneyText';
import {SPACING} from '../../Theme/layout';
import {Card, Divider} from '../Common/Card';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {CurrencyButton} from './CurrencyButton';
import {LargeAmount} from './LargeAmount';

const SHORT_SCREEN_HEIGHT = 740;

function AmountRow({currency, text, color}) {
  const {language} = useLocale();
  const dispatch = useDispatch();
  const isCompact = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const name = getCurrencyName(currency, language);

  return (
    <View style={[styles.row, !isCompact && styles.tallRow]}>
      <View style={styles.amount}>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {name}
        </Text>
        <LargeAmount
          text={text}
          color={color}
          isCompact={isCompact}
          aria-live="polite"
        />
      </View>
      {currency === BAHT ? (
        <Text variant="label" color="textSecondary" style={styles.code}>
          {BAHT}
        </Text>
      ) : (
        <CurrencyButton
          currency={currency}
          onChange={choice => dispatch(chooseHomeCurrency(choice))}
        />
      )}
    </View>
  );
}

/** `converter` comes from useConverter. */
export function ConversionCard({converter}) {
  const {t, language} = useLocale();
  const {entry, result, sourceCurrency, targetCurrency} = converter;

  return (
    <Card>
      <AmountRow
        currency={sourceCurrency}
        text={groupDigits(entry, language)}
      />
      <View style={styles.swap}>
        <View style={styles.line}>
          <Divider />
        </View>
        <IconButton
          icon="swap-vertical"
          label={t('converter.swap')}
          onPress={converter.swapCurrencies}
        />
        <View style={styles.line}>
          <Divider />
        </View>
      </View>
      <AmountRow
        currency={targetCurrency}
        color="primary"
        text={
          result === null ? '–' : formatAmount(result, targetCurrency, language)
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  tallRow: {minHeight: 112},
  amount: {flex: 1},
  code: {paddingHorizontal: SPACING.md},
  swap: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.md,
  },
  line: {flex: 1},
});
