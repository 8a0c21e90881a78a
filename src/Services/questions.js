export const QUESTION_TAGS = [
  'transport',
  'food',
  'beaches',
  'trails',
  'stays',
  'visas',
  'health',
  'family',
  'nightlife',
  'living',
];
export const MAX_TAG_COUNT = 3;

/** Without `questionId`, the key of the member's next question. */
export const getQuestionDraftKey = questionId =>
  `question:${questionId ?? 'new'}`;

/** Without `answerId`, the key of the member's next answer to that question. */
export const getAnswerDraftKey = (questionId, answerId) =>
  `answer:${questionId}:${answerId ?? 'new'}`;
