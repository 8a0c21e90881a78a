/** @returns {Promise<import('./schema').NotificationPage>} */
export async function fetchNotifications(client, cursor) {
  return (await client.get('/notifications', {params: {cursor}})).data;
}

/** @param {import('./schema').NotificationReadMark} mark */
export async function putNotificationReadMark(client, mark) {
  await client.put('/notifications/read', mark);
}
