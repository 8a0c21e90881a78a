import {IMPLEMENTATIONS, createAdapters} from './implementations';

const AUDIO_URL = 'https://longtail.example/hello.mp3';

function buildNotification(overrides) {
  return {
    id: 'first',
    title: 'Nok',
    body: 'Sunset?',
    data: {refId: 'chat'},
    channelName: 'Community',
    ...overrides,
  };
}

describe.each(IMPLEMENTATIONS)('%s', implementation => {
  const setUp = options => createAdapters(implementation, options);

  test('push delivers events until the device unregisters', () => {
    const {push, device} = setUp();
    const listener = jest.fn();
    const unregister = push.registerDevice('token', listener);

    device.update({pushEvent: {name: 'message', data: {id: 'first'}}});
    unregister();
    device.update({pushEvent: {name: 'message', data: {id: 'second'}}});

    expect(listener.mock.calls).toEqual([
      [{name: 'message', data: {id: 'first'}}],
    ]);
  });

  test('push asks for the permission', async () => {
    const {push, device} = setUp();

    await push.requestPermission();

    expect(device.getState().wasPushPermissionRequested).toBe(true);
  });

  test('push shows markup in a message literally', async () => {
    const {push, device} = setUp();
    const body = 'Fish &amp; <b>chips</b>';

    await push.showNotification(buildNotification({body}));

    expect(device.getState().systemNotifications).toMatchObject([{body}]);
  });

  test('push replaces the notification with the same id', async () => {
    const {push, device} = setUp();
    await push.showNotification(buildNotification());

    await push.showNotification(buildNotification({body: 'At six'}));

    expect(device.getState().systemNotifications).toMatchObject([
      {body: 'At six'},
    ]);
  });

  test('push keeps only unread notifications and sets the badge', async () => {
    const {push, device} = setUp();
    await push.showNotification(buildNotification({id: 'read'}));
    await push.showNotification(buildNotification({id: 'unread'}));

    await push.markRead({unreadIds: ['unread'], unreadCount: 1});

    expect(device.getState()).toMatchObject({
      systemNotifications: [{id: 'unread'}],
      badgeCount: 1,
    });
  });

  test('push delivers a press', () => {
    const {push, device} = setUp();
    const listener = jest.fn();
    push.subscribeToPresses(listener);

    device.update({pressedNotification: buildNotification()});

    expect(listener.mock.calls).toEqual([[{refId: 'chat'}]]);
  });

  test('push delivers the press that launched the app', async () => {
    const {push} = setUp({pressedNotification: buildNotification()});

    const data = await new Promise(resolve => push.subscribeToPresses(resolve));

    expect(data).toEqual({refId: 'chat'});
  });

  test('sound plays a URL', async () => {
    const {sound, device} = setUp();

    await sound.play(AUDIO_URL);

    expect(device.getState().playedUrls).toEqual([AUDIO_URL]);
  });

  test('sound rejects without a signal', async () => {
    const {sound} = setUp({isAirplaneMode: true});

    await expect(sound.play(AUDIO_URL)).rejects.toThrow();
  });

  test('speech lists each voice language once', async () => {
    const {speech} = setUp({voiceLanguages: ['en', 'th']});

    expect(await speech.listVoiceLanguages()).toEqual(['en', 'th']);
  });

  test.each(['en', 'th', 'zh', 'ru', 'de'])(
    'speech speaks %s',
    async language => {
      const {speech, device} = setUp();

      await speech.speak('OK', language);

      expect(device.getState().utterances).toEqual([{text: 'OK', language}]);
    },
  );

  test('speech reports a missing recogniser', async () => {
    const {speech} = setUp({hasRecognizer: false});

    expect(await speech.hasRecognizer()).toBe(false);
  });

  test('speech releases the microphone after the final text', async () => {
    const {speech, device} = setUp();
    const {result} = speech.listen('th', jest.fn());

    device.update({heardSpeech: {text: 'สวัสดี', isFinal: true}});

    expect(await result).toEqual({text: 'สวัสดี'});
    expect(device.getState().listeningLanguage).toBeNull();
  });

  test('speech keeps the partial text when finished early', async () => {
    const {speech, device} = setUp();
    const onPartialText = jest.fn();
    const {result, finish} = speech.listen('en', onPartialText);
    device.update({heardSpeech: {text: 'Hello', isFinal: false}});

    finish();

    expect(onPartialText).toHaveBeenCalledWith('Hello');
    expect(await result).toEqual({text: 'Hello'});
  });

  test.each(['offline', 'unsupported', 'failed'])(
    'speech resolves with the failure %s',
    async failure => {
      const {speech, device} = setUp();
      const {result} = speech.listen('en', jest.fn());

      device.update({heardSpeech: {text: '', isFinal: true, failure}});

      expect(await result).toEqual({text: '', failure});
    },
  );
});
