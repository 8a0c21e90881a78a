import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useHomeMoney} from '../../Hooks/useHomeMoney';
import {useLocale} from '../../Hooks/useLocale';
import {selectToday} from '../../Reducers/regionSelectors';
import {formatRelativeDay, joinDetails} from '../../Services/formatting';
import {parseIsoDate} from '../../Services/localTime';
import {sumExpensesThb} from '../../Services/Money/budget';
import {BAHT} from '../../Services/Money/currencies';
import {formatMoney} from '../../Services/Money/moneyText';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';
import {EXPENSE_THEMES} from '../../Theme/moneyTheme';
import {RowGroup} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {Text} from '../Common/Text';
import {AmountListRow} from './AmountListRow';

function ExpenseRow({expense}) {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const formatHomeMoney = useHomeMoney();
  const {id, tripId, amount, amountThb, currency, category, note, failure} =
    expense;
  const categoryName = t(`expense.categories.${category}`);

  return (
    <AmountListRow
      title={note ?? categoryName}
      subtitle={joinDetails(
        note && categoryName,
        failure && t('budget.notBackedUp'),
      )}
      leading={<IconTile {...EXPENSE_THEMES[category]} />}

      bahtText={formatMoney(amountThb, BAHT, language)}
      foreignText={
        currency === BAHT
          ? formatHomeMoney(amountThb)
          : formatMoney(amount, currency, language)
      }

      onPress={() =>
        navigation.navigate(ROUTES.EXPENSE_FORM, {tripId, expenseId: id})
      }
    />
  );
}

export function ExpenseDay({date, expenses}) {
  const locale = useLocale();
  const today = useSelector(selectToday);

  return (
    <View style={styles.day}>
      <View style={styles.header}>
        <Text variant="heading" role="heading">
          {formatRelativeDay(parseIsoDate(date), today, locale, 'shortDate')}
        </Text>
        <Text variant="label" color="textSecondary">
          {formatMoney(sumExpensesThb(expenses), BAHT, locale.language)}
        </Text>
      </View>
      <RowGroup>
        {expenses.map(expense => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {gap: SPACING.sm, paddingTop: SPACING.xs},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
