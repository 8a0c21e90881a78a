import {useLocale} from '../../Hooks/useLocale';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

/** Asks before an action that cannot be undone. `children` follow the `message`. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  children,
}) {
  const {t} = useLocale();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
      <Button
        variant="link"
        isSmall
        label={cancelLabel ?? t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
