import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {useReviews} from '../../Hooks/useReviews';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {
  requestExternalReviews,
  selectExternalReviews,
} from '../../Reducers/reviewsSlice';
import {ROUTES} from '../../Services/routeNames';
import {Button} from '../Common/Button';
import {Notice} from '../Common/Notice';
import {Section} from '../Common/Section';
import {SegmentedControl} from '../Common/SegmentedControl';
import {LoadFailureNotice, PostsSkeleton} from '../Members/PostStates';
import {ExternalReviews} from './ExternalReviews';
import {RatingSummary} from './RatingSummary';
import {ReviewCard} from './ReviewCard';

const PREVIEW_COUNT = 3;
const SOURCES = ['members', 'web'];

function MemberReviews({target, targetName}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {list, ownReviews, otherReviews, loadPage} = useReviews(target);
  const reviews = [...ownReviews, ...otherReviews.slice(0, PREVIEW_COUNT)];

  return (
    <>
      <RatingSummary countsByRating={list.countsByRating} />
      {reviews.map(review => (
        <ReviewCard key={review.id} review={review} targetName={targetName} />
      ))}
      {list.items && reviews.length === 0 && (
        <Notice
          tone="info"
          icon="star-outline"
          title={t('reviews.emptyTitle')}
          message={t('reviews.emptyMessage')}
        />
      )}
      {!list.items && !list.failure && <PostsSkeleton />}
      {!list.items && list.failure && (
        <LoadFailureNotice
          title={t('reviews.loadFailed')}
          failure={list.failure}
          onRetry={loadPage}
        />
      )}
      {otherReviews.length > PREVIEW_COUNT && (
        <Button
          isSmall
          variant="secondary"
          label={t('reviews.seeAll')}
          onPress={() =>
            navigation.navigate(ROUTES.REVIEWS, {target, targetName})
          }
        />
      )}
    </>
  );
}

/** The reviews on the detail screen of a place or trail called `targetName`. */
export function ReviewsSection({targetType, targetId, targetName}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const target = {targetType, targetId};
  const isOnline = useSelector(selectIsOnline);
  const externalReviews = useSelector(state =>
    selectExternalReviews(state, target),
  );
  const hasExternalReviews = externalReviews.length > 0;
  const [source, setSource] = useState('members');

  useEffect(() => {
    if (targetType === 'place' && isOnline) {
      dispatch(requestExternalReviews(targetId));
    }
  }, [dispatch, isOnline, targetId, targetType]);

  function openForm() {
    setSource('members');
    navigation.navigate(ROUTES.REVIEW_FORM, {target, targetName});
  }

  return (
    <Section
      title={t('reviews.title')}
      actionLabel={t('reviews.write')}
      onAction={() =>
        requireSignIn(openForm, {
          title: t('reviews.signIn', {name: targetName}),
        })
      }>
      {hasExternalReviews && (
        <SegmentedControl
          options={SOURCES.map(value => ({
            value,
            label: t(`reviews.sources.${value}`),
          }))}
          value={source}
          onChange={setSource}
        />
      )}
      {hasExternalReviews && source === 'web' ? (
        <ExternalReviews reviews={externalReviews} />
      ) : (
        <MemberReviews target={target} targetName={targetName} />
      )}
    </Section>
  );
}
