import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsForeground, selectIsOnline} from '../Reducers/deviceSlice';
import {selectProfile} from '../Reducers/profileSlice';
import {selectPublishing} from '../Reducers/publishingSlice';
import {
  requestQuestions,
  selectQuestionList,
} from '../Reducers/questionFeedSlice';
import {getQuestionDraftKey} from '../Services/questions';

/** Loads the feed for `query` and `tag`, and again on reconnect, on return and after a new question. */
export function useQuestionFeed({query, tag}) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useSelector(selectIsForeground);
  const memberId = useSelector(selectProfile)?.id;
  const askedQuestionId = useSelector(
    state => selectPublishing(state, getQuestionDraftKey())?.questionId,
  );
  const list = useSelector(state => selectQuestionList(state, {query, tag}));

  useEffect(() => {
    if (isForeground) {
      dispatch(requestQuestions({filter: {query, tag}}));
    }
  }, [askedQuestionId, dispatch, isForeground, isOnline, memberId, query, tag]);

  return {
    list,
    loadPage: cursor =>
      dispatch(requestQuestions({filter: {query, tag}, cursor})),
  };
}
