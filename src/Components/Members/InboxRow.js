import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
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
  const isNarrow = useIsNarrowScreen();
  const status = (
    <View style={isNarrow ? styles.statusBelow : styles.status}>
      {createdAt && (
        <Text variant="caption" color="textSecondary" align="right">
          {formatRelativeTime(createdAt, nowMs, locale)}
        </Text>
      )}
      {unreadMark}
    </View>
  );

  return (
    <Card
      onPress={onPress}
      style={[styles.card, isNarrow && styles.stackedCard]}>
      {leading}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {Boolean(preview) && (
          <Text
            variant="caption"
            color={unreadMark ? 'textPrimary' : 'textSecondary'}
            numberOfLines={2}>
            {preview}
          </Text>
        )}
        {isNarrow && status}
      </View>
      {!isNarrow && status}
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
  stackedCard: {alignItems: 'flex-start'},
  texts: {flex: 1, gap: 2},
  status: {maxWidth: '30%', alignItems: 'flex-end', gap: SPACING.xs},
  statusBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
