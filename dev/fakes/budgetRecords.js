/** The fake API's budgets and expenses. */
import {convertToThb} from '../../src/Services/Money/conversion';

function listTrips({budgetTrips, expenses}) {
  return [...budgetTrips.values()].map(trip => ({
    ...trip,
    expenses: [...expenses.values()]
      .filter(expense => expense.tripId === trip.id)
      .map(expense => ({
        ...expense,
        amountThb: convertToThb(expense.amount, expense.rate),
      })),
  }));
}

export function handleBudgetRequest({method, path, body}, member) {
  const [, resource, id] = path.split('/');
  const isExpense = resource === 'expenses';
  const records = isExpense ? member.expenses : member.budgetTrips;
  if (method === 'GET') {
    return {status: 200, data: {items: listTrips(member)}};
  }
  if (method === 'DELETE') {
    records.delete(id);
    member.deletedIds.add(id);
    return {status: 204};
  }
  if (member.deletedIds.has(id)) {
    return {
      status: 410,
      data: {code: 'record_deleted', message: 'This was deleted.', fields: {}},
    };
  }
  if (isExpense && !member.budgetTrips.has(body.tripId)) {
    return {
      status: 422,
      data: {
        code: 'budget_trip_unknown',
        message: 'Unknown budget.',
        fields: {},
      },
    };
  }
  records.set(id, {...body, id});
  return {status: 204};
}
