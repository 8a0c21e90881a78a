/** @returns {Promise<import('./schema').Favourite[]>} */
export async function fetchFavourites(client) {
  return (await client.get('/favourites')).data.items;
}

export async function putFavourite(client, {targetType, targetId}) {
  await client.put(`/favourites/${targetType}/${targetId}`);
}

export async function deleteFavourite(client, {targetType, targetId}) {
  await client.delete(`/favourites/${targetType}/${targetId}`);
}
