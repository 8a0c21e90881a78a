const formatPosition = ({lat, lng}) => `${lat},${lng}`;

/** @returns {Promise<import('./schema').Directions>} */
export async function fetchDirections(client, origin, destination) {
  const params = {
    origin: formatPosition(origin),
    destination: formatPosition(destination),
  };
  return (await client.get('/directions', {params})).data;
}
