import {buildErrorResponse} from '../../dev/fakes/apiServer';
import {
  removeBudgetTrip,
  saveBudgetTrip,
  saveExpense,
  selectExpense,
  selectTripExpenses,
} from '../../src/Reducers/budgetsSlice';
import {selectSyncEntries} from '../../src/Reducers/syncQueueSlice';
import {buildBudgetTrip, buildExpense} from '../support/budgets';
import {createPhone, launchStore, signIn, waitUntil} from '../support/phone';

async function launchSignedIn(phoneOptions) {
  const phone = createPhone(phoneOptions);
  const app = await launchStore(phone);
  await signIn(app);
  return {
    phone,
    app,
    member: phone.server.membersByEmail.get('emma@example.com'),
  };
}

function saveTripWithExpense(app) {
  app.dispatch(saveBudgetTrip(buildBudgetTrip()));
  app.dispatch(saveExpense(buildExpense()));
}

const waitUntilSynced = app =>
  waitUntil(() => expect(app.select(selectSyncEntries)).toEqual([]));

test('an expense saved offline reaches a second phone', async () => {
  const {phone, app} = await launchSignedIn();
  phone.device.update({isAirplaneMode: true});
  saveTripWithExpense(app);

  phone.device.update({isAirplaneMode: false});
  await waitUntilSynced(app);
  const second = await launchSignedIn({server: phone.server});

  await waitUntil(() =>
    expect(second.app.select(selectTripExpenses, 'trip-1')).toEqual([
      buildExpense(),
    ]),
  );
});

test('an expense is backed up after a server error on its trip', async () => {
  const {phone, app, member} = await launchSignedIn();
  phone.device.update({isAirplaneMode: true});
  saveTripWithExpense(app);
  const failures = [buildErrorResponse(500, 'server_error', 'Try again.')];
  phone.server.intercept = ({path}) =>
    path === '/budget-trips/trip-1' ? failures.pop() : null;

  phone.device.update({isAirplaneMode: false});
  await waitUntilSynced(app);

  expect([...member.expenses.keys()]).toEqual(['expense-1']);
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
