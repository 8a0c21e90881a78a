/** @returns {Promise<import('./schema').ReviewPage>} */
export async function fetchReviewPage(client, {targetType, targetId}, cursor) {
  const path = `/reviews/${targetType}/${targetId}`;
  return (await client.get(path, {params: {cursor}})).data;
}

/** @returns {Promise<import('./schema').ExternalReview[]>} */
export async function fetchExternalReviews(client, placeId) {
  return (await client.get(`/places/${placeId}/external-reviews`)).data.items;
}

/** @returns {Promise<import('./schema').Rating[]>} */
export async function fetchRatings(client, regionId) {
  return (await client.get(`/regions/${regionId}/ratings`)).data.items;
}

/** @returns {Promise<import('./schema').Review[]>} */
export async function fetchOwnReviews(client) {
  return (await client.get('/reviews')).data.items;
}

/** @returns {Promise<import('./schema').Review>} */
export async function putReview(client, review) {
  const {id, targetType, targetId, rating, body, photos} = review;
  const photoIds = photos.map(photo => photo.id);
  const input = {targetType, targetId, rating, body, photoIds};
  return (await client.put(`/reviews/${id}`, input)).data;
}

export async function deleteReview(client, reviewId) {
  await client.delete(`/reviews/${reviewId}`);
}
