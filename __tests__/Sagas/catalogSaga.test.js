import {
  requestRegion,
  selectCatalog,
  selectCatalogFailure,
  selectIsCatalogRefreshing,
} from '../../src/Reducers/catalogSlice';
import {refreshContent} from '../../src/Reducers/deviceSlice';
import {selectPlaces} from '../../src/Reducers/placeSelectors';
import {selectRegionId} from '../../src/Reducers/settingsSlice';
import {selectToast} from '../../src/Reducers/toastSlice';
import {buildCatalog, buildPlace} from '../support/builders';
import {createPhone, launchStore, waitUntil} from '../support/phone';

const UPDATED_CATALOG = buildCatalog({
  places: [buildPlace({name: 'Kata Yai Beach'})],
});

async function launchWithCatalog(phone) {
  const app = await launchStore(phone);
  await waitUntil(() => expect(app.select(selectCatalog)).not.toBeNull());
  return app;
}

async function refreshCatalog(app) {
  app.dispatch(refreshContent());
  await waitUntil(() =>
    expect(app.select(selectIsCatalogRefreshing)).toBe(false),
  );
}

function relaunchOffline(phone, app) {
  app.stop();
  phone.device.update({isAirplaneMode: true});
  return launchStore(phone);
}

const listCatalogPaths = async phone =>
  (await phone.files.listKeys()).filter(path =>
    path.startsWith('snapshots/catalog-phuket/'),
  );

test('3 MB catalog loads whole after an offline relaunch', async () => {
  const places = Array.from({length: 6000}, (_, index) =>
    buildPlace({id: `place-${index}`, description: 'ก'.repeat(400)}),
  );
  const phone = createPhone({catalog: buildCatalog({places})});

  const app = await relaunchOffline(phone, await launchWithCatalog(phone));

  expect(JSON.stringify(places).length).toBeGreaterThan(3_000_000);
  expect(app.select(selectPlaces)).toEqual(places);
});

test('unchanged catalog is revalidated and kept', async () => {
  const app = await launchWithCatalog(createPhone());
  const catalog = app.select(selectCatalog);

  await refreshCatalog(app);

  expect(app.select(selectCatalog)).toBe(catalog);
});

test('new catalog replaces the previous file', async () => {
  const phone = createPhone();
  const app = await launchWithCatalog(phone);
  phone.server.catalog = UPDATED_CATALOG;

  await refreshCatalog(app);

  expect(app.select(selectCatalog)).toEqual(UPDATED_CATALOG);
  expect(await listCatalogPaths(phone)).toHaveLength(1);
});

test('failed write reports the cause and leaves the previous catalog stored', async () => {
  const phone = createPhone();
  const app = await launchWithCatalog(phone);
  phone.server.catalog = UPDATED_CATALOG;
  phone.adapters.fileSystem.writeText = () =>
    Promise.reject(new Error('ENOSPC'));

  await refreshCatalog(app);

  expect(app.select(selectToast)).toEqual({textKey: 'errors.storage'});
  expect((await relaunchOffline(phone, app)).select(selectCatalog)).toEqual(
    buildCatalog(),
  );
});

test('corrupt catalog file is fetched again', async () => {
  const phone = createPhone();
  (await launchWithCatalog(phone)).stop();
  const [path] = await listCatalogPaths(phone);
  await phone.adapters.fileSystem.writeText(path, '{"places": [');

  const app = await launchWithCatalog(phone);

  expect(app.select(selectCatalog)).toEqual(buildCatalog());
});

test('Wi-Fi login page does not replace the catalog', async () => {
  const phone = createPhone();
  const app = await launchWithCatalog(phone);
  phone.server.intercept = () => ({
    status: 200,
    data: '<html>',
    headers: {'content-type': 'text/html'},
  });

  await refreshCatalog(app);

  expect(app.select(selectCatalogFailure).code).toBe('unreachable');
  expect(app.select(selectCatalog)).toEqual(buildCatalog());
});

test('first load resumes when the signal returns', async () => {
  const phone = createPhone({isAirplaneMode: true});
  const app = await launchStore(phone);
  await waitUntil(() =>
    expect(app.select(selectCatalogFailure)).not.toBeNull(),
  );

  phone.device.update({isAirplaneMode: false});

  await waitUntil(() => expect(app.select(selectPlaces)).toHaveLength(1));
});

test('region that cannot be fetched leaves the current one in use', async () => {
  const phone = createPhone();
  const app = await launchWithCatalog(phone);
  phone.device.update({isAirplaneMode: true});

  app.dispatch(requestRegion('trang'));

  await waitUntil(() =>
    expect(app.select(selectToast)).toEqual({textKey: 'regions.switchFailed'}),
  );
  expect(app.select(selectRegionId)).toBe('phuket');
});
