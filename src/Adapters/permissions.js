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
  microphone: Platform.select({
    ios: [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION],
    android: [PERMISSIONS.ANDROID.RECORD_AUDIO],
  }),
};

/** @returns {'granted' | 'undetermined' | 'blocked'} */
function toStatus(name, resultsByPermission) {
  const results = Object.values(resultsByPermission);
  const isGranted = result => result === RESULTS.GRANTED;
  // Either accuracy gives a position, whereas listening needs all of its permissions.
  if (
    name === 'location' ? results.some(isGranted) : results.every(isGranted)
  ) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'undetermined' : 'blocked';
}

export const permissions = {
  check: async name =>
    toStatus(name, await checkMultiple(NATIVE_PERMISSIONS[name])),
  request: async name =>
    toStatus(name, await requestMultiple(NATIVE_PERMISSIONS[name])),
  openSettings: () => openSettings('application'),
};
