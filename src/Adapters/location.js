import Geolocation from '@react-native-community/geolocation';

const DISTANCE_FILTER_M = 20;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  locationProvider: 'playServices',
});

export const location = {
  /** Calls `listener({lat, lng})` as the phone moves. Requires the location permission. */
  subscribe(listener) {
    const watchId = Geolocation.watchPosition(
      ({coords}) => listener({lat: coords.latitude, lng: coords.longitude}),
      undefined,
      {enableHighAccuracy: true, distanceFilter: DISTANCE_FILTER_M},
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
