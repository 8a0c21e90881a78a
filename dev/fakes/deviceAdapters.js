import {createFakeLinking} from './linking';
import {createLocationAdapters} from './location';
import {createFakePush} from './push';
import {createFakeSound, createFakeSpeech} from './speech';
import {createFakeWebView} from './webView';

const CLOCK_TICK_INTERVAL_MS = 15000;

/** Stand-ins for the adapters that only reflect the state of `device`. */
export function createDeviceAdapters(device) {
  const recordHandoff = async (type, value) =>
    device.update({lastHandoff: {type, value}});
  let keepAwakeHolderCount = 0;

  function changeHolderCount(change) {
    keepAwakeHolderCount += change;
    device.update({isKeptAwake: keepAwakeHolderCount > 0});
  }

  return {
    deviceLanguages: [device.getState().language],
    splashScreen: {hide: async () => device.update({isSplashVisible: false})},
    appearance: {setColorScheme: colorScheme => device.update({colorScheme})},
    clock: {
      getNowMs: () => Date.now() + device.getState().clockOffsetMs,
      subscribe(listener) {
        const intervalId = setInterval(listener, CLOCK_TICK_INTERVAL_MS);
        const unsubscribe = device.watchKey('clockOffsetMs', () => listener());
        return () => {
          clearInterval(intervalId);
          unsubscribe();
        };
      },
    },
    network: {
      subscribe(listener) {
        Promise.resolve().then(() =>
          listener(!device.getState().isAirplaneMode),
        );
        return device.watchKey('isAirplaneMode', isAirplaneMode =>
          listener(!isAirplaneMode),
        );
      },
    },
    appState: {
      subscribe: listener =>
        device.watchKey('isBackground', isBackground =>
          listener(!isBackground),
        ),
    },
    permissions: {
      check: async name => device.getState().permissions[name],
      async request(name) {
        const {permissions} = device.getState();
        const status = permissions[name] === 'blocked' ? 'blocked' : 'granted';
        device.update({permissions: {...permissions, [name]: status}});
        return status;
      },
      openSettings: () => recordHandoff('settings', null),
    },
    ...createLocationAdapters(device),

    push: createFakePush(device),
    sound: createFakeSound(device),
    speech: createFakeSpeech(device),
    keepAwake: {
      acquire() {
        changeHolderCount(1);
        return () => changeHolderCount(-1);
      },
    },

    vibration: {
      vibrate: () =>
        device.update({vibrationCount: device.getState().vibrationCount + 1}),
    },
    linking: createFakeLinking(device),
    share: {
      shareText: text => recordHandoff('share', text),
      shareFile: ({name, text}) => recordHandoff('file', `${name}\n${text}`),
      shareStoredFile: ({name}) => recordHandoff('file', name),
      deleteCopies: async () => device.update({lastHandoff: null}),
    },
    WebView: createFakeWebView(device),
  };
}
