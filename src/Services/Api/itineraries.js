/** @returns {Promise<import('./schema').Itinerary[]>} */
export async function fetchItineraries(client) {
  return (await client.get('/itineraries')).data.items;
}

/** @returns {Promise<import('./schema').Itinerary>} */
export async function fetchItinerary(client, id) {
  return (await client.get(`/itineraries/${id}`)).data;
}

export async function putItinerary(client, {id, ...itinerary}) {
  await client.put(`/itineraries/${id}`, itinerary);
}

export async function deleteItinerary(client, id) {
  await client.delete(`/itineraries/${id}`);
}
