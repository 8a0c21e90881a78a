import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useLocalOnlyData} from '../../Hooks/useLocalOnlyData';
import {signOut} from '../../Reducers/sessionSlice';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {Notice} from '../Common/Notice';

export function SignOutSheet({isVisible, onClose}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const localOnlyLabels = useLocalOnlyData();
  const isDataLost = localOnlyLabels.length > 0;

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('account.signOutTitle')}
      message={
        isDataLost ? t('account.localOnlyWarning') : t('account.signOutMessage')
      }
      confirmLabel={
        isDataLost ? t('account.signOutAnyway') : t('account.signOut')
      }
      cancelLabel={t('account.staySignedIn')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}>
      {localOnlyLabels.map(label => (
        <Notice key={label} icon="warning-outline" title={label} />
      ))}
    </ConfirmSheet>
  );
}
