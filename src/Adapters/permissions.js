import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';

const NATIVE_PERMISSIONS = {
  // Android 12 requires both in one request, and lets the user grant only the coarse one.
  location: Platform.select({
    ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
    android: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
  }),
};

/** @returns {'granted' | 'undetermined' | 'blocked'} */
function toStatus(resultsByPermission) {
  const results = Object.values(resultsByPermission);
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'undetermined' : 'blocked';
}

export const permissions = {
  check: async name => toStatus(await checkMultiple(NATIVE_PERMISSIONS[name])),
  request: async name =>
    toStatus(await requestMultiple(NATIVE_PERMISSIONS[name])),
  openSettings: () => openSettings('application'),
};
