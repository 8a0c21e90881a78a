import {useCallback, useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectIsForeground} from '../Reducers/deviceSlice';
import {useAdapters} from './useAdapters';

async function checkAvailability(permissions, speech) {
  // iOS reports no recogniser once its permission is refused, so the permission comes first.
  if ((await permissions.check('microphone')) === 'blocked') {
    return 'denied';
  }
  return (await speech.hasRecognizer()) ? 'available' : 'unavailable';
}

/**
 * Listens to one speaker at a time. `availability` is available, denied or unavailable;
 * `session` is `{language, text}` while listening; `failure` is `{language, reason}`.
 */
export function useRecognizer() {
  const {permissions, speech} = useAdapters();
  const isForeground = useSelector(selectIsForeground);
  const [availability, setAvailability] = useState('available');
  const [session, setSession] = useState(null);
  const [failure, setFailure] = useState(null);
  const listeningRef = useRef(null);

  const cancel = useCallback(() => {
    listeningRef.current?.finish();
    listeningRef.current = null;
    setSession(null);
    setFailure(null);
  }, []);

  useEffect(() => {
    if (isForeground) {
      checkAvailability(permissions, speech).then(setAvailability, () =>
        setAvailability('unavailable'),
      );
      return cancel;
    }
  }, [permissions, speech, isForeground, cancel]);

  /** Resolves to the recognised text, or to null after a refusal, a failure or a cancellation. */
  async function listen(language) {
    if ((await permissions.request('microphone')) !== 'granted') {
      setAvailability('denied');
      return null;
    }
    if (listeningRef.current) {
      return null;
    }
    await speech.stopSpeaking();
    setFailure(null);
    setSession({language, text: ''});
    const listening = speech.listen(language, text =>
      setSession({language, text}),
    );
    listeningRef.current = listening;
    const result = await listening.result;
    if (listeningRef.current !== listening) {
      return null;
    }
    listeningRef.current = null;
    setSession(null);
    // A sentence cut short by a failure can mean something else, so it is discarded.
    if (result.failure || result.text.trim() === '') {
      setFailure({language, reason: result.failure ?? 'silence'});
      return null;
    }
    return result.text;
  }

  return {
    availability,
    session,
    failure,
    listen,
    cancel,
    finish: () => listeningRef.current?.finish(),
  };
}
