// Shorter than REQUEST_TIMEOUT_MS, because the local phrasebook is the fallback.
const TRANSLATION_TIMEOUT_MS = 8000;

/**
 * @param {import('./schema').TranslationRequest} request
 * @returns {Promise<import('./schema').Translation>}
 */
export async function fetchTranslation(client, request) {
  return (
    await client.post('/translations', request, {
      timeout: TRANSLATION_TIMEOUT_MS,
    })
  ).data;
}
