import {useState} from 'react';
import {Keyboard} from 'react-native';

import {useSpeakerText} from '../../Hooks/useSpeakerText';
import {LANGUAGE_NAMES} from '../../Localization/resources';
import {
  MAX_NUMBER_LENGTH,
  isValidNumber,
  renderPhrase,
} from '../../Services/Language/phrases';
import {MAX_TRANSLATION_LENGTH} from '../../Services/Language/translation';
import {Button} from '../Common/Button';
import {Sheet} from '../Common/Sheet';
import {TextField} from '../Common/TextField';

/** Takes a typed message, or the number of `draft.phrase`. Unsent text is there again when the sheet reopens. */
export function DraftSheet({language, draft, onSend, onClose}) {
  const t = useSpeakerText(language);
  const [inputs, setInputs] = useState({message: '', number: ''});
  const isVisible = draft?.language === language;
  const phrase = isVisible ? draft.phrase : null;
  const field = phrase ? 'number' : 'message';
  const text = inputs[field].trim();
  const isValid = phrase ? isValidNumber(text) : text !== '';
  const fieldProps = phrase
    ? {
        label: t('phrasebook.number'),
        inputMode: 'decimal',
        maxLength: MAX_NUMBER_LENGTH,
        error: text !== '' && !isValid ? t('phrasebook.numberError') : null,
      }
    : {label: t('conversation.message'), maxLength: MAX_TRANSLATION_LENGTH};

  function sendText() {
    if (isValid) {
      Keyboard.dismiss();
      setInputs({...inputs, [field]: ''});
      onSend(text);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={
        phrase ? renderPhrase(phrase).texts[language] : LANGUAGE_NAMES[language]
      }
      footer={
        <Button
          label={t('conversation.send')}
          isDisabled={!isValid}
          onPress={sendText}
        />
      }>
      <TextField
        isInSheet
        autoFocus
        enterKeyHint="send"
        value={inputs[field]}
        onChangeText={value => setInputs({...inputs, [field]: value})}
        onSubmitEditing={sendText}
        {...fieldProps}
      />
    </Sheet>
  );
}
