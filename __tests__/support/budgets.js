const CREATED_AT = '2027-01-13T03:00:00Z';

export function buildBudgetTrip(overrides) {
  return {
    id: 'trip-1',
    name: 'Phuket',
    totalThb: 10000,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildExpense(overrides) {
  return {
    id: 'expense-1',
    tripId: 'trip-1',
    amount: 640,
    currency: 'THB',
    rate: 1,
    amountThb: 640,
    category: 'food',
    date: '2027-01-13',
    note: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
