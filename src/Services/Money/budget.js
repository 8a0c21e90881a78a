import {sumAmounts} from './conversion';
import {BAHT} from './currencies';

export const MAX_TRIP_COUNT = 50;
export const MAX_TRIP_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 120;
const LOW_REMAINING_SHARE = 0.1;

export const sumExpensesThb = expenses =>
  sumAmounts(expenses.map(expense => expense.amountThb));

function groupExpenses(expenses, key) {
  const groups = new Map();
  for (const expense of expenses) {
    if (!groups.has(expense[key])) {
      groups.set(expense[key], []);
    }
    groups.get(expense[key]).push(expense);
  }
  return [...groups];
}

function getBudgetStatus(totalThb, remainingThb) {
  if (remainingThb < 0) {
    return 'over';
  }
  return remainingThb <= totalThb * LOW_REMAINING_SHARE ? 'low' : 'within';
}

/** `remainingThb` is negative when overspent. `categories` has the largest first. */
export function summarizeBudget(totalThb, expenses) {
  const spentThb = sumExpensesThb(expenses);
  const remainingThb = sumAmounts([totalThb, -spentThb]);
  return {
    totalThb,
    spentThb,
    remainingThb,
    status: getBudgetStatus(totalThb, remainingThb),
    categories: groupExpenses(expenses, 'category')
      .map(([category, group]) => ({category, spentThb: sumExpensesThb(group)}))
      .sort((first, second) => second.spentThb - first.spentThb),
  };
}

/** Returns `{date, expenses}` per date, in the order of `expenses`. */
export function groupExpensesByDate(expenses) {
  return groupExpenses(expenses, 'date').map(([date, group]) => ({
    date,
    expenses: group,
  }));
}

/** A saved expense keeps its rate for as long as it keeps its currency. Undefined without a rate. */
export function findExpenseRate(currency, savedExpense, ratesByQuote) {
  if (currency === savedExpense?.currency) {
    return savedExpense.rate;
  }
  return currency === BAHT ? 1 : ratesByQuote[currency]?.rate;
}
