import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectUnsentCount} from '../../Reducers/outboxSlice';
import {selectHasUnsavedRide} from '../../Reducers/recordingSlice';
import {signOut} from '../../Reducers/sessionSlice';
import {ConfirmSheet} from '../Common/ConfirmSheet';

export function SignOutSheet({isVisible, onClose}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const hasUnsavedRide = useSelector(selectHasUnsavedRide);
  const rideTexts = hasUnsavedRide && {
    title: t('recorder.signOutTitle'),
    message: t('recorder.signOutWarning'),
    confirmLabel: t('account.signOutAnyway'),
  };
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
      {...(rideTexts || texts)}
      isVisible={isVisible}
      cancelLabel={t('account.staySignedIn')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}
