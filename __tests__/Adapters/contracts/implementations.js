/**
 * Builds the adapters that a contract runs on. The fakes and the mocks in ../libraries/ act on the
 * same simulated `device`, so one test body drives and inspects either.
 */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createDevice} from '../../../dev/fakes/device';
import {createDeviceAdapters} from '../../../dev/fakes/deviceAdapters';
import {createFakeFileSystem} from '../../../dev/fakes/fileSystem';
import {createFakePickers} from '../../../dev/fakes/pickers';
import {createFakeStorage, createMemoryStore} from '../../../dev/fakes/storage';
import {mockAudioLibraries} from '../libraries/audio';
import {mockFileLibraries} from '../libraries/files';
import {mockNotificationLibraries} from '../libraries/notifications';
import {mockSystemLibraries} from '../libraries/system';

export const IMPLEMENTATIONS = ['fake', 'android', 'ios'];

// views.test.js covers these.
const VIEW_LIBRARIES = {
  'react-native-date-picker': {},
  'react-native-maps': {},
  'react-native-webview': {},
};

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'longtail-adapters-'));
afterAll(() => rmSync(rootDirectory, {recursive: true}));

const createUri = async blob =>
  `data:,${encodeURIComponent(await blob.text())}`;

function createFakes({device, fetchUrl, chooseFile}) {
  return {
    ...createDeviceAdapters(device),
    ...createFakePickers({chooseFile, createUri}),
    fileSystem: createFakeFileSystem({
      store: createMemoryStore(),
      fetchUrl,
      createUri,
    }),
    keyValueStorage: createFakeStorage(createMemoryStore()),
    secureStorage: createFakeStorage(createMemoryStore()),
  };
}

function loadNativeAdapters(simulation) {
  const libraries = {
    ...VIEW_LIBRARIES,
    ...mockAudioLibraries(simulation),
    ...mockFileLibraries(simulation),
    ...mockNotificationLibraries(simulation),
    ...mockSystemLibraries(simulation),
  };
  jest.resetModules();
  Object.entries(libraries).forEach(([name, mock]) =>
    jest.doMock(name, () => mock),
  );
  return require('../../../src/Adapters').createNativeAdapters();
}

/** Returns every adapter and their `device`. `fetchUrl` plays the server, and `chosenFile` the user's pick. */
export function createAdapters(
  implementation,
  {fetchUrl, chosenFile = null, ...deviceState} = {},
) {
  const device = createDevice(deviceState);
  const simulation = {device, fetchUrl, chooseFile: async () => chosenFile};
  const adapters =
    implementation === 'fake'
      ? createFakes(simulation)
      : loadNativeAdapters({
          ...simulation,
          platform: implementation,
          directory: mkdtempSync(path.join(rootDirectory, 'phone-')),
        });
  return {...adapters, device};
}
