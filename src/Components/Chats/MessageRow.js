import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {ROUTES} from '../../Services/routeNames';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../Theme/layout';
import {Avatar, getAvatarColor} from '../Common/Avatar';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {DeliveryStatus} from './DeliveryStatus';
import {MessagePhoto, MessagePlace} from './MessageAttachments';

function SenderButton({sender}) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={sender.displayName}
      onPress={() => navigation.navigate(ROUTES.MEMBER, {member: sender})}
      style={styles.sender}>
      <Avatar name={sender.displayName} source={sender.avatarUrl} size={34} />
    </Touchable>
  );
}

function Bubble({body, isOwn, ...reportProps}) {
  const {colors, shadows} = useTheme();
  return (
    <Pressable
      {...reportProps}
      style={({pressed}) => [
        styles.bubble,
        isOwn ? styles.ownBubble : [styles.otherBubble, shadows.card],
        {backgroundColor: isOwn ? colors.headerEnd : colors.surface},
        pressed && !isOwn && styles.pressed,
      ]}>
      <Text color={isOwn ? 'onHeader' : 'textPrimary'}>{body}</Text>
    </Pressable>
  );
}

/**
 * A long press on another member's message calls `onReport`. `isContinuation` omits the sender,
 * who also wrote the previous message.
 */
export function MessageRow({
  message,
  isOwn,
  isNewest,
  hasSender,
  isContinuation,
  timestamp,
  onReport,
}) {
  const {t} = useLocale();
  const report = () => onReport(message);
  const reportProps = !isOwn && {
    onLongPress: report,
    accessibilityActions: [{name: 'report', label: t('chats.report')}],
    onAccessibilityAction: report,
  };
  return (
    <View style={styles.container}>
      {timestamp && (
        <Text
          variant="micro"
          color="textSecondary"
          align="center"
          style={styles.timestamp}>
          {timestamp}
        </Text>
      )}
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {hasSender && (
          <View style={styles.senderColumn}>
            {!isContinuation && <SenderButton sender={message.sender} />}
          </View>
        )}
        <View style={[styles.content, isOwn && styles.ownContent]}>
          {hasSender && !isContinuation && (
            <Text
              variant="micro"
              color={getAvatarColor(message.sender.displayName)}
              numberOfLines={1}>
              {message.sender.displayName}
            </Text>
          )}
          {message.photo && <MessagePhoto message={message} {...reportProps} />}
          {message.placeId && (
            <MessagePlace placeId={message.placeId} {...reportProps} />
          )}
          {message.body !== '' && (
            <Bubble body={message.body} isOwn={isOwn} {...reportProps} />
          )}
          {isOwn && (isNewest || message.status) && (
            <DeliveryStatus message={message} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingTop: SPACING.sm},
  timestamp: {paddingVertical: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  ownRow: {justifyContent: 'flex-end'},
  senderColumn: {width: MIN_TARGET_SIZE},
  sender: {height: MIN_TARGET_SIZE, justifyContent: 'flex-end'},
  content: {maxWidth: '80%', alignItems: 'flex-start', gap: SPACING.xs},
  ownContent: {alignItems: 'flex-end'},
  bubble: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  pressed: {opacity: 0.85},
  ownBubble: {borderBottomRightRadius: SPACING.xs},
  otherBubble: {borderBottomLeftRadius: SPACING.xs},
});
