const ERROR_CODES = {offline: 'NETWORK_ERROR', unsupported: 'NOT_AVAILABLE'};
const toLanguage = locale => locale.split('-')[0];

function mockRecognizer({device}) {
  const watchSpeech = listener => ({
    remove: device.watchKey('heardSpeech', listener),
  });

  return {
    isAvailable: async () => device.getState().hasRecognizer,
    start: async ({language}) =>
      device.update({listeningLanguage: toLanguage(language)}),
    stop: async () => device.update({listeningLanguage: null}),
    addSpeechResultListener: listener =>
      watchSpeech(
        ({text, isFinal, failure}) =>
          !failure && listener({transcript: text, isFinal}),
      ),
    addSpeechErrorListener: listener =>
      watchSpeech(
        ({failure}) =>
          failure && listener({code: ERROR_CODES[failure] ?? 'UNKNOWN_ERROR'}),
      ),
  };
}

function mockVoice({device}) {
  return {
    // A phone has several voices per language.
    getAvailableVoices: async () =>
      device
        .getState()
        .voiceLanguages.flatMap(code => [
          {language: `${code}-AA`},
          {language: `${code}-BB`},
        ]),
    stop: async () => {},
    speak: async (text, {language}) =>
      device.update({
        utterances: [
          ...device.getState().utterances,
          {text, language: toLanguage(language)},
        ],
      }),
  };
}

function mockSound({device}) {
  return class Sound {
    static setCategory() {}

    constructor(url, basePath, onLoad) {
      this.url = url;
      const error = device.getState().isAirplaneMode ? {code: -1} : null;
      Promise.resolve(error).then(onLoad);
    }

    play(onEnd) {
      device.update({playedUrls: [...device.getState().playedUrls, this.url]});
      onEnd(true);
    }

    release() {}
  };
}

export function mockAudioLibraries(simulation) {
  return {
    '@dbkable/react-native-speech-to-text': mockRecognizer(simulation),
    '@mhpdev/react-native-speech': mockVoice(simulation),
    'react-native-sound': mockSound(simulation),
  };
}
