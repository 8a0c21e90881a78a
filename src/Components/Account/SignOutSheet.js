import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useLocalOnlyData} from '../../Hooks/useLocalOnlyData';
import {signOut} from '../../Reducers/sessionSlice';
import {Button} from '../Common/Button';
import {Notice} from '../Common/Notice';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';

export function SignOutSheet({isVisible, onClose}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const localOnlyLabels = useLocalOnlyData();
  const isDataLost = localOnlyLabels.length > 0;

  function confirmSignOut() {
    onClose();
    dispatch(signOut());
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('account.signOutTitle')}
      onClose={onClose}>
      <Text color="textSecondary">
        {isDataLost
          ? t('account.localOnlyWarning')
          : t('account.signOutMessage')}
      </Text>
      {localOnlyLabels.map(label => (
        <Notice key={label} icon="warning-outline" title={label} />
      ))}
      <Button
        variant="danger"
        label={isDataLost ? t('account.signOutAnyway') : t('account.signOut')}
        onPress={confirmSignOut}
      />
      <Button
        variant="link"
        isSmall
        label={t('account.staySignedIn')}
        onPress={onClose}
      />
    </Sheet>
  );
}
