import {createRandom} from '../../benchmarks/measurement';
import {
  removeExpense,
  saveBudgetTrip,
  saveExpense,
  selectTripExpenses,
} from '../../src/Reducers/budgetsSlice';
import {selectCatalog} from '../../src/Reducers/catalogSlice';
import {refreshContent} from '../../src/Reducers/deviceSlice';
import {selectPhrasebook} from '../../src/Reducers/phrasebookSlice';
import {expireSession, selectIsSignedIn} from '../../src/Reducers/sessionSlice';
import {selectSyncEntries} from '../../src/Reducers/syncQueueSlice';
import {buildBudgetTrip, buildExpense} from '../support/budgets';
import {
  buildRandomWrite,
  sendWithFaults,
  toAmountsById,
} from '../support/faults';
import {
  getServerMember,
  launchSignedIn,
  signIn,
  waitUntilSynced,
} from '../support/member';
import {
  createPhone,
  launchStore,
  readPersistedState,
  waitUntil,
} from '../support/phone';

const WRITE_COUNT = 1000;
const WRITES_PER_LAUNCH = 100;

const getPhoneAmounts = app =>
  toAmountsById(app.select(selectTripExpenses, 'trip-1'));
const getServerAmounts = phone =>
  toAmountsById(getServerMember(phone).expenses.values());

async function launchWithTrip(phone) {
  const {app} = await launchSignedIn(phone);
  app.dispatch(saveBudgetTrip(buildBudgetTrip()));
  return app;
}

/** Kills the app once its last write is on disk, whatever the sync loop is doing. */
async function relaunchApp(phone, app) {
  await waitUntil(async () => {
    const {budgets} = JSON.parse(await readPersistedState(phone));
    expect(
      toAmountsById(Object.values(JSON.parse(budgets).expensesById)),
    ).toEqual(getPhoneAmounts(app));
  });
  app.stop();
  return launchStore(phone);
}

async function finishSync(app) {
  app.dispatch(refreshContent());
  await waitUntilSynced(app);
}

/** Returns two offline phones of one member, which both hold the expenses `a` and `b`. */
async function launchOfflinePhones() {
  const firstPhone = createPhone();
  const firstApp = await launchWithTrip(firstPhone);
  firstApp.dispatch(saveExpense(buildExpense({id: 'a', amount: 1})));
  firstApp.dispatch(saveExpense(buildExpense({id: 'b', amount: 2})));
  await finishSync(firstApp);
  const secondPhone = createPhone({server: firstPhone.server});
  const {app: secondApp} = await launchSignedIn(secondPhone);
  await waitUntil(() => expect(getPhoneAmounts(secondApp).b).toBe(2));
  firstPhone.device.update({isAirplaneMode: true});
  secondPhone.device.update({isAirplaneMode: true});
  return [
    {...firstPhone, app: firstApp},
    {...secondPhone, app: secondApp},
  ];
}

/** Reconnects `phones` in order, and expects the server and each of them to end at `amounts`. */
async function expectConvergence(phones, amounts) {
  for (const {app, device} of phones) {
    device.update({isAirplaneMode: false});
    await finishSync(app);
  }
  expect(getServerAmounts(phones[0])).toEqual(amounts);
  for (const {app} of phones) {
    app.dispatch(refreshContent());
    await waitUntil(() => expect(getPhoneAmounts(app)).toEqual(amounts));
  }
}

test('no write is lost or duplicated by dropped requests, lost responses and kills', async () => {
  const random = createRandom(7);
  const phone = createPhone();
  let app = await launchWithTrip(phone);
  const expectedAmounts = {};
  const faultRandom = createRandom(11);
  phone.server.intercept = (request, handleRequest) =>
    sendWithFaults(() => handleRequest(request), faultRandom);

  for (let writeIndex = 1; writeIndex <= WRITE_COUNT; writeIndex += 1) {
    app.dispatch(
      buildRandomWrite({
        tripId: 'trip-1',
        amount: writeIndex,
        expectedAmounts,
        random,
      }),
    );
    await new Promise(setImmediate);
    if (writeIndex % WRITES_PER_LAUNCH === 0) {
      app = await relaunchApp(phone, app);
    }
  }
  phone.server.intercept = null;
  await finishSync(app);

  expect(getServerAmounts(phone)).toEqual(expectedAmounts);
  expect(getPhoneAmounts(app)).toEqual(expectedAmounts);
});

test('two phones that edit offline converge on the last write of each record', async () => {
  const [first, second] = await launchOfflinePhones();

  first.app.dispatch(saveExpense(buildExpense({id: 'a', amount: 10})));
  first.app.dispatch(saveExpense(buildExpense({id: 'b', amount: 20})));
  second.app.dispatch(saveExpense(buildExpense({id: 'a', amount: 11})));
  second.app.dispatch(saveExpense(buildExpense({id: 'c', amount: 30})));

  await expectConvergence([first, second], {a: 11, b: 20, c: 30});
});

test('deleted record stays deleted after a later offline edit on another phone', async () => {
  const [first, second] = await launchOfflinePhones();

  first.app.dispatch(removeExpense('a'));
  second.app.dispatch(saveExpense(buildExpense({id: 'a', amount: 11})));

  await expectConvergence([first, second], {b: 2});
});

test('queue left on disk by a kill is not sent under the next member’s token', async () => {
  const phone = createPhone();
  const firstApp = await launchWithTrip(phone);
  phone.device.update({isAirplaneMode: true});
  firstApp.dispatch(saveExpense(buildExpense({id: 'a', amount: 1})));
  const secondApp = await relaunchApp(phone, firstApp);
  secondApp.dispatch(expireSession());
  phone.device.update({isAirplaneMode: false});
  phone.adapters.keyValueStorage.setItem = async () => {};
  await signIn(secondApp, 'jonas@example.com');
  secondApp.stop();

  const app = await launchStore(phone);

  expect(app.select(selectSyncEntries)).not.toEqual([]);
  expect(app.select(selectIsSignedIn)).toBe(false);
});

test.each(['', '{"places": [', '{}', 'null'])(
  'cache files that hold %j are fetched again and cost no member data',
  async text => {
    const phone = createPhone();
    const firstApp = await launchWithTrip(phone);
    await waitUntil(() => expect(firstApp.select(selectCatalog)).toBeTruthy());
    phone.device.update({isAirplaneMode: true});
    firstApp.dispatch(saveExpense(buildExpense({id: 'a', amount: 1})));
    for (const path of await phone.files.listKeys()) {
      await phone.adapters.fileSystem.writeText(path, text);
    }

    const app = await relaunchApp(phone, firstApp);
    phone.device.update({isAirplaneMode: false});
    await finishSync(app);

    await waitUntil(() => {
      expect(app.select(selectCatalog)).toEqual(phone.server.catalog);
      expect(app.select(selectPhrasebook)?.lessons).toHaveLength(1);
    });
    expect(getServerAmounts(phone)).toEqual({a: 1});
  },
);
