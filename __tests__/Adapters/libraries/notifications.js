const EventType = {PRESS: 1};

function mockNotifee({platform, device}) {
  const channelIds = new Set();
  const getTray = () => device.getState().systemNotifications;
  const listOthers = id => getTray().filter(item => item.id !== id);
  const toPress = notification => ({
    type: EventType.PRESS,
    detail: {notification},
  });
  const launchNotification = device.getState().pressedNotification;
  let hasServiceTask = false;

  // Android renders HTML, which drops tags and decodes entities.
  const renderText = text =>
    platform === 'android'
      ? text
          .replace(/<[^>]*>/g, '')
          .replaceAll('&lt;', '<')
          .replaceAll('&amp;', '&')
      : text;

  async function displayNotification({id, title, body, data, android}) {
    if (platform === 'android' && !channelIds.has(android.channelId)) {
      return;
    }
    if (android.asForegroundService) {
      device.update({isServiceRunning: hasServiceTask});
      return;
    }
    const notification = {
      id,
      title: renderText(title),
      body: renderText(body),
      data,
    };
    device.update({systemNotifications: [notification, ...listOthers(id)]});
  }

  return {
    displayNotification,
    createChannel: async ({id}) => channelIds.add(id),
    registerForegroundService() {
      hasServiceTask = true;
    },
    stopForegroundService: async () => device.update({isServiceRunning: false}),
    requestPermission: async () =>
      device.update({wasPushPermissionRequested: true}),
    getDisplayedNotifications: async () =>
      getTray().map(notification => ({id: notification.id, notification})),
    cancelDisplayedNotification: async id =>
      device.update({systemNotifications: listOthers(id)}),
    setBadgeCount: async badgeCount => device.update({badgeCount}),
    getInitialNotification: async () =>
      launchNotification && {notification: launchNotification},
    onForegroundEvent(listener) {
      // iOS reports the press that launched the app as an ordinary event.
      if (platform === 'ios' && launchNotification) {
        Promise.resolve(toPress(launchNotification)).then(listener);
      }
      device.watchKey('pressedNotification', notification =>
        listener(toPress(notification)),
      );
    },
    onBackgroundEvent() {},
  };
}

function createSocket({device}) {
  let stopListening;
  return {
    on() {},
    onAny(listener) {
      stopListening = device.watchKey('pushEvent', ({name, data}) =>
        listener(name, data),
      );
    },
    disconnect: () => stopListening(),
  };
}

export function mockNotificationLibraries(simulation) {
  return {
    '@notifee/react-native': {
      __esModule: true,
      default: mockNotifee(simulation),
      AndroidForegroundServiceType: {FOREGROUND_SERVICE_TYPE_LOCATION: 8},
      AndroidImportance: {LOW: 2, HIGH: 4},
      EventType,
    },
    'socket.io-client': {io: () => createSocket(simulation)},
  };
}
