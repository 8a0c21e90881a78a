const MAX_UTTERANCE_COUNT = 50;

/**
 * Records what the app says in `utterances`. While `listeningLanguage` is set, an update of
 * `heardSpeech` to `{text, isFinal, failure?}` is what the recogniser reports.
 */
export function createFakeSpeech(device) {
  function listen(language, onPartialText) {
    let text = '';
    let resolveResult;
    const result = new Promise(resolve => {
      resolveResult = resolve;
    });
    device.update({listeningLanguage: language, heardSpeech: null});
    const unsubscribe = device.watchKey('heardSpeech', heard => {
      text = heard.text;
      onPartialText(text);
      if (heard.isFinal) {
        endListening(heard.failure);
      }
    });

    function endListening(failure) {
      unsubscribe();
      device.update({listeningLanguage: null});
      resolveResult({text, failure});
    }

    return {result, finish: () => endListening()};
  }

  return {
    listVoiceLanguages: async () => device.getState().voiceLanguages,
    async speak(text, language) {
      const utterances = [...device.getState().utterances, {text, language}];
      device.update({utterances: utterances.slice(-MAX_UTTERANCE_COUNT)});
    },
    // A fake utterance has no duration, so there is never one to interrupt.
    stopSpeaking: async () => {},
    hasRecognizer: async () => device.getState().hasRecognizer,
    listen,
  };
}

export function createFakeSound(device) {
  return {
    async play(url) {
      const {isAirplaneMode, playedUrls} = device.getState();
      if (isAirplaneMode && url.startsWith('http')) {
        throw new Error('Airplane mode is on');
      }
      device.update({playedUrls: [...playedUrls, url]});
    },
  };
}
