import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {getReviewRecordKey, removeReview} from '../../Reducers/ownReviewsSlice';
import {selectProfile} from '../../Reducers/profileSlice';
import {selectQueuedRecordKeys} from '../../Reducers/syncQueueSlice';
import {ROUTES} from '../../Services/routeNames';
import {Badge} from '../Common/Badge';
import {FailureNotice} from '../Common/FailureNotice';
import {Text} from '../Common/Text';
import {MemberByline} from '../Members/MemberByline';
import {PostCard} from '../Members/PostCard';
import {PostMenu} from '../Members/PostMenu';
import {ReviewPhotos} from './ReviewPhotos';
import {Stars} from './Stars';

/** Why the member's own review is not public, if it is not. */
function ReviewStatus({review, onEdit}) {
  const {t} = useLocale();
  const isQueued = useSelector(selectQueuedRecordKeys).includes(
    getReviewRecordKey(review.id),
  );
  if (review.failure) {
    return (
      <FailureNotice
        title={t('reviews.notPosted')}
        failure={review.failure}
        action={{
          label: t('posts.edit'),
          accessibilityLabel: t('reviews.edit'),
          onPress: onEdit,
        }}
      />
    );
  }
  if (isQueued) {
    return (
      <Badge
        icon="time-outline"
        label={t('reviews.queued')}
        style={styles.badge}
      />
    );
  }
  if (review.status === 'hidden') {
    return (
      <Badge
        tone="warning"
        icon="eye-off-outline"
        label={t('reviews.hidden')}
        style={styles.badge}
      />
    );
  }
  return null;
}

/** `targetName` is the name of the reviewed place or trail. */
export function ReviewCard({review, targetName}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const isNarrow = useIsNarrowScreen();
  const stars = <Stars rating={review.rating} />;
  const {id, targetType, targetId} = review;
  // A review that has not reached the server has no author yet.
  const author = review.author ?? profile;
  const openForm = () =>
    navigation.navigate(ROUTES.REVIEW_FORM, {
      target: {targetType, targetId},
      targetName,
      reviewId: id,
    });

  return (
    <PostCard>
      <MemberByline
        member={author.id === profile?.id ? profile : author}
        createdAt={review.createdAt}
        trailing={
          <>
            {!isNarrow && stars}
            <PostMenu
              postType="review"
              postId={id}
              author={author}
              onEdit={openForm}
              onDelete={() => dispatch(removeReview(review))}
            />
          </>
        }
      />
      {isNarrow && stars}
      <Text selectable>{review.body}</Text>
      <ReviewPhotos photos={review.photos} author={author.displayName} />
      <ReviewStatus review={review} onEdit={openForm} />
    </PostCard>
  );
}

const styles = StyleSheet.create({badge: {alignSelf: 'flex-start'}});
