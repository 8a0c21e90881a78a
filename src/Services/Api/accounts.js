import {putPhoto} from './photoUploads';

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
  return (await putPhoto(client, '/profile/avatar', uploadPart)).data;
}

export async function deleteAvatar(client) {
  await client.delete('/profile/avatar');
}
