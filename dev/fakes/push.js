/** Delivers the event that a test puts in the device's `pushEvent`. */
function connectScript(device, listener) {
  return device.watchKey('pushEvent', listener);
}

/**
 * The push adapter on `device`: its tray is `systemNotifications`, and setting `pressedNotification`
 * presses one, also before the app starts. `connect(token, listener)` replaces the script.
 */
export function createFakePush(
  device,
  connect = (token, listener) => connectScript(device, listener),
) {
  const getTray = () => device.getState().systemNotifications;

  return {
    registerDevice(token, listener) {
      let disconnect = null;
      function updateConnection() {
        disconnect?.();
        disconnect = device.getState().isAirplaneMode
          ? null
          : connect(token, listener);
      }
      updateConnection();
      const unwatch = device.watchKey('isAirplaneMode', updateConnection);
      return () => {
        unwatch();
        disconnect?.();
      };
    },

    requestPermission: async () =>
      device.update({wasPushPermissionRequested: true}),

    showNotification: async notification =>
      device.update({
        systemNotifications: [
          notification,
          ...getTray().filter(({id}) => id !== notification.id),
        ],
      }),

    markRead: async ({unreadIds, unreadCount}) =>
      device.update({
        systemNotifications: getTray().filter(({id}) => unreadIds.includes(id)),
        badgeCount: unreadCount,
      }),

    subscribeToPresses(listener) {
      function deliverPress(notification) {
        if (notification) {
          device.update({pressedNotification: null});
          listener(notification.data);
        }
      }
      deliverPress(device.getState().pressedNotification);
      return device.watchKey('pressedNotification', deliverPress);
    },
  };
}
