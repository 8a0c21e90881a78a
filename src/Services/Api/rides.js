import {decodePoint, encodePoint} from '../Tracks/points';

// A long ride or a GPX file is several megabytes.
const TRANSFER_TIMEOUT_MS = 120000;

/** @returns {Promise<import('./schema').Ride[]>} */
export async function fetchRides(client) {
  return (await client.get('/rides')).data.items;
}

export async function fetchRidePoints(client, rideId) {
  const response = await client.get(`/rides/${rideId}/track`, {
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data.points.map(decodePoint);
}

/** With null `points`, the server keeps those that it has. */
export async function putRide(client, {id, ...ride}, points) {
  await client.put(
    `/rides/${id}`,
    {...ride, points: points && points.map(encodePoint)},
    points ? {timeout: TRANSFER_TIMEOUT_MS} : {},
  );
}

export async function deleteRide(client, rideId) {
  await client.delete(`/rides/${rideId}`);
}

/** Resolves with the `name` and `points` of an uploaded GPX file. */
export async function parseGpxFile(client, uploadPart) {
  const form = new FormData();
  form.append('file', uploadPart);
  const {data} = await client.post('/gpx-imports', form, {
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return {name: data.name, points: data.points.map(decodePoint)};
}
