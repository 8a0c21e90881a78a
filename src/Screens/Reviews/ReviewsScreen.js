import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {PagedPostList} from '../../Components/Members/PagedPostList';
import {RatingSummary} from '../../Components/Reviews/RatingSummary';
import {ReviewCard} from '../../Components/Reviews/ReviewCard';
import {useLocale} from '../../Hooks/useLocale';
import {useReviews} from '../../Hooks/useReviews';

/** Route params: `target` and `targetName`. */
export function ReviewsScreen({route}) {
  const {t} = useLocale();
  const {target, targetName} = route.params;
  const {list, ownReviews, otherReviews, loadPage} = useReviews(target);

  return (
    <Screen>
      <ScreenHeader title={t('reviews.title')} subtitle={targetName} />
      <PagedPostList
        list={list}
        loadPage={loadPage}
        failureTitle={t('reviews.loadFailed')}
        header={<RatingSummary countsByRating={list.countsByRating} />}
        data={[...ownReviews, ...otherReviews]}
        renderItem={({item}) => (
          <ReviewCard review={item} targetName={targetName} />
        )}
      />
    </Screen>
  );
}
