import {useState} from 'react';
import {Keyboard} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {Button} from '../Common/Button';
import {ConfirmSheet} from '../Common/ConfirmSheet';

/** Calls `onDelete` after a confirmation. */
export function DeleteButton({label, title, message, onDelete}) {
  const {t} = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        isSmall
        variant="danger"
        icon="trash-outline"
        label={label}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('budget.confirmDelete')}
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
