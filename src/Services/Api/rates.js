/** @returns {Promise<import('./schema').Rate[]>} */
export async function fetchRates(client, regionId) {
  return (await client.get(`/regions/${regionId}/rates`)).data.items;
}
