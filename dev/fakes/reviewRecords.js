/** The fake API's reviews. */

const DUPLICATE_RESPONSE = {
  status: 422,
  data: {
    code: 'duplicate_review',
    message: 'You already reviewed this place',
    fields: {},
  },
};

function putReview(id, {photoIds, ...input}, {profile, reviews}) {
  const isDuplicate = [...reviews.values()].some(
    review => review.id !== id && review.targetId === input.targetId,
  );
  if (isDuplicate) {
    return DUPLICATE_RESPONSE;
  }
  const photos = photoIds.map(photoId => ({
    id: photoId,
    url: `/api/v1/review-photos/${photoId}-large.webp`,
    thumbnailUrl: `/api/v1/review-photos/${photoId}-thumbnail.webp`,
  }));
  reviews.set(id, {
    ...input,
    id,
    photos,
    author: profile,
    status: 'visible',
    createdAt: profile.createdAt,
  });
  return {status: 200, data: reviews.get(id)};
}

export function handleReviewRequest({method, path, body}, member) {
  const [, , id] = path.split('/');
  if (method === 'GET') {
    return {status: 200, data: {items: [...member.reviews.values()]}};
  }
  if (method === 'DELETE') {
    member.reviews.delete(id);
    return {status: 204};
  }
  return putReview(id, body, member);
}

export function listReviews({path}, membersByEmail) {
  const [, , , targetId] = path.split('/');
  const items = [...membersByEmail.values()]
    .flatMap(member => [...member.reviews.values()])
    .filter(review => review.targetId === targetId);
  const countsByRating = [1, 2, 3, 4, 5].map(
    rating => items.filter(review => review.rating === rating).length,
  );
  return {status: 200, data: {items, countsByRating, nextCursor: null}};
}
