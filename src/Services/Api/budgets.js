/** @returns {Promise<import('./schema').BudgetTrip[]>} */
export async function fetchBudgetTrips(client) {
  return (await client.get('/budget-trips')).data.items;
}

export async function putBudgetTrip(client, {id, name, totalThb, createdAt}) {
  await client.put(`/budget-trips/${id}`, {name, totalThb, createdAt});
}

export async function deleteBudgetTrip(client, tripId) {
  await client.delete(`/budget-trips/${tripId}`);
}

export async function putExpense(client, {id, ...expense}) {
  await client.put(`/expenses/${id}`, expense);
}

export async function deleteExpense(client, expenseId) {
  await client.delete(`/expenses/${expenseId}`);
}
