import {useCallback, useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectPhrasebook} from '../Reducers/phrasebookSlice';
import {selectSpeechSettings} from '../Reducers/speechSettingsSlice';
import {createApiClient} from '../Services/Api/client';
import {translateText} from '../Services/Language/translation';
import {useAdapters} from './useAdapters';
import {useLocale} from './useLocale';

const EMPTY_STATE = {translation: null, pendingRequest: null};

/** Holds the latest translation, and calls `onTranslation` with each. A superseded response is dropped. */
export function useTranslator(onTranslation) {
  const {apiUrl, httpAdapter} = useAdapters();
  const {language} = useLocale();
  const phrasebook = useSelector(selectPhrasebook);
  const {speaker} = useSelector(selectSpeechSettings);
  const [state, setState] = useState(EMPTY_STATE);
  const latestRequestRef = useRef(null);

  const clear = useCallback(() => {
    latestRequestRef.current = null;
    setState(EMPTY_STATE);
  }, []);

  useEffect(() => clear, [clear]);

  function showTranslation(translation) {
    latestRequestRef.current = null;
    setState({translation, pendingRequest: null});
    onTranslation(translation);
  }

  async function translate(text, {sourceLanguage, targetLanguage}) {
    const request = {
      text: text.trim(),
      sourceLanguage,
      targetLanguage,
      speaker: targetLanguage === 'th' ? speaker : null,
    };
    latestRequestRef.current = request;
    setState({translation: null, pendingRequest: request});
    const client = createApiClient({apiUrl, httpAdapter, language});
    const translation = await translateText({client, phrasebook}, request);
    if (latestRequestRef.current === request) {
      showTranslation(translation);
    }
  }

  return {...state, translate, showTranslation, clear};
}
