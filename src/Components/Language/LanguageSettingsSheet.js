import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {LANGUAGE_NAMES} from '../../Localization/resources';
import {
  selectSpeechSettings,
  setForeignLanguage,
  setSpeaker,
} from '../../Reducers/speechSettingsSlice';
import {FOREIGN_LANGUAGES} from '../../Services/Language/phrases';
import {Chip, ChipGroup} from '../Common/Chip';
import {IconButton} from '../Common/IconButton';
import {RadioRow} from '../Common/RadioRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';

const SPEAKERS = ['male', 'female', null];

export function LanguageSettingsSheet({isVisible, onClose}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const {foreignLanguage, speaker} = useSelector(selectSpeechSettings);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('translator.settings')}>
      <Text variant="subheading">{t('translator.otherLanguage')}</Text>
      <ChipGroup>
        {FOREIGN_LANGUAGES.map(language => (
          <Chip
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            isSelected={language === foreignLanguage}
            onPress={() => dispatch(setForeignLanguage(language))}
          />
        ))}
      </ChipGroup>
      <View>
        <Text variant="subheading">{t('translator.politeness')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('translator.politenessHint')}
        </Text>
        {SPEAKERS.map(option => (
          <RadioRow
            key={String(option)}
            title={t(`translator.speakers.${option ?? 'none'}`)}
            isSelected={option === speaker}
            onPress={() => dispatch(setSpeaker(option))}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** The header button that opens the sheet. */
export function LanguageSettingsButton() {
  const {t} = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="header"
        icon="options-outline"
        label={t('translator.settings')}
        onPress={() => setIsOpen(true)}
      />
      <LanguageSettingsSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({row: {paddingHorizontal: 0}});
