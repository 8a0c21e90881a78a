import openApi from '../../server/openapi.json';
import {createI18n} from '../../src/Localization/i18n';
import {REVIEW_BODY_LIMITS, findLengthError} from '../../src/Services/postText';
import {QUESTION_TAGS} from '../../src/Services/questions';
import {formatRelativeTime} from '../../src/Services/relativeTime';
import {summarizeRatings} from '../../src/Services/reviews';

test.each([
  ['9 characters', 'a'.repeat(9), 'tooShort'],
  ['9 characters and padding', ` ${'a'.repeat(9)}\n`, 'tooShort'],
  ['10 characters', 'a'.repeat(10), null],
  ['2,000 emoji', '😀'.repeat(2000), null],
  ['2,001 characters', 'a'.repeat(2001), 'tooLong'],
])('length error of a review of %s', (_, text, expectedError) => {
  expect(findLengthError(text, REVIEW_BODY_LIMITS)).toBe(expectedError);
});

test('review limits match the API', () => {
  expect(openApi.components.schemas.ReviewInput.properties.body).toMatchObject(
    REVIEW_BODY_LIMITS,
  );
});

test('question tags match the API', () => {
  expect(QUESTION_TAGS).toEqual(openApi.components.schemas.QuestionTag.enum);
});

test('rating summary weighs each star value by its count', () => {
  expect(summarizeRatings([1, 0, 0, 0, 3])).toEqual({count: 4, average: 4});
});

test('rating summary is null without reviews', () => {
  expect(summarizeRatings([0, 0, 0, 0, 0])).toBeNull();
});

test.each([
  ['2027-01-10T12:05:00Z', 'Just now'],
  ['2027-01-10T11:01:00Z', '59 min ago'],
  ['2027-01-09T12:00:00Z', '1 day ago'],
  ['2026-12-26T12:00:00Z', '2 weeks ago'],
])('at noon on 10 January, %s is "%s"', (isoInstant, expectedText) => {
  const nowMs = Date.parse('2027-01-10T12:00:00Z');

  expect(formatRelativeTime(isoInstant, nowMs, createI18n())).toBe(
    expectedText,
  );
});
