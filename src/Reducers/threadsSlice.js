import {createAction, createSlice} from '@reduxjs/toolkit';
import {clearMemberState} from './sessionSlice';

const initialState = {byQuestionId: {}};
const UNLOADED_THREAD = {
  question: null,
  answers: null,
  isLoading: false,
  isRemoved: false,
  failure: null,
};

/** Payload: the question's id. */
export const removeQuestion = createAction('threads/removeQuestion');
/** Payload: `{questionId, answerId}`. */
export const removeAnswer = createAction('threads/removeAnswer');

function updateThread(state, questionId, changes) {
  state.byQuestionId[questionId] = {
    ...UNLOADED_THREAD,
    ...state.byQuestionId[questionId],
    ...changes,
  };
}

function applyVote(state, {questionId, answerId}, hasVoted) {
  const answer = state.byQuestionId[questionId]?.answers?.find(
    ({id}) => id === answerId,
  );
  if (answer && answer.hasVoted !== hasVoted) {
    answer.hasVoted = hasVoted;
    answer.votes += hasVoted ? 1 : -1;
  }
}

/** Questions with their answers, in the server's order: most upvoted first. */
export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    requestThread(state, {payload: questionId}) {
      updateThread(state, questionId, {isLoading: true, failure: null});
    },
    receiveThread(state, {payload: {question, answers}}) {
      state.byQuestionId[question.id] = {...UNLOADED_THREAD, question, answers};
    },
    failThread(state, {payload: {questionId, failure}}) {
      updateThread(state, questionId, {isLoading: false, failure});
    },
    /** The question was deleted, or hidden by moderation. */
    dropThread(state, {payload: questionId}) {
      state.byQuestionId[questionId] = {...UNLOADED_THREAD, isRemoved: true};
    },
    /** Payload: `{questionId, answerId, hasVoted}`. The vote shows before the server confirms it. */
    setVote(state, {payload: vote}) {
      applyVote(state, vote, vote.hasVoted);
    },
    revertVote(state, {payload: vote}) {
      applyVote(state, vote, !vote.hasVoted);
    },
  },
  // A thread holds the member's votes.
  extraReducers: builder =>
    builder.addCase(clearMemberState, () => initialState),
  selectors: {
    selectThread: (state, questionId) =>
      state.byQuestionId[questionId] ?? UNLOADED_THREAD,
  },
});

export const {
  dropThread,
  failThread,
  receiveThread,
  requestThread,
  revertVote,
  setVote,
} = threadsSlice.actions;
export const {selectThread} = threadsSlice.selectors;
