import axios, {AxiosError} from 'axios';
import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
} from 'idb-keyval';
import {connectSocket} from '../../src/Services/Api/socket';
import {createDeviceAdapters} from '../fakes/deviceAdapters';
import {createFakeFileSystem} from '../fakes/fileSystem';
import {createFakePickers} from '../fakes/pickers';
import {createFakePush} from '../fakes/push';
import {createFakeStorage} from '../fakes/storage';
import {BrowserDatePicker} from './BrowserDatePicker';
import {createLeafletMapView} from './LeafletMapView';

function createIndexedDbStore(name) {
  const store = createStore(`longtail-${name}`, name);
  return {
    get: key => get(key, store),
    set: (key, value) => set(key, value, store),
    delete: key => del(key, store),
    getMany: items => getMany(items, store),
    setMany: entries => setMany(entries, store),
    deleteMany: items => delMany(items, store),
    listKeys: () => keys(store),
  };
}

function chooseFile(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

const createUri = blob => URL.createObjectURL(blob);

export function createBrowserAdapters(device) {
  function requireSignal() {
    if (device.getState().isAirplaneMode) {
      throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK);
    }
  }

  const fileSystem = createFakeFileSystem({
    store: createIndexedDbStore('files'),
    createUri,
    async fetchUrl(url, options) {
      requireSignal();
      const response = await fetch(url, options);
      // Airplane mode also interrupts a download in progress.
      const body = response.body.pipeThrough(
        new TransformStream({
          transform(chunk, controller) {
            requireSignal();
            controller.enqueue(chunk);
          },
        }),
      );
      return new Response(body, response);
    },
  });

  return {
    ...createDeviceAdapters(device),
    apiUrl: window.location.origin,
    async httpAdapter(config) {
      requireSignal();
      return axios.getAdapter('xhr')(config);
    },
    keyValueStorage: createFakeStorage(createIndexedDbStore('values')),
    secureStorage: createFakeStorage(createIndexedDbStore('secrets')),
    fileSystem,
    DatePicker: BrowserDatePicker,
    MapView: createLeafletMapView({device, fileSystem}),
    ...createFakePickers({chooseFile, createUri}),
    push: createFakePush(device, (token, listener) =>
      connectSocket({apiUrl: window.location.origin, token}, listener),
    ),
  };
}
