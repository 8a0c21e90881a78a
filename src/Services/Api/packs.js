/** @returns {Promise<import('./schema').MapPack[]>} */
export async function fetchPacks(client, regionId) {
  return (await client.get(`/regions/${regionId}/packs`)).data.items;
}
