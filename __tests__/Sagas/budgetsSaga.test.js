import {buildErrorResponse} from '../../dev/fakes/apiServer';
import {
  removeBudgetTrip,
  saveBudgetTrip,
  saveExpense,
  selectExpense,
  selectTripExpenses,
} from '../../src/Reducers/budgetsSlice';
import {buildBudgetTrip, buildExpense} from '../support/budgets';
import {
  getServerMember,
  launchSignedIn,
  waitUntilSynced,
} from '../support/member';
import {createPhone, waitUntil} from '../support/phone';

function saveTripWithExpense(app) {
  app.dispatch(saveBudgetTrip(buildBudgetTrip()));
  app.dispatch(saveExpense(buildExpense()));
}

test('an expense saved offline reaches a second phone', async () => {
  const {phone, app} = await launchSignedIn();
  phone.device.update({isAirplaneMode: true});
  saveTripWithExpense(app);

  phone.device.update({isAirplaneMode: false});
  await waitUntilSynced(app);
  const second = await launchSignedIn(createPhone({server: phone.server}));

  await waitUntil(() =>
    expect(second.app.select(selectTripExpenses, 'trip-1')).toEqual([
      buildExpense(),
    ]),
  );
});

test('an expense is backed up after a server error on its trip', async () => {
  const {phone, app} = await launchSignedIn();
  phone.device.update({isAirplaneMode: true});
  saveTripWithExpense(app);
  const failures = [buildErrorResponse(500, 'server_error', 'Try again.')];
  phone.server.intercept = ({path}) =>
    path === '/budget-trips/trip-1' ? failures.pop() : null;

  phone.device.update({isAirplaneMode: false});
  await waitUntilSynced(app);

  expect([...getServerMember(phone).expenses.keys()]).toEqual(['expense-1']);
});

test('the expenses of a trip deleted offline are never sent', async () => {
  const {phone, app} = await launchSignedIn();
  phone.device.update({isAirplaneMode: true});
  saveTripWithExpense(app);
  app.dispatch(removeBudgetTrip('trip-1'));

  phone.device.update({isAirplaneMode: false});
  await waitUntilSynced(app);

  expect(phone.server.requests.map(({path}) => path)).not.toContain(
    '/expenses/expense-1',
  );
});

test('a refused expense stays on the phone with the reason', async () => {
  const {phone, app} = await launchSignedIn();
  phone.server.intercept = ({path}) =>
    path.startsWith('/expenses')
      ? buildErrorResponse(422, 'expense_limit_reached', 'Too many.')
      : null;

  saveTripWithExpense(app);
  await waitUntilSynced(app);

  expect(app.select(selectExpense, 'expense-1').failure.message).toBe(
    'Too many.',
  );
});
