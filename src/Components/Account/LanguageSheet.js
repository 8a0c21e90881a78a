import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {LANGUAGES, LANGUAGE_NAMES} from '../../Localization/resources';
import {setLanguage} from '../../Reducers/settingsSlice';
import {ChoiceSheet} from '../Common/ChoiceSheet';

const OPTIONS = LANGUAGES.map(value => ({value, title: LANGUAGE_NAMES[value]}));

export function LanguageSheet({isVisible, onClose}) {
  const {t, language} = useLocale();
  const dispatch = useDispatch();

  return (
    <ChoiceSheet
      isVisible={isVisible}
      title={t('more.language')}
      options={OPTIONS}
      value={language}
      note={t('more.languageNote')}
      onChange={code => dispatch(setLanguage(code))}
      onClose={onClose}
    />
  );
}
