import {INITIAL_DEVICE_STATE} from '../fakes/device';
import {useDeviceState} from './useDeviceState';

export function SpeechControls({device}) {
  const {hasRecognizer, listeningLanguage, utterances, voiceLanguages} =
    useDeviceState(device);

  function submitSpeech(event) {
    event.preventDefault();
    device.update({
      heardSpeech: {
        text: new FormData(event.target).get('text'),
        isFinal: true,
      },
    });
    event.target.reset();
  }

  function setThaiVoice({target: {checked}}) {
    device.update({
      voiceLanguages: INITIAL_DEVICE_STATE.voiceLanguages.filter(
        language => checked || language !== 'th',
      ),
    });
  }

  return (
    <>
      <label>
        Recogniser
        <input
          type="checkbox"
          checked={hasRecognizer}
          onChange={event =>
            device.update({hasRecognizer: event.target.checked})
          }
        />
      </label>
      <label>
        Thai voice
        <input
          type="checkbox"
          checked={voiceLanguages.includes('th')}
          onChange={setThaiVoice}
        />
      </label>
      <form onSubmit={submitSpeech}>
        <label>
          Say into the microphone
          <input
            name="text"
            disabled={!listeningLanguage}
            placeholder={
              listeningLanguage ? 'Type, then Enter' : 'Not listening'
            }
          />
        </label>
      </form>
      <p>
        <small>Last spoken: {utterances.at(-1)?.text ?? 'nothing'}</small>
      </p>
    </>
  );
}
