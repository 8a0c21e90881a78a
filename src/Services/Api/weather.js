/** @returns {Promise<import('./schema').Weather>} */
export async function fetchWeather(client, areaId) {
  const response = await client.get(`/areas/${areaId}/weather`);
  return response.data;
}
