/** Secure storage holds the current token, and signed-out tokens that the server has yet to revoke. */
const TOKEN_KEY = 'token';
const TOKEN_MEMBER_KEY = 'tokenMemberId';
const RETIRED_TOKENS_KEY = 'retiredTokens';

export async function readToken(secureStorage) {
  return (await secureStorage.getItem(TOKEN_KEY)) || null;
}

export function readTokenMemberId(secureStorage) {
  return secureStorage.getItem(TOKEN_MEMBER_KEY);
}

export function deleteToken(secureStorage) {
  return secureStorage.setItem(TOKEN_KEY, '');
}

/** The id comes first, so that a kill never leaves a token beside the previous member's id. */
export async function storeToken(secureStorage, token, memberId) {
  await secureStorage.setItem(TOKEN_MEMBER_KEY, memberId);
  await secureStorage.setItem(TOKEN_KEY, token);
}

export async function readRetiredTokens(secureStorage) {
  return JSON.parse(await secureStorage.getItem(RETIRED_TOKENS_KEY)) ?? [];
}

export async function retireToken(secureStorage, token) {
  const tokens = [...(await readRetiredTokens(secureStorage)), token];
  await secureStorage.setItem(RETIRED_TOKENS_KEY, JSON.stringify(tokens));
  await deleteToken(secureStorage);
}

export async function deleteRetiredToken(secureStorage, token) {
  const tokens = (await readRetiredTokens(secureStorage)).filter(
    item => item !== token,
  );
  await secureStorage.setItem(RETIRED_TOKENS_KEY, JSON.stringify(tokens));
}
