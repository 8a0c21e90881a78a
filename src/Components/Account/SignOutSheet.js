import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {signOut} from '../../Reducers/sessionSlice';
import {selectSyncEntries} from '../../Reducers/syncQueueSlice';
import {ConfirmSheet} from '../Common/ConfirmSheet';

export function SignOutSheet({isVisible, onClose}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectSyncEntries).length;
  const texts =
    unsentCount > 0
      ? {
          title: t('account.unsent', {count: unsentCount}),
          message: t('account.unsentWarning'),
          confirmLabel: t('account.signOutAnyway'),
        }
      : {
          title: t('account.signOutTitle'),
          message: t('account.signOutMessage'),
          confirmLabel: t('account.signOut'),
        };

  return (
    <ConfirmSheet
      {...texts}
      isVisible={isVisible}
      cancelLabel={t('account.staySignedIn')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}
