import {call, put, select} from 'redux-saga/effects';

import {
  getBudgetTripRecordKey,
  receiveBudgets,
  selectBudgetTrip,
} from '../Reducers/budgetsSlice';
import {selectQueuedRecordKeys} from '../Reducers/syncQueueSlice';
import {
  deleteBudgetTrip,
  deleteExpense,
  fetchBudgetTrips,
  putBudgetTrip,
  putExpense,
} from '../Services/Api/budgets';
import {callApi} from './effects';

function* sendExpense(expense) {
  const trip = yield select(selectBudgetTrip, expense.tripId);
  if (!trip) {
    // Deleting the trip has deleted the expense.
    return;
  }
  // The queue continues past a server error, and the server refuses an expense before its trip.
  const queuedRecordKeys = yield select(selectQueuedRecordKeys);
  if (queuedRecordKeys.includes(getBudgetTripRecordKey(trip.id))) {
    yield call(callApi, putBudgetTrip, trip);
  }
  yield call(callApi, putExpense, expense);
}

export const BUDGET_SENDERS = {
  putBudgetTrip: trip => callApi(putBudgetTrip, trip),
  deleteBudgetTrip: tripId => callApi(deleteBudgetTrip, tripId),
  putExpense: sendExpense,
  deleteExpense: expenseId => callApi(deleteExpense, expenseId),
};

export function* refreshBudgets() {
  const trips = yield call(callApi, fetchBudgetTrips);
  const queuedRecordKeys = yield select(selectQueuedRecordKeys);
  yield put(receiveBudgets({trips, queuedRecordKeys}));
}
