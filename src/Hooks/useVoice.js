import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsForeground} from '../Reducers/deviceSlice';
import {showToast} from '../Reducers/toastSlice';
import {useAdapters} from './useAdapters';

/** The system's voices. They are listed again on return from the phone's settings, and stop on unmount. */
export function useVoice() {
  const dispatch = useDispatch();
  const {speech} = useAdapters();
  const isForeground = useSelector(selectIsForeground);
  const [languages, setLanguages] = useState(null);

  useEffect(() => {
    if (isForeground) {
      speech.listVoiceLanguages().then(setLanguages, () => setLanguages([]));
    }
  }, [speech, isForeground]);

  useEffect(
    () => () => {
      speech.stopSpeaking();
    },
    [speech],
  );

  return useMemo(() => {
    const canSpeak = language => languages?.includes(language) ?? false;
    return {
      canSpeak,
      /** False until the voices have been listed. */
      isMissing: language => languages !== null && !canSpeak(language),
      speak(text, language, options) {
        if (canSpeak(language)) {
          speech
            .speak(text, language, options)
            .catch(() => dispatch(showToast({textKey: 'speech.failed'})));
        }
      },
      stop: speech.stopSpeaking,
    };
  }, [dispatch, speech, languages]);
}
