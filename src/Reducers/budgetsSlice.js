import {createSelector, createSlice} from '@reduxjs/toolkit';

import {convertToThb} from '../Services/Money/conversion';
import {applyRejection, mergeServerRecords} from './ownedRecords';
import {prepareQueuedAction, rejectSyncEntry} from './syncQueueSlice';

export const getBudgetTripRecordKey = tripId => `budgetTrip:${tripId}`;
const getExpenseRecordKey = expenseId => `expense:${expenseId}`;

const compareNewestFirst = (first, second) =>
  Date.parse(second.createdAt) - Date.parse(first.createdAt);

function removeOrphanedExpenses({tripsById, expensesById}) {
  for (const {id, tripId} of Object.values(expensesById)) {
    if (!tripsById[tripId]) {
      delete expensesById[id];
    }
  }
}

export const budgetsSlice = createSlice({
  name: 'budgets',
  initialState: {tripsById: {}, expensesById: {}},
  reducers: {
    saveBudgetTrip: {
      prepare: trip =>
        prepareQueuedAction(
          'putBudgetTrip',
          getBudgetTripRecordKey(trip.id),
          trip,
        ),
      reducer(state, {payload: trip}) {
        state.tripsById[trip.id] = trip;
      },
    },
    removeBudgetTrip: {
      prepare: tripId =>
        prepareQueuedAction(
          'deleteBudgetTrip',
          getBudgetTripRecordKey(tripId),
          tripId,
        ),
      reducer(state, {payload: tripId}) {
        delete state.tripsById[tripId];
        removeOrphanedExpenses(state);
      },
    },
    saveExpense: {
      prepare: expense =>
        prepareQueuedAction(
          'putExpense',
          getExpenseRecordKey(expense.id),
          expense,
        ),
      reducer(state, {payload: expense}) {
        const amountThb = convertToThb(expense.amount, expense.rate);
        state.expensesById[expense.id] = {...expense, amountThb};
      },
    },
    removeExpense: {
      prepare: expenseId =>
        prepareQueuedAction(
          'deleteExpense',
          getExpenseRecordKey(expenseId),
          expenseId,
        ),
      reducer(state, {payload: expenseId}) {
        delete state.expensesById[expenseId];
      },
    },
    receiveBudgets(state, {payload: {trips, queuedRecordKeys}}) {
      state.tripsById = mergeServerRecords(
        state.tripsById,
        trips.map(({expenses: _expenses, ...trip}) => trip),
        id => queuedRecordKeys.includes(getBudgetTripRecordKey(id)),
      );
      state.expensesById = mergeServerRecords(
        state.expensesById,
        trips.flatMap(trip => trip.expenses),
        id => queuedRecordKeys.includes(getExpenseRecordKey(id)),
      );
      removeOrphanedExpenses(state);
    },
  },
  extraReducers: builder =>
    builder.addCase(rejectSyncEntry, (state, {payload: {entry, failure}}) => {
      if (entry.operation === 'putBudgetTrip') {
        applyRejection(state.tripsById, entry.payload.id, failure);
        removeOrphanedExpenses(state);
      } else if (entry.operation === 'putExpense') {
        applyRejection(state.expensesById, entry.payload.id, failure);
      }
    }),
  selectors: {
    selectBudgetTrip: (state, tripId) => state.tripsById[tripId],
    selectBudgetTrips: createSelector(
      state => state.tripsById,
      tripsById => Object.values(tripsById).sort(compareNewestFirst),
    ),
    selectExpense: (state, expenseId) => state.expensesById[expenseId],
    /** Latest date first. */
    selectTripExpenses: createSelector(
      [state => state.expensesById, (_, tripId) => tripId],
      (expensesById, tripId) =>
        Object.values(expensesById)
          .filter(expense => expense.tripId === tripId)
          .sort(
            (first, second) =>
              Date.parse(second.date) - Date.parse(first.date) ||
              compareNewestFirst(first, second),
          ),
    ),
  },
});

export const {
  receiveBudgets,
  removeBudgetTrip,
  removeExpense,
  saveBudgetTrip,
  saveExpense,
} = budgetsSlice.actions;
export const {
  selectBudgetTrip,
  selectBudgetTrips,
  selectExpense,
  selectTripExpenses,
} = budgetsSlice.selectors;
