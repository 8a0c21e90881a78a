import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

const EVERY_SECOND = {distanceFilter: 0, interval: 1000, fastestInterval: 1000};
const OPTIONS_BY_MODE = {
  browsing: {distanceFilter: 20},
  navigating: EVERY_SECOND,
  recording: EVERY_SECOND,
};
// On iOS, the library allows background updates only when it requests "always" itself.
const BACKGROUND_CONFIGURATION = {
  skipPermissionRequests: false,
  authorizationLevel: 'always',
  enableBackgroundLocationUpdates: true,
};
const FOREGROUND_CONFIGURATION = {skipPermissionRequests: true};

/** An unknown height is reported as 0, and an unknown speed on iOS as -1. */
function toFix({coords, timestamp}) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    elevationM: coords.altitude || null,
    accuracyM: coords.accuracy,
    speedMps: coords.speed >= 0 ? coords.speed : null,
    timeMs: timestamp,
  };
}

export const location = {
  /**
   * Calls `listener(fix)` as the phone moves. Requires the location permission. Subscriptions must
   * not overlap, because the library applies only the options of the first.
   */
  subscribe(listener, mode) {
    const needsBackground = mode === 'recording' && Platform.OS === 'ios';
    Geolocation.setRNConfiguration({
      locationProvider: 'playServices',
      ...(needsBackground
        ? BACKGROUND_CONFIGURATION
        : FOREGROUND_CONFIGURATION),
    });
    const watchId = Geolocation.watchPosition(
      position => listener(toFix(position)),
      undefined,
      {enableHighAccuracy: true, ...OPTIONS_BY_MODE[mode]},
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
