import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import {location} from '../../src/Adapters/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));

test.each([
  [
    'ios',
    'recording',
    {skipPermissionRequests: false, authorizationLevel: 'always'},
  ],
  ['ios', 'navigating', {skipPermissionRequests: true}],
  [
    'android',
    'recording',
    {skipPermissionRequests: true, locationProvider: 'playServices'},
  ],
])('on %s, mode %s configures %j', (platform, mode, expectedConfiguration) => {
  jest.replaceProperty(Platform, 'OS', platform);

  location.subscribe(jest.fn(), mode);

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining(expectedConfiguration),
  );
});

test('recording asks for an accurate fix each second, however small the move', () => {
  location.subscribe(jest.fn(), 'recording');

  expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
  });
});

test('unknown height and speed become null', () => {
  const listener = jest.fn();
  location.subscribe(listener, 'recording');
  const [reportPosition] = Geolocation.watchPosition.mock.lastCall;

  reportPosition({
    coords: {
      latitude: 7.82,
      longitude: 98.3,
      altitude: 0,
      accuracy: 8,
      speed: -1,
    },
    timestamp: 1000,
  });

  expect(listener).toHaveBeenCalledWith({
    lat: 7.82,
    lng: 98.3,
    elevationM: null,
    accuracyM: 8,
    speedMps: null,
    timeMs: 1000,
  });
});
