import {DiscardGuard} from '../../Components/Common/DiscardGuard';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {StateView} from '../../Components/Common/StateView';
import {ReviewForm} from '../../Components/Reviews/ReviewForm';
import {useLeaveAfterSave} from '../../Hooks/useLeaveAfterSave';
import {useLocale} from '../../Hooks/useLocale';
import {useReviewForm} from '../../Hooks/useReviewForm';

/** Route params: `target`, `targetName`, and `reviewId` for an edit. */
export function ReviewFormScreen({navigation, route}) {
  const {t} = useLocale();
  const {target, targetName, reviewId} = route.params;
  const form = useReviewForm(target, reviewId);
  const [isLeaving, leave] = useLeaveAfterSave();
  // Just after a sign-in, the member's earlier review can arrive while this screen is open.
  const isSecondAttempt = form.acceptedReview && !reviewId && !isLeaving;

  function submitReview() {
    form.save();
    leave(navigation.goBack);
  }

  return (
    <Screen>
      <ScreenHeader
        title={reviewId ? t('reviews.edit') : t('reviews.write')}
        subtitle={targetName}
      />
      {isSecondAttempt ? (
        <ScreenScroll>
          <StateView
            illustration={{scene: 'viewpoint', palette: 'sunset'}}
            icon="star"
            tone="warning"
            title={t(`reviews.duplicate.${target.targetType}`)}
            message={t('reviews.duplicateMessage')}
            action={{
              label: t('reviews.edit'),
              icon: 'create-outline',
              onPress: () =>
                navigation.setParams({reviewId: form.acceptedReview.id}),
            }}
          />
        </ScreenScroll>
      ) : (
        <ReviewForm
          form={form}
          submitLabel={reviewId ? t('common.save') : t('reviews.post')}
          onSubmit={submitReview}
        />
      )}
      <DiscardGuard hasUnsavedChanges={form.isChanged && !isLeaving} />
    </Screen>
  );
}
