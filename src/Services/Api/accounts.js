import {PHOTO_UPLOAD_TIMEOUT_MS} from './client';

/** @typedef {import('./schema').Profile} Profile */

export async function requestSignInCode(client, email) {
  await client.post('/sign-in-codes', {email});
}

/**
 * @param {import('./schema').SessionRequest} credentials
 * @returns {Promise<import('./schema').SessionResponse>}
 */
export async function createSession(client, credentials) {
  return (await client.post('/sessions', credentials)).data;
}

export async function deleteSession(client) {
  await client.delete('/sessions/current');
}

/** @returns {Promise<Profile>} */
export async function fetchProfile(client) {
  return (await client.get('/profile')).data;
}

/**
 * @param {import('./schema').ProfileUpdate} update
 * @returns {Promise<Profile>}
 */
export async function putProfile(client, update) {
  return (await client.put('/profile', update)).data;
}

/** @returns {Promise<Profile>} */
export async function putAvatar(client, uploadPart) {
  const form = new FormData();
  form.append('photo', uploadPart);
  const response = await client.put('/profile/avatar', form, {
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: PHOTO_UPLOAD_TIMEOUT_MS,
  });
  return response.data;
}

export async function deleteAvatar(client) {
  await client.delete('/profile/avatar');
}
