import {
  savePostDraft,
  selectPostDraft,
} from '../../src/Reducers/postDraftsSlice';
import {
  publishPost,
  selectPublishing,
} from '../../src/Reducers/publishingSlice';
import {
  receiveQuestions,
  requestQuestions,
  selectQuestionList,
} from '../../src/Reducers/questionFeedSlice';
import {
  receiveThread,
  selectThread,
  setVote,
} from '../../src/Reducers/threadsSlice';
import {createPhone, launchStore, waitUntil} from '../support/phone';

const QUESTION = {
  id: 'question-1',
  title: 'Where is the pier?',
  body: '',
  tags: [],
};

const launchOffline = () => launchStore(createPhone({isAirplaneMode: true}));

test('draft is kept when posting fails', async () => {
  const app = await launchOffline();
  const draft = {draftKey: 'question:new', post: QUESTION};
  app.dispatch(savePostDraft(draft));

  app.dispatch(publishPost(draft));

  await waitUntil(() =>
    expect(app.select(selectPublishing, draft.draftKey).status).toBe('failed'),
  );
  expect(app.select(selectPostDraft, draft.draftKey)).toEqual(QUESTION);
});

test('vote shows at once and is reverted when it fails', async () => {
  const app = await launchOffline();
  const answer = {id: 'answer-1', votes: 2, hasVoted: false};
  const getAnswer = () => app.select(selectThread, QUESTION.id).answers[0];
  app.dispatch(receiveThread({question: QUESTION, answers: [answer]}));

  app.dispatch(
    setVote({questionId: QUESTION.id, answerId: answer.id, hasVoted: true}),
  );

  expect(getAnswer().votes).toBe(3);
  await waitUntil(() => expect(getAnswer()).toEqual(answer));
});

test('failed search leaves the stored feed readable', async () => {
  const app = await launchOffline();
  const filter = {query: '', tag: null};
  const searchFilter = {query: '', tag: 'food'};
  app.dispatch(
    receiveQuestions({filter, page: {items: [QUESTION], nextCursor: null}}),
  );

  app.dispatch(requestQuestions({filter: searchFilter}));

  await waitUntil(() =>
    expect(app.select(selectQuestionList, searchFilter).failure).not.toBeNull(),
  );
  expect(app.select(selectQuestionList, filter).items).toEqual([QUESTION]);
});
