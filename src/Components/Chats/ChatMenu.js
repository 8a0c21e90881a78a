import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {leaveMeetup} from '../../Reducers/chatsSlice';
import {ROUTES} from '../../Services/routeNames';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {IconButton} from '../Common/IconButton';
import {ListRow} from '../Common/ListRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';

export function ChatMenu({chat: {title, peer, eventId}}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  function openScreen(name, params) {
    closeSheet();
    navigation.navigate(name, params);
  }

  function leaveChat() {
    navigation.goBack();
    dispatch(leaveMeetup(eventId));
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label={t('chats.options')}
        onPress={() => setVisibleSheet('menu')}
      />
      <Sheet
        isVisible={visibleSheet === 'menu'}
        title={title}
        onClose={closeSheet}>
        {peer ? (
          <ListRow
            icon="person-outline"
            title={t('chats.viewProfile')}
            onPress={() => openScreen(ROUTES.MEMBER, {member: peer})}
          />
        ) : (
          <View>
            <ListRow
              icon="calendar-outline"
              title={t('chats.viewEvent')}
              onPress={() => openScreen(ROUTES.EVENT_DETAIL, {eventId})}
            />
            <ListRow
              isDestructive
              icon="exit-outline"
              title={t('chats.meetup.leave')}
              onPress={() => setVisibleSheet('leave')}
            />
          </View>
        )}
        <Text variant="caption" color="textSecondary">
          {t('chats.reportHint')}
        </Text>
      </Sheet>
      <ConfirmSheet
        isVisible={visibleSheet === 'leave'}
        title={t('chats.meetup.leaveTitle')}
        message={t('chats.meetup.leaveMessage')}
        confirmLabel={t('chats.meetup.confirmLeave')}
        onConfirm={leaveChat}
        onClose={closeSheet}
      />
    </>
  );
}
