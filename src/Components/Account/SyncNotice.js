import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {selectProfile} from '../../Reducers/profileSlice';
import {selectIsSignedIn} from '../../Reducers/sessionSlice';
import {selectSyncEntries} from '../../Reducers/syncQueueSlice';
import {Notice} from '../Common/Notice';

/** Tells a member why changes are not reaching the server. */
export function SyncNotice({style}) {
  const {t} = useLocale();
  const requireSignIn = useRequireSignIn();
  const profile = useSelector(selectProfile);
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOnline = useSelector(selectIsOnline);
  const unsentCount = useSelector(selectSyncEntries).length;

  if (profile && !isSignedIn) {
    return (
      <Notice
        icon="lock-closed-outline"
        title={t('account.expired')}
        message={t('account.expiredMessage')}
        action={{label: t('signIn.action'), onPress: () => requireSignIn()}}
        style={style}
      />
    );
  }
  if (unsentCount > 0 && !isOnline) {
    return (
      <Notice
        icon="cloud-upload-outline"
        title={t('account.unsent', {count: unsentCount})}
        message={t('account.unsentMessage')}
        style={style}
      />
    );
  }
  return null;
}
