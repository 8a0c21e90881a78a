import notifee, {AndroidImportance, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import {connectSocket} from '../Services/Api/socket';

const CHANNEL_ID = 'community';

let pressListener = null;
// A press that launches the app arrives before the navigator listens.
let pendingPress = null;

function deliverPress(notification) {
  if (!notification?.data?.refId) {
    return;
  }
  if (pressListener) {
    pressListener(notification.data);
  } else {
    pendingPress = notification.data;
  }
}

async function handleEvent({type, detail}) {
  if (type === EventType.PRESS) {
    deliverPress(detail.notification);
  }
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
if (Platform.OS === 'android') {
  notifee
    .getInitialNotification()
    .then(launch => deliverPress(launch?.notification));
}

/** Events arrive over the socket, so only while the system lets the app run. */
export const push = {
  /** Calls `listener({name, data})` for each event, and returns a function that unregisters. */
  registerDevice: (token, listener) =>
    connectSocket({apiUrl: Config.API_URL, token}, listener),

  requestPermission: () => notifee.requestPermission(),

  /** Shows a system notification, replacing the one with this `id`. `data` holds strings. */
  async showNotification({id, title, body, data, channelName}) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    // Android renders the title and the body as HTML.
    const toText = text =>
      Platform.OS === 'android'
        ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
        : text;
    await notifee.displayNotification({
      id,
      title: toText(title),
      body: toText(body),
      data,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
    });
  },

  /** Removes every system notification except those in `unreadIds`, and sets the icon's badge. */
  async markRead({unreadIds, unreadCount}) {
    const displayed = await notifee.getDisplayedNotifications();
    const readIds = displayed
      .filter(
        ({id, notification}) =>
          notification.data?.refId && !unreadIds.includes(id),
      )
      .map(({id}) => id);
    await Promise.all(
      readIds.map(id => notifee.cancelDisplayedNotification(id)),
    );
    await notifee.setBadgeCount(unreadCount);
  },

  /** Calls `listener(data)` for each press, including the one that launched the app. */
  subscribeToPresses(listener) {
    pressListener = listener;
    if (pendingPress) {
      listener(pendingPress);
      pendingPress = null;
    }
    return () => {
      pressListener = null;
    };
  },
};
