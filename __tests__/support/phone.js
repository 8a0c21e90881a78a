import {
  createFakeApiServer,
  createFakeHttpAdapter,
} from '../../dev/fakes/apiServer';
import {createDevice} from '../../dev/fakes/device';
import {createDeviceAdapters} from '../../dev/fakes/deviceAdapters';
import {createFakeFileSystem} from '../../dev/fakes/fileSystem';
import {MemoryMapView} from '../../dev/fakes/MemoryMapView';
import {createFakeStorage, createMemoryStore} from '../../dev/fakes/storage';
import {selectIsStarted} from '../../src/Reducers/deviceSlice';
import {createStore} from '../../src/store';
import {buildCatalog, parseBangkokMs} from './builders';

const DEFAULT_DATE_TIME = '2027-01-13T10:00';
const WAIT_TIMEOUT_MS = 10000;
const POLLING_INTERVAL_MS = 5;
const stopFunctions = new Set();

afterEach(() => {
  stopFunctions.forEach(stop => stop());
  stopFunctions.clear();
});

/** Resolves once `assertCondition` stops throwing. */
export async function waitUntil(assertCondition) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (true) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadlineMs) {
        throw error;
      }
    }
    await new Promise(resolve => setTimeout(resolve, POLLING_INTERVAL_MS));
  }
}

/**
 * A phone with fake adapters and its own storage, which outlives each launch of the app.
 * `downloads` maps a server path to a function that returns its fetch Response.
 */
export function createPhone({
  catalog = buildCatalog(),
  server = createFakeApiServer({catalog}),
  dateTime = DEFAULT_DATE_TIME,
  ...deviceState
} = {}) {
  const device = createDevice({
    clockOffsetMs: parseBangkokMs(dateTime) - Date.now(),
    ...deviceState,
  });
  const files = createMemoryStore();
  const downloads = {};

  async function fetchUrl(url, options) {
    if (device.getState().isAirplaneMode) {
      throw new Error('Airplane mode is on');
    }
    return downloads[url]?.(options) ?? new Response('', {status: 404});
  }

  const adapters = {
    ...createDeviceAdapters(device),
    apiUrl: '',
    httpAdapter: createFakeHttpAdapter(server, device),
    keyValueStorage: createFakeStorage(createMemoryStore()),
    secureStorage: createFakeStorage(createMemoryStore()),
    fileSystem: createFakeFileSystem({
      store: files,
      fetchUrl,
      createUri: () => 'file:///image',
    }),
    imagePicker: {pickImage: async () => null},
    MapView: MemoryMapView,
  };
  return {adapters, device, downloads, files, server};
}

/** Starts the store and sagas without any screen. `stop` is the equivalent of killing the app. */
export async function launchStore(phone) {
  const {store, start} = createStore(phone.adapters);
  const stop = start();
  stopFunctions.add(stop);
  const select = (selector, ...selectorArguments) =>
    selector(store.getState(), ...selectorArguments);
  await waitUntil(() => expect(select(selectIsStarted)).toBe(true));
  return {dispatch: store.dispatch, select, stop};
}

export function readPersistedState(phone) {
  return phone.adapters.keyValueStorage.getItem('persist:state');
}

export function waitUntilPersisted(phone, text) {
  return waitUntil(async () =>
    expect(await readPersistedState(phone)).toContain(text),
  );
}

/** Stores `slices` as a release with format version 1 does. */
export function storeState(phone, slices) {
  const entries = Object.entries({
    ...slices,
    _persist: {version: 1, rehydrated: true},
  }).map(([name, state]) => [name, JSON.stringify(state)]);
  return phone.adapters.keyValueStorage.setItem(
    'persist:state',
    JSON.stringify(Object.fromEntries(entries)),
  );
}
