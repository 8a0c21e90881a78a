import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOnline} from '../Reducers/deviceSlice';
import {selectOwnReviews} from '../Reducers/ownReviewsSlice';
import {selectProfile} from '../Reducers/profileSlice';
import {requestReviews, selectReviewList} from '../Reducers/reviewsSlice';

/** Loads a target's reviews. The member's own come from their records, so an edit shows unsynced. */
export function useReviews({targetType, targetId}) {
  const dispatch = useDispatch();
  const target = {targetType, targetId};
  const isOnline = useSelector(selectIsOnline);
  const memberId = useSelector(selectProfile)?.id;
  const ownReviews = useSelector(state => selectOwnReviews(state, target));
  const list = useSelector(state => selectReviewList(state, target));

  useEffect(() => {
    dispatch(requestReviews({target: {targetType, targetId}}));
  }, [dispatch, isOnline, memberId, targetId, targetType]);

  return {
    list,
    ownReviews,
    otherReviews: (list.items ?? []).filter(
      ({author}) => author.id !== memberId,
    ),
    loadPage: cursor => dispatch(requestReviews({target, cursor})),
  };
}
