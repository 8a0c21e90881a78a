import notifee from '@notifee/react-native';

import {foregroundService} from '../../src/Adapters/foregroundService';

jest.mock('react-native', () => ({Platform: {OS: 'android'}}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidForegroundServiceType: {FOREGROUND_SERVICE_TYPE_LOCATION: 8},
  AndroidImportance: {LOW: 2},
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    registerForegroundService: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

test('service is registered at import, before any notification needs it', () => {
  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
});

test('start shows an ongoing notification as a location service', async () => {
  await foregroundService.start({title: 'Recording', body: 'Tap to open'});

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [8],
    ongoing: true,
  });
});
