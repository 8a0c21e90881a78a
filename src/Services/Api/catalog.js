/**
 * Returns null when the catalog still has the ETag `etag`.
 * @returns {Promise<{catalog: import('./schema').Catalog, etag: string} | null>}
 */
export async function fetchCatalog(client, {regionId, language, etag}) {
  const response = await client.get(`/regions/${regionId}/catalog`, {
    params: {language},
    headers: etag ? {'If-None-Match': etag} : {},
    validateStatus: status => status === 200 || status === 304,
  });
  return response.status === 304
    ? null
    : {catalog: response.data, etag: response.headers.etag};
}
