import {useDispatch, useSelector} from 'react-redux';

import {useAdapters} from '../../Hooks/useAdapters';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {showToast} from '../../Reducers/toastSlice';
import {ListenButtons} from '../Language/ListenButtons';

/** Plays a card's recording, or the system voice when it has none or it cannot be loaded. */
export function CardAudio({card: {text, audioUrl}, voice}) {
  const dispatch = useDispatch();
  const {apiUrl, sound} = useAdapters();
  const isOnline = useSelector(selectIsOnline);
  const hasRecording = Boolean(audioUrl) && isOnline;

  function speakText() {
    if (voice.canSpeak('th')) {
      voice.speak(text, 'th');
    } else {
      dispatch(showToast({textKey: 'speech.failed'}));
    }
  }

  function playRecording() {
    sound
      .play(audioUrl.startsWith('/') ? apiUrl + audioUrl : audioUrl)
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
