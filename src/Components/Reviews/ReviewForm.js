import {useState} from 'react';
import {useLocale} from '../../Hooks/useLocale';
import {describeFailure} from '../../Services/formatting';
import {REVIEW_BODY_LIMITS} from '../../Services/postText';
import {isDuplicateReview} from '../../Services/reviews';
import {ActionBar} from '../Common/ActionBar';
import {Notice} from '../Common/Notice';
import {ScreenScroll} from '../Common/Screen';
import {Text} from '../Common/Text';
import {PostTextField} from '../Members/PostTextField';
import {ReviewPhotosField} from './ReviewPhotos';
import {StarInput} from './Stars';

/** `form` comes from useReviewForm. */
export function ReviewForm({form, submitLabel, onSubmit}) {
  const locale = useLocale();
  const {t} = locale;
  const [hasSubmitted, setHasSubmitted] = useState(false);

  return (
    <>
      <ScreenScroll>
        {form.failure && (
          <Notice
            tone={isDuplicateReview(form) ? 'warning' : 'danger'}
            icon="alert-circle-outline"
            title={describeFailure(form.failure, locale)}
            message={isDuplicateReview(form) && t('reviews.replaces')}
          />
        )}
        <StarInput
          rating={form.rating}
          error={
            hasSubmitted && form.rating === 0 && t('reviews.ratingRequired')
          }
          onChange={rating => form.update({rating})}
        />
        <PostTextField
          multiline
          label={t('posts.own.review')}
          placeholder={t('reviews.placeholder')}
          value={form.body}
          limits={REVIEW_BODY_LIMITS}
          hasSubmitted={hasSubmitted}
          onChangeText={body => form.update({body})}
        />
        <ReviewPhotosField
          photos={form.photos}
          onAdd={form.addPhoto}
          onChange={photos => form.update({photos})}
        />
        <Text variant="caption" color="textSecondary">
          {t('reviews.law')}
        </Text>
      </ScreenScroll>
      <ActionBar
        primaryAction={{
          label: submitLabel,
          onPress: form.isValid ? onSubmit : () => setHasSubmitted(true),
        }}
      />
    </>
  );
}
