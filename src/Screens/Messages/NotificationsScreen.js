import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Avatar} from '../../Components/Common/Avatar';
import {Badge} from '../../Components/Common/Badge';
import {IconButton} from '../../Components/Common/IconButton';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {ScreenList} from '../../Components/Common/ScreenList';
import {StateView} from '../../Components/Common/StateView';
import {InboxRow} from '../../Components/Members/InboxRow';
import {MemberListGate} from '../../Components/Members/MemberListGate';
import {useLocale} from '../../Hooks/useLocale';
import {useOpenNotification} from '../../Hooks/useOpenNotification';
import {usePushPermission} from '../../Hooks/usePushPermission';
import {
  loadOlderNotifications,
  markNotificationsRead,
  refreshNotifications,
  selectNotifications,
} from '../../Reducers/notificationsSlice';
import {describeNotification} from '../../Services/notifications';

function NotificationRow({notification}) {
  const {t} = useLocale();
  const openNotification = useOpenNotification();
  const {title, body} = describeNotification(notification, t);
  const {actor} = notification;
  return (
    <InboxRow
      leading={
        <Avatar name={actor.displayName} source={actor.avatarUrl} size={44} />
      }
      title={title}
      preview={body}
      createdAt={notification.createdAt}
      unreadMark={
        !notification.read && (
          <Badge tone="warning" label={t('notifications.unread')} />
        )
      }
      onPress={() => openNotification(notification)}
    />
  );
}

export function NotificationsScreen() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const {page, unreadCount, failure} = useSelector(selectNotifications);
  usePushPermission();

  useEffect(() => {
    dispatch(refreshNotifications());
  }, [dispatch]);

  return (
    <Screen>
      <ScreenHeader
        title={t('notifications.title')}
        trailing={
          unreadCount > 0 && (
            <IconButton
              variant="header"
              icon="checkmark-done"
              label={t('notifications.markAllRead')}
              onPress={() =>
                dispatch(
                  markNotificationsRead({until: page.items[0].createdAt}),
                )
              }
            />
          )
        }
      />
      <MemberListGate isLoaded={page !== null} failure={failure}>
        <ScreenList
          data={page?.items}
          keyExtractor={notification => notification.id}
          renderItem={({item}) => <NotificationRow notification={item} />}
          onEndReached={() => dispatch(loadOlderNotifications())}
          refreshControl={<PullToRefresh />}
          ListEmptyComponent={
            <StateView
              illustration={{scene: 'pool', palette: 'morning'}}
              icon="notifications"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
            />
          }
        />
      </MemberListGate>
    </Screen>
  );
}
