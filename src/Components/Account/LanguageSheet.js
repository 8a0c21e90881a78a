import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {LANGUAGES, LANGUAGE_NAMES} from '../../Localization/resources';
import {setLanguage} from '../../Reducers/settingsSlice';
import {RadioRow} from '../Common/RadioRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';

export function LanguageSheet({isVisible, onClose}) {
  const {t, language} = useLocale();
  const dispatch = useDispatch();

  function chooseLanguage(code) {
    dispatch(setLanguage(code));
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('more.language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('more.language')}>
        {LANGUAGES.map(code => (
          <RadioRow
            key={code}
            title={LANGUAGE_NAMES[code]}
            isSelected={code === language}
            onPress={() => chooseLanguage(code)}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('more.languageNote')}
      </Text>
    </Sheet>
  );
}
