import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  put,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {
  failPublishing,
  finishPublishing,
  publishPost,
} from '../Reducers/publishingSlice';
import {
  failQuestions,
  receiveQuestions,
  requestQuestions,
} from '../Reducers/questionFeedSlice';
import {
  dropThread,
  failThread,
  receiveThread,
  removeAnswer,
  removeQuestion,
  requestThread,
  revertVote,
  setVote,
} from '../Reducers/threadsSlice';
import {showToast} from '../Reducers/toastSlice';
import {toFailure} from '../Services/Api/client';
import {
  deleteAnswer,
  deleteQuestion,
  deleteVote,
  fetchQuestionPage,
  fetchThread,
  putAnswer,
  putQuestion,
  putVote,
} from '../Services/Api/questions';
import {callApi} from './effects';

const SEARCH_DEBOUNCE_MS = 300;

function* loadQuestions({payload: {filter, cursor}}) {
  if (filter.query && !cursor) {
    yield delay(SEARCH_DEBOUNCE_MS);
  }
  try {
    const page = yield call(callApi, fetchQuestionPage, filter, cursor);
    yield put(receiveQuestions({filter, cursor, page}));
  } catch (error) {
    yield put(failQuestions({filter, failure: toFailure(error)}));
  }
}

function* loadThread({payload: questionId}) {
  try {
    yield put(receiveThread(yield call(callApi, fetchThread, questionId)));
  } catch (error) {
    yield put(
      error.code === 'not_found'
        ? dropThread(questionId)
        : failThread({questionId, failure: toFailure(error)}),
    );
  }
}

function* sendPost({payload: {draftKey, post}}) {
  const questionId = post.questionId ?? post.id;
  try {
    yield call(callApi, post.questionId ? putAnswer : putQuestion, post);
    yield put(finishPublishing({draftKey, questionId}));
    yield put(requestThread(questionId));
  } catch (error) {
    yield put(failPublishing({draftKey, failure: toFailure(error)}));
  }
}

function* sendQuestionDeletion({payload: questionId}) {
  try {
    yield call(callApi, deleteQuestion, questionId);
    yield put(dropThread(questionId));
  } catch (error) {
    yield put(showToast({failure: toFailure(error)}));
  }
}

function* sendAnswerDeletion({payload: {questionId, answerId}}) {
  try {
    yield call(callApi, deleteAnswer, answerId);
    yield put(requestThread(questionId));
  } catch (error) {
    yield put(showToast({failure: toFailure(error)}));
  }
}

function* sendVote(vote) {
  try {
    yield call(callApi, vote.hasVoted ? putVote : deleteVote, vote.answerId);
    yield put(requestThread(vote.questionId));
  } catch (error) {
    yield put(revertVote(vote));
    yield put(showToast({failure: toFailure(error)}));
  }
}

export function* watchQuestions() {
  yield takeLatest(requestQuestions, loadQuestions);
  yield takeLatest(requestThread, loadThread);
  yield takeEvery(publishPost, sendPost);
  yield takeEvery(removeQuestion, sendQuestionDeletion);
  yield takeEvery(removeAnswer, sendAnswerDeletion);

  // One at a time, so that a vote and its withdrawal reach the server in order.
  const votes = yield actionChannel(setVote, buffers.expanding());
  while (true) {
    yield call(sendVote, (yield take(votes)).payload);
  }
}
