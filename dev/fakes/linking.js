/** The linking adapter on `device`. Setting `incomingUrl` opens a link, also before the app starts. */
export function createFakeLinking(device) {
  return {
    openUrl: async url =>
      device.update({lastHandoff: {type: 'link', value: url}}),

    subscribe(listener) {
      function deliverUrl(url) {
        if (url) {
          device.update({incomingUrl: null});
          listener(url);
        }
      }
      Promise.resolve().then(() => deliverUrl(device.getState().incomingUrl));
      return device.watchKey('incomingUrl', deliverUrl);
    },
  };
}
