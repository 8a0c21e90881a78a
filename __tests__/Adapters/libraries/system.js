const PERMISSION_NAMES = {
  LOCATION_WHEN_IN_USE: 'location',
  ACCESS_FINE_LOCATION: 'location',
  ACCESS_COARSE_LOCATION: 'location',
  MICROPHONE: 'microphone',
  SPEECH_RECOGNITION: 'microphone',
  RECORD_AUDIO: 'microphone',
};

function mockReactNative({platform, device}) {
  const launchUrl = device.getState().incomingUrl;

  return {
    Platform: {OS: platform, select: values => values[platform]},
    Appearance: {
      // Android's module ignores any other value.
      setColorScheme(style) {
        const schemes = {light: 'light', dark: 'dark', unspecified: 'system'};
        device.update({colorScheme: schemes[style]});
      },
    },
    AppState: {
      addEventListener: (type, listener) => ({
        remove: device.watchKey('isBackground', isBackground =>
          listener(isBackground ? 'background' : 'active'),
        ),
      }),
    },
    Linking: {
      openURL: async value =>
        device.update({lastHandoff: {type: 'link', value}}),
      getInitialURL: async () => launchUrl,
      addEventListener: (type, listener) => ({
        remove: device.watchKey('incomingUrl', url => listener({url})),
      }),
    },
    Vibration: {
      vibrate: () =>
        device.update({vibrationCount: device.getState().vibrationCount + 1}),
    },
  };
}

function mockNetInfo({device}) {
  return {
    configure() {},
    addEventListener(listener) {
      const reportState = () =>
        listener({isConnected: !device.getState().isAirplaneMode});
      Promise.resolve().then(reportState);
      return device.watchKey('isAirplaneMode', reportState);
    },
  };
}

function mockPermissions({platform, device}) {
  const constants = Object.fromEntries(
    Object.keys(PERMISSION_NAMES).map(key => [key, key]),
  );
  const getStatus = key => device.getState().permissions[PERMISSION_NAMES[key]];
  const mapResults = async (keys, getResult) =>
    Object.fromEntries(keys.map(key => [key, getResult(key)]));

  function checkPermission(key) {
    // Android reveals a blocked permission only in answer to a request.
    const blocked = platform === 'ios' ? 'blocked' : 'denied';
    return {granted: 'granted', undetermined: 'denied', blocked}[
      getStatus(key)
    ];
  }

  function requestPermission(key) {
    const status = getStatus(key) === 'blocked' ? 'blocked' : 'granted';
    const {permissions} = device.getState();
    device.update({
      permissions: {...permissions, [PERMISSION_NAMES[key]]: status},
    });
    return status;
  }

  return {
    PERMISSIONS: {IOS: constants, ANDROID: constants},
    RESULTS: {GRANTED: 'granted', DENIED: 'denied', BLOCKED: 'blocked'},
    checkMultiple: keys => mapResults(keys, checkPermission),
    requestMultiple: keys => mapResults(keys, requestPermission),
    openSettings: async () =>
      device.update({lastHandoff: {type: 'settings', value: null}}),
  };
}

function mockGeolocation({platform, device}) {
  const unknownSpeed = platform === 'ios' ? -1 : 0;
  let configuration;
  let stopWatching;

  function canReport() {
    const {isBackground, isServiceRunning} = device.getState();
    const allowsBackground =
      platform === 'ios'
        ? !configuration.skipPermissionRequests &&
          configuration.authorizationLevel === 'always'
        : isServiceRunning;
    return !isBackground || allowsBackground;
  }

  return {
    setRNConfiguration(newConfiguration) {
      configuration = newConfiguration;
    },
    watchPosition(listener) {
      function reportPosition() {
        const {lat, lng, speedMps = unknownSpeed} = device.getState().position;
        if (canReport()) {
          listener({
            coords: {
              latitude: lat,
              longitude: lng,
              altitude: 0,
              accuracy: 5,
              speed: speedMps,
            },
            timestamp: Date.now(),
          });
        }
      }
      Promise.resolve().then(reportPosition);
      stopWatching = device.watchKey('position', reportPosition);
      return 1000;
    },
    clearWatch: () => stopWatching(),
  };
}

export function mockSystemLibraries(simulation) {
  const {device} = simulation;

  return {
    'react-native': mockReactNative(simulation),
    '@react-native-community/geolocation': mockGeolocation(simulation),
    '@react-native-community/netinfo': mockNetInfo(simulation),
    '@sayem314/react-native-keep-awake': {
      activateKeepAwake: () => device.update({isKeptAwake: true}),
      deactivateKeepAwake: () => device.update({isKeptAwake: false}),
    },
    'react-native-bootsplash': {
      hide: async () => device.update({isSplashVisible: false}),
    },
    'react-native-config': {API_URL: 'https://longtail.example'},
    'react-native-localize': {
      getLocales: () => [{languageCode: device.getState().language}],
    },
    'react-native-permissions': mockPermissions(simulation),
  };
}
