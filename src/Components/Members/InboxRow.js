import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectNowMs} from '../../Reducers/deviceSlice';
import {formatRelativeTime} from '../../Services/relativeTime';
import {SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {Text} from '../Common/Text';

/** A conversation or a notification. `unreadMark` is an element, shown only while it is unread. */
export function InboxRow({
  leading,
  title,
  preview,
  createdAt,
  unreadMark,
  onPress,
}) {
  const locale = useLocale();
  const nowMs = useSelector(selectNowMs);
  return (
    <Card onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(preview) && (
          <Text
            variant="caption"
            color={unreadMark ? 'textPrimary' : 'textSecondary'}
            numberOfLines={2}>
            {preview}
          </Text>
        )}
      </View>
      <View style={styles.status}>
        {createdAt && (
          <Text variant="caption" color="textSecondary" align="right">
            {formatRelativeTime(createdAt, nowMs, locale)}
          </Text>
        )}
        {unreadMark}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: {flex: 1, gap: 2},
  status: {maxWidth: '30%', alignItems: 'flex-end', gap: SPACING.xs},
});
