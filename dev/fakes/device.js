export const KATA_POSITION = {lat: 7.8206, lng: 98.3003};

export const INITIAL_DEVICE_STATE = {
  isAirplaneMode: false,
  isBackground: false,
  clockOffsetMs: 0,
  language: 'en',
  fontScale: 1,
  // The scheme that the app asked the system's own views to use.
  colorScheme: 'system',
  // See linking.js.
  incomingUrl: null,
  isSplashVisible: true,
  position: KATA_POSITION,
  permissions: {location: 'granted', microphone: 'granted'},
  // See speech.js.
  voiceLanguages: ['en', 'th', 'zh', 'ru', 'de'],
  hasRecognizer: true,
  listeningLanguage: null,
  heardSpeech: null,
  utterances: [],
  playedUrls: [],
  // How a web view's page turns out: 'loaded', 'loading' or 'failed'.
  webViewStatus: 'loaded',
  isServiceRunning: false,
  isKeptAwake: false,
  vibrationCount: 0,
  // See push.js.
  pushEvent: null,
  systemNotifications: [],
  pressedNotification: null,
  badgeCount: 0,
  wasPushPermissionRequested: false,
  // What the app last handed to another app: {type: 'link' | 'share' | 'file' | 'settings', value}.
  lastHandoff: null,
};

/** The simulated phone's state. The fakes read it; tests and the control panel update it. */
export function createDevice(initialState = {}) {
  let state = {...INITIAL_DEVICE_STATE, ...initialState};
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    subscribe,
    getState: () => state,
    update(changes) {
      state = {...state, ...changes};
      listeners.forEach(listener => listener());
    },
    /** Calls `listener` with the new value whenever the state's `key` changes. */
    watchKey(key, listener) {
      let previousJson = JSON.stringify(state[key]);
      return subscribe(() => {
        const json = JSON.stringify(state[key]);
        if (json !== previousJson) {
          previousJson = json;
          listener(state[key]);
        }
      });
    },
  };
}
