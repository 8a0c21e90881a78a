import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsForeground, selectIsOnline} from '../Reducers/deviceSlice';
import {selectProfile} from '../Reducers/profileSlice';
import {selectFeedQuestion} from '../Reducers/questionFeedSlice';
import {requestThread, selectThread} from '../Reducers/threadsSlice';

/** Loads a thread whenever it comes into view. The feed's copy of the question shows meanwhile. */
export function useThread(questionId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useSelector(selectIsOnline);
  const memberId = useSelector(selectProfile)?.id;
  const thread = useSelector(state => selectThread(state, questionId));
  const feedQuestion = useSelector(state =>
    selectFeedQuestion(state, questionId),
  );

  useEffect(() => {
    if (isFocused && isForeground) {
      dispatch(requestThread(questionId));
    }
  }, [dispatch, isFocused, isForeground, isOnline, memberId, questionId]);

  return {
    ...thread,
    question: thread.question ?? feedQuestion,
    reload: () => dispatch(requestThread(questionId)),
  };
}
