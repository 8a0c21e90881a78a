/** Returns `{body, etag}`, or null when the resource still has the ETag `etag`. */
async function fetchSnapshot(client, path, {etag, params}) {
  const response = await client.get(path, {
    params,
    headers: etag ? {'If-None-Match': etag} : {},
    validateStatus: status => status === 200 || status === 304,
  });
  return response.status === 304
    ? null
    : {body: response.data, etag: response.headers.etag};
}

/** @returns {Promise<{body: import('./schema').Catalog, etag: string} | null>} */
export function fetchCatalog(client, {regionId, language, etag}) {
  return fetchSnapshot(client, `/regions/${regionId}/catalog`, {
    etag,
    params: {language},
  });
}

export function fetchWalkingGraph(client, {regionId, etag}) {
  return fetchSnapshot(client, `/regions/${regionId}/walking-graph`, {etag});
}

/** @returns {Promise<{body: import('./schema').Phrasebook, etag: string} | null>} */
export function fetchPhrasebook(client, {etag}) {
  return fetchSnapshot(client, '/phrasebook', {etag});
}
