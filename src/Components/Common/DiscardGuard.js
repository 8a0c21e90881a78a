import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useLocale} from '../../Hooks/useLocale';
import {ConfirmSheet} from './ConfirmSheet';

/** Asks before the user leaves a form while `hasUnsavedChanges`. */
export function DiscardGuard({hasUnsavedChanges}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
