export async function putReport(client, {targetType, targetId, reason}) {
  await client.put(`/reports/${targetType}/${targetId}`, {reason});
}
