import {useState} from 'react';

import {useLocale} from '../../Hooks/useLocale';
import {Button} from './Button';
import {ConfirmSheet} from './ConfirmSheet';

/** Calls `onDelete` after a confirmation. */
export function DeleteButton({label, title, message, onDelete}) {
  const {t} = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        isSmall
        variant="danger"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('common.delete')}
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
