import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {refreshContent, selectIsOnline} from '../../Reducers/deviceSlice';
import {selectIsSignedIn} from '../../Reducers/sessionSlice';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {RowCardsSkeleton} from '../Cards/RowCard';
import {Notice} from '../Common/Notice';
import {ScreenScroll} from '../Common/Screen';
import {ErrorView, StateView} from '../Common/StateView';

/**
 * Shows `children` once a member's private records have loaded, and otherwise what to do next.
 * `offlineTitle` replaces the default notice above them while the phone has no signal.
 */
export function MemberListGate({
  isLoaded,
  failure,
  onRetry,
  offlineTitle,
  children,
}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const requireSignIn = useRequireSignIn();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOnline = useSelector(selectIsOnline);
  const refreshAll = () => dispatch(refreshContent());
  const retry = onRetry ?? refreshAll;

  if (!isSignedIn) {
    return (
      <ScreenScroll>
        <StateView
          illustration={{scene: 'bar', palette: 'sunset'}}
          icon="people"
          title={t('friends.guestTitle')}
          message={t('friends.guestMessage')}
          action={{
            label: t('friends.signIn'),
            onPress: () => requireSignIn(refreshAll),
          }}
        />
      </ScreenScroll>
    );
  }
  if (!isLoaded) {
    return failure ? (
      <ScreenScroll>
        <ErrorView
          title={t('friends.loadFailed')}
          failure={failure}
          onRetry={retry}
        />
      </ScreenScroll>
    ) : (
      <RowCardsSkeleton />
    );
  }
  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title={offlineTitle ?? t('friends.offline')}
          style={styles.notice}
        />
      )}
      {isOnline && failure && (
        <Notice
          icon="cloud-offline-outline"
          title={t('friends.stale')}
          action={{label: t('common.retry'), onPress: retry}}
          style={styles.notice}
        />
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.md},
});
