/** Secure storage holds the current token, and signed-out tokens that the server has yet to revoke. */
const TOKEN_KEY = 'token';
const RETIRED_TOKENS_KEY = 'retiredTokens';

export async function readToken(secureStorage) {
  return (await secureStorage.getItem(TOKEN_KEY)) || null;
}

export function storeToken(secureStorage, token) {
  return secureStorage.setItem(TOKEN_KEY, token ?? '');
}

export async function readRetiredTokens(secureStorage) {
  return JSON.parse(await secureStorage.getItem(RETIRED_TOKENS_KEY)) ?? [];
}

export async function retireToken(secureStorage, token) {
  const tokens = [...(await readRetiredTokens(secureStorage)), token];
  await secureStorage.setItem(RETIRED_TOKENS_KEY, JSON.stringify(tokens));
  await storeToken(secureStorage, null);
}

export async function deleteRetiredToken(secureStorage, token) {
  const tokens = (await readRetiredTokens(secureStorage)).filter(
    item => item !== token,
  );
  await secureStorage.setItem(RETIRED_TOKENS_KEY, JSON.stringify(tokens));
}
