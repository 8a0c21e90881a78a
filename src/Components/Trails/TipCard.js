import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {getTipRecordKey} from '../../Reducers/ownTipsSlice';
import {selectQueuedRecordKeys} from '../../Reducers/syncQueueSlice';
import {describeFailure} from '../../Services/formatting';
import {Badge} from '../Common/Badge';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {FieldError} from '../Common/TextField';
import {MemberByline} from '../Members/MemberByline';
import {PostCard} from '../Members/PostCard';
import {ReportButton} from '../Members/PostMenu';

/** `onEdit` is given for the member's own tip. */
export function TipCard({tip, author, onEdit}) {
  const locale = useLocale();
  const {t} = locale;
  const isQueued = useSelector(selectQueuedRecordKeys).includes(
    getTipRecordKey(tip.id),
  );
  const action = onEdit ? (
    <IconButton
      variant="plain"
      icon="create-outline"
      label={t('tips.edit')}
      onPress={onEdit}
    />
  ) : (
    <ReportButton postType="tip" postId={tip.id} author={author} />
  );

  return (
    <PostCard>
      <MemberByline
        member={author}
        createdAt={tip.createdAt}
        trailing={action}
      />
      <Text selectable>{tip.body}</Text>
      {isQueued && (
        <Badge
          icon="time-outline"
          label={t('tips.waiting')}
          style={styles.badge}
        />
      )}
      <FieldError
        message={tip.failure && describeFailure(tip.failure, locale)}
      />
    </PostCard>
  );
}

const styles = StyleSheet.create({badge: {alignSelf: 'flex-start'}});
