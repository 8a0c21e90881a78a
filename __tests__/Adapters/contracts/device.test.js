import {IMPLEMENTATIONS, createAdapters} from './implementations';

const LINK = 'longtail://places/big-buddha';
const PATONG = {lat: 7.8932, lng: 98.2975, speedMps: 2};

let listener;

beforeEach(() => {
  jest.useFakeTimers();
  listener = jest.fn();
});
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

describe.each(IMPLEMENTATIONS)('%s', implementation => {
  const setUp = options => createAdapters(implementation, options);

  test('deviceLanguages lists the phone’s language', () => {
    expect(setUp({language: 'th'}).deviceLanguages).toEqual(['th']);
  });

  test.each(['system', 'light', 'dark'])(
    'appearance applies the %s scheme',
    scheme => {
      const {appearance, device} = setUp({colorScheme: null});

      appearance.setColorScheme(scheme);

      expect(device.getState().colorScheme).toBe(scheme);
    },
  );

  test('appState reports leaving and returning', () => {
    const {appState, device} = setUp();
    appState.subscribe(listener);

    device.update({isBackground: true});
    device.update({isBackground: false});

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('clock gives the current time', () => {
    expect(setUp().clock.getNowMs()).toBe(Date.now());
  });

  test('clock ticks several times a minute', () => {
    setUp().clock.subscribe(listener);

    jest.advanceTimersByTime(60000);

    expect(listener).toHaveBeenCalledTimes(4);
  });

  test('network reports the current state, then each change', async () => {
    const {network, device} = setUp({isAirplaneMode: true});
    network.subscribe(listener);
    await flushPromises();

    device.update({isAirplaneMode: false});

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('linking hands a URL to another app', async () => {
    const {linking, device} = setUp();

    await linking.openUrl('tel:1155');

    expect(device.getState().lastHandoff).toEqual({
      type: 'link',
      value: 'tel:1155',
    });
  });

  test('linking delivers the link that launched the app', async () => {
    setUp({incomingUrl: LINK}).linking.subscribe(listener);

    await flushPromises();

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('linking delivers a link that arrives later', async () => {
    const {linking, device} = setUp();
    linking.subscribe(listener);
    await flushPromises();

    device.update({incomingUrl: LINK});

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('location reports a fix with null for an unknown height', async () => {
    setUp({position: PATONG}).location.subscribe(listener, 'browsing');

    await flushPromises();

    expect(listener.mock.calls).toEqual([
      [{...PATONG, elevationM: null, accuracyM: 5, timeMs: Date.now()}],
    ]);
  });

  test('location keeps recording in the background once foregroundService has started', async () => {
    const {location, foregroundService, device} = setUp();
    await foregroundService.start({title: 'Recording', body: 'Tap to open'});
    location.subscribe(listener, 'recording');

    device.update({isBackground: true, position: PATONG});

    expect(listener).toHaveBeenLastCalledWith(expect.objectContaining(PATONG));
  });

  test('foregroundService leaves no service running after stop', async () => {
    const {foregroundService, device} = setUp();
    await foregroundService.start({title: 'Recording', body: 'Tap to open'});

    await foregroundService.stop();

    expect(device.getState().isServiceRunning).toBe(false);
  });

  test.each([
    ['appState', {isBackground: true}],
    ['clock', {clockOffsetMs: 1000}],
    ['linking', {incomingUrl: LINK}],
    ['location', {position: PATONG}],
    ['network', {isAirplaneMode: true}],
  ])('%s stops reporting after unsubscribe', async (name, changes) => {
    const adapters = setUp();
    const unsubscribe = adapters[name].subscribe(listener, 'navigating');
    await flushPromises();
    listener.mockClear();

    unsubscribe();
    adapters.device.update(changes);
    jest.advanceTimersByTime(60000);

    expect(listener).not.toHaveBeenCalled();
  });

  describe.each(['location', 'microphone'])('permissions for %s', name => {
    test.each(['granted', 'undetermined'])('check reports %s', async status => {
      const {permissions} = setUp({permissions: {[name]: status}});

      expect(await permissions.check(name)).toBe(status);
    });

    test.each([
      ['undetermined', 'granted'],
      ['blocked', 'blocked'],
    ])('request turns %s into %s', async (status, expectedStatus) => {
      const {permissions} = setUp({permissions: {[name]: status}});

      expect(await permissions.request(name)).toBe(expectedStatus);
    });
  });

  test('permissions opens the settings', async () => {
    const {permissions, device} = setUp();

    await permissions.openSettings();

    expect(device.getState().lastHandoff.type).toBe('settings');
  });

  test('keepAwake holds the screen until the last holder releases it', () => {
    const {keepAwake, device} = setUp();
    const releaseFirst = keepAwake.acquire();
    const releaseSecond = keepAwake.acquire();

    releaseFirst();
    expect(device.getState().isKeptAwake).toBe(true);
    releaseSecond();
    expect(device.getState().isKeptAwake).toBe(false);
  });

  test('splashScreen hides', async () => {
    const {splashScreen, device} = setUp();

    await splashScreen.hide();

    expect(device.getState().isSplashVisible).toBe(false);
  });

  test('vibration vibrates once', () => {
    const {vibration, device} = setUp();

    vibration.vibrate();

    expect(device.getState().vibrationCount).toBe(1);
  });
});
