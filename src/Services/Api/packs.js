/** @returns {Promise<import('./schema').MapPack[]>} */
export async function fetchPacks(client, regionId) {
  const {items} = (await client.get(`/regions/${regionId}/packs`)).data;
  return items.map(pack => ({...pack, regionId}));
}
