import {createDevice} from '../fakes/device';

const STORAGE_KEY = 'longtail-device';

/** A device whose state survives a reload and is shared by the workbench and its frame. */
export function createBrowserDevice() {
  const device = createDevice(
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  );
  device.subscribe(() =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(device.getState())),
  );
  window.addEventListener('storage', event => {
    if (event.key === STORAGE_KEY) {
      device.update(JSON.parse(localStorage.getItem(STORAGE_KEY)));
    }
  });
  return device;
}
