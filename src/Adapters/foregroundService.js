import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import {Platform} from 'react-native';

const CHANNEL_ID = 'recording';
const isAndroid = Platform.OS === 'android';

if (isAndroid) {
  // The task only keeps the process alive; `stop` ends it.
  notifee.registerForegroundService(() => new Promise(() => {}));
}

/** Keeps positions arriving on Android while the screen is locked. iOS needs no service. */
export const foregroundService = {
  /** Android allows this only in the foreground, and with the location permission. */
  async start({title, body}) {
    if (!isAndroid) {
      return;
    }
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: title,
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      id: CHANNEL_ID,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
        ongoing: true,
        smallIcon: 'ic_recording',
        pressAction: {id: 'default'},
      },
    });
    // The service runs without this permission, which only makes its notification visible.
    await notifee.requestPermission();
  },

  async stop() {
    if (isAndroid) {
      await notifee.stopForegroundService();
    }
  },
};
