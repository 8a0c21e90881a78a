import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {getTipRecordKey} from '../../Reducers/ownTipsSlice';
import {selectRegion} from '../../Reducers/regionSelectors';
import {selectQueuedRecordKeys} from '../../Reducers/syncQueueSlice';
import {
  describeFailure,
  formatDay,
  joinDetails,
} from '../../Services/formatting';
import {toLocalTime} from '../../Services/localTime';
import {SPACING} from '../../Theme/layout';
import {Avatar} from '../Common/Avatar';
import {Card} from '../Common/Card';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {FieldError} from '../Common/TextField';

/** `onEdit` is given for the member's own tip. */
export function TipCard({tip, authorName, onEdit}) {
  const locale = useLocale();
  const {t, language} = locale;
  const {timeZone} = useSelector(selectRegion);
  const isQueued = useSelector(selectQueuedRecordKeys).includes(
    getTipRecordKey(tip.id),
  );
  const {day} = toLocalTime(Date.parse(tip.createdAt), timeZone);

  return (
    <Card style={styles.card}>
      <Avatar name={authorName} size={32} />
      <View style={styles.texts}>
        <Text selectable>{tip.body}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            onEdit ? t('tips.yours') : t('tips.from', {name: authorName}),
            isQueued ? t('tips.waiting') : formatDay(day, language, 'date'),
          )}
        </Text>
        <FieldError
          message={tip.failure && describeFailure(tip.failure, locale)}
        />
      </View>
      {onEdit && (
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t('tips.edit')}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.md},
  texts: {flex: 1, gap: 2},
});
