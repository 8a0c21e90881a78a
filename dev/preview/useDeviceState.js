import {useSyncExternalStore} from 'react';

export function useDeviceState(device) {
  return useSyncExternalStore(device.subscribe, device.getState);
}
