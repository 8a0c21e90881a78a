import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SyncNotice} from '../../Components/Account/SyncNotice';
import {ActionBar} from '../../Components/Common/ActionBar';
import {FailureNotice} from '../../Components/Common/FailureNotice';
import {IconButton} from '../../Components/Common/IconButton';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {ScreenList} from '../../Components/Common/ScreenList';
import {StateView} from '../../Components/Common/StateView';
import {UnavailableView} from '../../Components/Common/UnavailableView';
import {BudgetCard} from '../../Components/Money/BudgetCard';
import {ExpenseDay} from '../../Components/Money/ExpenseDay';
import {MoneyTools} from '../../Components/Money/MoneyTools';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectBudgetTrip,
  selectTripExpenses,
} from '../../Reducers/budgetsSlice';
import {groupExpensesByDate} from '../../Services/Money/budget';
import {buildExpenseCsv} from '../../Services/Money/expenseCsv';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';

/** Route params: `tripId`. */
export function BudgetScreen({
  navigation,
  route: {
    params: {tripId},
  },
}) {
  const {t, language} = useLocale();
  const {shareFile} = useHandoff();
  const trip = useSelector(state => selectBudgetTrip(state, tripId));
  const expenses = useSelector(state => selectTripExpenses(state, tripId));

  if (!trip) {
    return (
      <Screen>
        <ScreenHeader title={t('budget.title')} />
        <UnavailableView
          illustration={{scene: 'night_market', palette: 'sunset'}}
          icon="trash-outline"
          title={t('budget.deletedTitle')}
          message={t('budget.deletedMessage')}
        />
      </Screen>
    );
  }

  const exportExpenses = () =>
    shareFile({
      name: 'longtail-expenses.csv',
      mimeType: 'text/csv',
      text: buildExpenseCsv([...expenses].reverse(), language),
    });

  return (
    <Screen>
      <ScreenHeader
        title={trip.name}
        subtitle={t('budget.expenseCount', {count: expenses.length})}
        trailing={
          <>
            {expenses.length > 0 && (
              <IconButton
                variant="header"
                icon="share-outline"
                label={t('budget.export')}
                onPress={exportExpenses}
              />
            )}
            <IconButton
              variant="header"
              icon="create-outline"
              label={t('budget.edit')}
              onPress={() => navigation.navigate(ROUTES.BUDGET_FORM, {tripId})}
            />
          </>
        }
      />
      <ScreenList
        data={groupExpensesByDate(expenses)}
        keyExtractor={({date}) => date}
        renderItem={({item}) => <ExpenseDay {...item} />}
        refreshControl={<PullToRefresh />}
        ListHeaderComponent={
          <View style={styles.summary}>
            <FailureNotice
              title={t('budget.notBackedUp')}
              failure={trip.failure}
            />
            <BudgetCard trip={trip} />
            <MoneyTools />
            <SyncNotice />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <StateView
              icon="receipt-outline"
              title={t('budget.noExpensesTitle')}
              message={t('budget.noExpensesMessage')}
            />
          </View>
        }
      />
      <ActionBar
        primaryAction={{
          icon: 'add',
          label: t('expense.add'),
          onPress: () => navigation.navigate(ROUTES.EXPENSE_FORM, {tripId}),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.md, paddingBottom: SPACING.md},
  empty: {paddingTop: SPACING.xxxl},
});
