import * as Recognizer from '@dbkable/react-native-speech-to-text';
import Voice from '@mhpdev/react-native-speech';

import {speech} from '../../src/Adapters/speech';

jest.mock('@dbkable/react-native-speech-to-text', () => ({
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  addSpeechErrorListener: jest.fn(() => ({remove() {}})),
  addSpeechResultListener: jest.fn(() => ({remove() {}})),
}));
jest.mock('@mhpdev/react-native-speech', () => ({
  getAvailableVoices: jest.fn(),
}));

const emitResult = result =>
  Recognizer.addSpeechResultListener.mock.lastCall[0](result);

beforeEach(() => jest.clearAllMocks());

test('voices are listed by language without their region', async () => {
  Voice.getAvailableVoices.mockResolvedValue([
    {language: 'en-US'},
    {language: 'en-GB'},
    {language: 'th-TH'},
  ]);

  expect(await speech.listVoiceLanguages()).toEqual(['en', 'th']);
});

test('final result releases the microphone', async () => {
  const {result} = speech.listen('th', () => {});

  emitResult({transcript: 'สวัสดี', isFinal: true});

  expect(await result).toEqual({text: 'สวัสดี'});
  expect(Recognizer.start).toHaveBeenCalledWith({language: 'th-TH'});
  expect(Recognizer.stop).toHaveBeenCalledTimes(1);
});

test('finishing early keeps the partial text', async () => {
  const {result, finish} = speech.listen('en', () => {});

  emitResult({transcript: 'Hello', isFinal: false});
  finish();

  expect(await result).toEqual({text: 'Hello'});
});

test('network error at the start is reported as offline', async () => {
  Recognizer.start.mockRejectedValueOnce({code: 'NETWORK_ERROR'});

  expect(await speech.listen('en', () => {}).result).toEqual({
    text: '',
    failure: 'offline',
  });
});
