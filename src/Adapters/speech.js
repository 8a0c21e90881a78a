import * as Recognizer from '@dbkable/react-native-speech-to-text';
import Voice from '@mhpdev/react-native-speech';
import {Platform} from 'react-native';
import {LOCALE_TAGS} from '../Localization/resources';

const SPEECH_LOCALE_TAGS = {...LOCALE_TAGS, en: 'en-US'};
const NORMAL_RATE = Platform.select({ios: 0.5, android: 1});
const SLOW_RATE_FACTOR = 0.6;
// On Android the library emits no event after silence.
const LISTENING_TIMEOUT_MS = 20000;
const FAILURES_BY_CODE = {
  NETWORK_ERROR: 'offline',
  NETWORK_TIMEOUT: 'offline',
  NOT_AVAILABLE: 'unsupported',
};

/**
 * Recognises one utterance. `result` resolves once the microphone is released, and `finish` ends it early.
 * @returns {{finish: () => void, result: Promise<{text: string, failure?: 'offline' | 'unsupported' | 'failed'}>}}
 */
function listen(language, onPartialText) {
  let text = '';
  let endListening;
  const ended = new Promise(resolve => {
    endListening = resolve;
  });
  const finish = () => endListening();
  const handleError = ({code}) =>
    endListening(FAILURES_BY_CODE[code] ?? 'failed');
  const timeoutId = setTimeout(finish, LISTENING_TIMEOUT_MS);
  const subscriptions = [
    Recognizer.addSpeechErrorListener(handleError),
    Recognizer.addSpeechResultListener(({transcript, isFinal}) => {
      text = transcript;
      onPartialText(text);
      if (isFinal) {
        finish();
      }
    }),
  ];
  Recognizer.start({language: SPEECH_LOCALE_TAGS[language]}).catch(handleError);

  async function releaseMicrophone(failure) {
    clearTimeout(timeoutId);
    subscriptions.forEach(subscription => subscription.remove());
    try {
      await Recognizer.stop();
      return {text, failure};
    } catch {
      return {text, failure: 'failed'};
    }
  }

  return {finish, result: ended.then(releaseMicrophone)};
}

export const speech = {
  /** Returns the two-letter codes of the installed voices' languages. */
  async listVoiceLanguages() {
    const voices = await Voice.getAvailableVoices();
    return [...new Set(voices.map(voice => voice.language.split(/[-_]/)[0]))];
  },
  /** Interrupts the current utterance. */
  async speak(text, language, {isSlow = false} = {}) {
    await Voice.stop();
    await Voice.speak(text, {
      language: SPEECH_LOCALE_TAGS[language],
      rate: NORMAL_RATE * (isSlow ? SLOW_RATE_FACTOR : 1),
      ducking: true,
      silentMode: 'ignore',
    });
  },
  stopSpeaking: () => Voice.stop(),
  hasRecognizer: () => Recognizer.isAvailable(),
  listen,
};
