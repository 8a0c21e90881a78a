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

async function pickImage() {
  const file = await chooseFile('image/*');
  return file && {uri: URL.createObjectURL(file)};
}

async function pickFile() {
  const file = await chooseFile('');
  return file && {name: file.name, byteCount: file.size, uploadPart: file};
}

export function createBrowserAdapters(device) {
  function requireSignal() {
    if (device.getState().isAirplaneMode) {
      throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK);
    }
  }

  const fileSystem = createFakeFileSystem({
    store: createIndexedDbStore('files'),
    createUri: blob => URL.createObjectURL(blob),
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
    documentPicker: {pickFile},
    imagePicker: {pickImage},
    push: createFakePush(device, (token, listener) =>
      connectSocket({apiUrl: window.location.origin, token}, listener),
    ),
  };
}
