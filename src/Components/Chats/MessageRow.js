import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {ROUTES} from '../../Services/routeNames';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../Theme/layout';
import {Avatar} from '../Common/Avatar';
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

function Bubble({body, isOwn, onReport}) {
  const {t} = useLocale();
  const {colors, shadows} = useTheme();
  return (
    <Pressable
      onLongPress={onReport}
      accessibilityActions={
        isOwn ? [] : [{name: 'report', label: t('chats.report')}]
      }
      onAccessibilityAction={onReport}
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : [styles.otherBubble, shadows.card],
        {backgroundColor: isOwn ? colors.headerEnd : colors.surface},
      ]}>
      <Text color={isOwn ? 'onHeader' : 'textPrimary'}>{body}</Text>
    </Pressable>
  );
}

/** A long press on another member's message calls `onReport`. */
export function MessageRow({
  message,
  isOwn,
  isNewest,
  hasSender,
  timestamp,
  onReport,
}) {
  const report = isOwn ? undefined : () => onReport(message);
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
        {hasSender && <SenderButton sender={message.sender} />}
        <View style={[styles.content, isOwn && styles.ownContent]}>
          {hasSender && (
            <Text variant="micro" color="primary" numberOfLines={1}>
              {message.sender.displayName}
            </Text>
          )}
          {message.photo && (
            <MessagePhoto message={message} onLongPress={report} />
          )}
          {message.placeId && (
            <MessagePlace placeId={message.placeId} onLongPress={report} />
          )}
          {message.body !== '' && (
            <Bubble body={message.body} isOwn={isOwn} onReport={report} />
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
  sender: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    justifyContent: 'flex-end',
  },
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
  ownBubble: {borderBottomRightRadius: SPACING.xs},
  otherBubble: {borderBottomLeftRadius: SPACING.xs},
});
