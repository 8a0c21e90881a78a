import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {formatSourceDate, joinDetails} from '../../Services/formatting';
import {SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';
import {Text} from '../Common/Text';
import {SourceLink} from '../Detail/SourceLink';
import {PostCard} from '../Members/PostCard';
import {ReviewPhotos} from './ReviewPhotos';
import {Stars} from './Stars';

const PREVIEW_COUNT = 3;

function ExternalReviewCard({review}) {
  const {language} = useLocale();
  const author = review.authorName ?? review.source;
  const isNarrow = useIsNarrowScreen();
  const stars = <Stars rating={review.rating} />;

  return (
    <PostCard>
      <View style={styles.byline}>
        <View style={styles.texts}>
          <Text variant="label">{author}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              review.authorName && review.source,
              formatSourceDate(review.publishedAt, language),
            )}
          </Text>
        </View>
        {!isNarrow && stars}
      </View>
      {isNarrow && stars}
      <Text selectable>{review.text}</Text>
      <ReviewPhotos photos={review.photos} author={author} />
      {review.url && <SourceLink source={review} />}
    </PostCard>
  );
}

/** The server sends 20 at most, so they expand in place. */
export function ExternalReviews({reviews}) {
  const {t} = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReviews = isExpanded ? reviews : reviews.slice(0, PREVIEW_COUNT);

  return (
    <>
      {visibleReviews.map(review => (
        <ExternalReviewCard key={review.id} review={review} />
      ))}
      {visibleReviews.length < reviews.length && (
        <Button
          isSmall
          variant="secondary"
          label={t('reviews.seeAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  byline: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  texts: {flex: 1},
});
