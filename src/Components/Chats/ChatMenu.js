import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {leaveMeetup} from '../../Reducers/chatsSlice';
import {ROUTES} from '../../Services/routeNames';
import {IconButton} from '../Common/IconButton';
import {ListRow} from '../Common/ListRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';

export function ChatMenu({chat: {title, peer, eventId}}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);

  function openScreen(name, params) {
    setIsVisible(false);
    navigation.navigate(name, params);
  }

  function leaveChat() {
    setIsVisible(false);
    navigation.goBack();
    dispatch(leaveMeetup(eventId));
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label={t('chats.options')}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        isVisible={isVisible}
        title={title}
        onClose={() => setIsVisible(false)}>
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
              onPress={leaveChat}
            />
          </View>
        )}
        <Text variant="caption" color="textSecondary">
          {t('chats.reportHint')}
        </Text>
      </Sheet>
    </>
  );
}
