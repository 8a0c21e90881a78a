import {formatFixed} from './formatting';
import {MEMBER_DIRECTORY} from './imageStorage';

export const STAR_VALUES = [1, 2, 3, 4, 5];
export const MAX_REVIEW_PHOTO_COUNT = 6;
export const REVIEW_PHOTO_DIRECTORY = `${MEMBER_DIRECTORY}/review-photos`;
const DUPLICATE_CODES = ['duplicate_review', 'duplicate_trail_review'];

export const getTargetKey = ({targetType, targetId}) =>
  `${targetType}:${targetId}`;

/** True when the server refused `review` because the member has another of the same target. */
export const isDuplicateReview = review =>
  DUPLICATE_CODES.includes(review.failure?.code);

/** A photo that is only on the phone. Its `path` tells the sender to upload it. */
export function buildLocalPhoto(id) {
  const path = `${REVIEW_PHOTO_DIRECTORY}/${id}.jpg`;
  return {id, path, url: path, thumbnailUrl: path};
}

/** `countsByRating` runs from 1 star to 5. Returns null without reviews. */
export function summarizeRatings(countsByRating) {
  const count = countsByRating.reduce((sum, value) => sum + value, 0);
  const starCount = countsByRating.reduce(
    (sum, value, index) => sum + value * (index + 1),
    0,
  );
  return count === 0 ? null : {count, average: starCount / count};
}

export const formatRating = (average, language) =>
  formatFixed(average, language, 1);
