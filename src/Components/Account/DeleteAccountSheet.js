import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {deleteAccount, selectPrivacy} from '../../Reducers/privacySlice';
import {Button} from '../Common/Button';
import {FailureNotice} from '../Common/FailureNotice';
import {Notice} from '../Common/Notice';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';

export function DeleteAccountSheet({isVisible, onClose}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const {isDeleting, deletionFailure} = useSelector(selectPrivacy);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('privacy.deleteTitle')}
      onClose={onClose}>
      <Text>{t('privacy.deleteScope')}</Text>
      <Text color="textSecondary">{t('privacy.deleteTiming')}</Text>
      {!isOnline && (
        <Notice icon="cloud-offline-outline" title={t('privacy.needsSignal')} />
      )}
      {isOnline && (
        <FailureNotice
          title={t('privacy.deleteFailed')}
          failure={deletionFailure}
        />
      )}
      <Button
        variant="danger"
        label={t('privacy.confirmDelete')}
        isDisabled={!isOnline}
        isBusy={isDeleting}
        onPress={() => dispatch(deleteAccount())}
      />
      <Button
        variant="link"
        isSmall
        label={t('privacy.keepAccount')}
        onPress={onClose}
      />
    </Sheet>
  );
}
