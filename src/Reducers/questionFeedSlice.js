import {createSlice} from '@reduxjs/toolkit';
import {UNLOADED_LIST, applyPage, failLoading, startLoading} from './pagedList';
import {dropThread, receiveThread} from './threadsSlice';

const getListName = ({query, tag}) => (query || tag ? 'filtered' : 'all');

function getList(state, filter) {
  const list = state[getListName(filter)];
  const isCurrent = list.query === filter.query && list.tag === filter.tag;
  return isCurrent ? list : UNLOADED_LIST;
}

function setList(state, filter, list) {
  state[getListName(filter)] = {...list, ...filter};
}

const listLoadedFeeds = state =>
  [state.all, state.filtered].filter(list => list.items);

/** The whole feed is kept apart from the last search, so that it stays readable offline. */
export const questionFeedSlice = createSlice({
  name: 'questionFeed',
  initialState: {all: UNLOADED_LIST, filtered: UNLOADED_LIST},
  reducers: {
    /** Payload: `{filter: {query, tag}, cursor?}`. */
    requestQuestions(state, {payload: {filter}}) {
      setList(state, filter, startLoading(getList(state, filter)));
    },
    receiveQuestions(state, {payload: {filter, cursor, page}}) {
      setList(state, filter, applyPage(getList(state, filter), page, cursor));
    },
    failQuestions(state, {payload: {filter, failure}}) {
      setList(state, filter, failLoading(getList(state, filter), failure));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(receiveThread, (state, {payload: {question}}) => {
        for (const list of listLoadedFeeds(state)) {
          list.items = list.items.map(item =>
            item.id === question.id ? question : item,
          );
        }
      })
      .addCase(dropThread, (state, {payload: questionId}) => {
        for (const list of listLoadedFeeds(state)) {
          list.items = list.items.filter(item => item.id !== questionId);
        }
      }),
  selectors: {
    selectQuestionList: getList,
    selectFeedQuestion: (state, questionId) =>
      listLoadedFeeds(state)
        .flatMap(list => list.items)
        .find(question => question.id === questionId),
  },
});

export const {failQuestions, receiveQuestions, requestQuestions} =
  questionFeedSlice.actions;
export const {selectFeedQuestion, selectQuestionList} =
  questionFeedSlice.selectors;
