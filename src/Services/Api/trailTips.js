/** @returns {Promise<import('./schema').TrailTipPage>} */
export async function fetchTipPage(client, trailId, cursor) {
  return (await client.get(`/trails/${trailId}/tips`, {params: {cursor}})).data;
}

/** @returns {Promise<import('./schema').TrailTip[]>} */
export async function fetchOwnTips(client) {
  return (await client.get('/trail-tips')).data.items;
}

export async function putTip(client, {id, trailId, body}) {
  await client.put(`/trail-tips/${id}`, {trailId, body});
}

export async function deleteTip(client, tipId) {
  await client.delete(`/trail-tips/${tipId}`);
}
