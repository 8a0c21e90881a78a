import {useState} from 'react';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectSpeechSettings} from '../../Reducers/speechSettingsSlice';
import {Notice} from '../Common/Notice';
import {LanguageSettingsSheet} from './LanguageSettingsSheet';

/** Invites the user to choose a polite particle, until they have. */
export function PolitenessPrompt() {
  const {t} = useLocale();
  const {hasChosenSpeaker} = useSelector(selectSpeechSettings);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {!hasChosenSpeaker && (
        <Notice
          tone="info"
          icon="mdi:hands-pray"
          title={t('translator.politenessPrompt')}
          message={t('translator.politenessPromptHint')}
          action={{
            label: t('translator.choose'),
            onPress: () => setIsOpen(true),
          }}
        />
      )}
      <LanguageSettingsSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
