import {useDispatch} from 'react-redux';

import {useAdapters} from '../../Hooks/useAdapters';
import {showToast} from '../../Reducers/toastSlice';
import {getRecordingUri} from '../../Services/Language/recordings';
import {ListenButtons} from '../Language/ListenButtons';

/** Plays a card's recording, or the system voice when it has none or it cannot be loaded. */
export function CardAudio({card: {text, audioUrl}, voice}) {
  const dispatch = useDispatch();
  const adapters = useAdapters();
  const hasRecording = Boolean(audioUrl);

  function speakText() {
    if (voice.canSpeak('th')) {
      voice.speak(text, 'th');
    } else {
      dispatch(showToast({textKey: 'speech.failed'}));
    }
  }

  function playRecording() {
    getRecordingUri(adapters, audioUrl)
      .then(uri => adapters.sound.play(uri))
      .catch(speakText);
  }

  return (
    (hasRecording || voice.canSpeak('th')) && (
      <ListenButtons
        text={text}
        language="th"
        voice={voice}
        onListen={hasRecording ? playRecording : speakText}
      />
    )
  );
}
