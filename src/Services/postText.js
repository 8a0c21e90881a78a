/** Length rules of members' texts. They mirror the server's schemas. */
export const REVIEW_BODY_LIMITS = {minLength: 10, maxLength: 2000};
export const QUESTION_TITLE_LIMITS = {minLength: 10, maxLength: 150};
export const QUESTION_BODY_LIMITS = {minLength: 0, maxLength: 2000};
export const ANSWER_BODY_LIMITS = {minLength: 1, maxLength: 2000};

/** Counts code points without the surrounding white space, as the server does. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

/** Returns 'tooShort', 'tooLong' or null. */
export function findLengthError(text, {minLength, maxLength}) {
  const length = countCharacters(text);
  if (length < minLength) {
    return 'tooShort';
  }
  return length > maxLength ? 'tooLong' : null;
}
