/** @typedef {import('./schema').Chat} Chat */

/** @returns {Promise<Chat[]>} */
export async function fetchChats(client) {
  return (await client.get('/chats')).data.items;
}

/** @returns {Promise<Chat>} */
export async function putDirectChat(client, memberId) {
  return (await client.put(`/direct-chats/${memberId}`)).data;
}

/** @returns {Promise<Chat>} */
export async function putMeetupChat(client, eventId) {
  return (await client.put(`/meetup-chats/${eventId}`)).data;
}

export async function deleteMeetupChat(client, eventId) {
  await client.delete(`/meetup-chats/${eventId}`);
}

/** @returns {Promise<import('./schema').MessagePage>} */
export async function fetchMessages(client, chatId, cursor) {
  return (await client.get(`/chats/${chatId}/messages`, {params: {cursor}}))
    .data;
}

/** @returns {Promise<import('./schema').Message>} */
export async function putMessage(client, {id, chatId, body, photoId, placeId}) {
  return (await client.put(`/messages/${id}`, {chatId, body, photoId, placeId}))
    .data;
}

export async function putChatReadMark(client, {chatId, until}) {
  await client.put(`/chats/${chatId}/read`, {until});
}
