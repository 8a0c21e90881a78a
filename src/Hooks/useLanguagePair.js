import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectSpeechSettings} from '../Reducers/speechSettingsSlice';
import {useLocale} from './useLocale';

/** Thai and the chosen foreign language. The source is Thai at first when the interface is. */
export function useLanguagePair() {
  const {language} = useLocale();
  const {foreignLanguage} = useSelector(selectSpeechSettings);
  const [isFromThai, setIsFromThai] = useState(language === 'th');

  return {
    sourceLanguage: isFromThai ? 'th' : foreignLanguage,
    targetLanguage: isFromThai ? foreignLanguage : 'th',
    swap: () => setIsFromThai(!isFromThai),
  };
}
