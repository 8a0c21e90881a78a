/** @returns {Promise<import('./schema').Friendship[]>} */
export async function fetchFriendships(client) {
  return (await client.get('/friendships')).data.items;
}

/** @returns {Promise<import('./schema').Member[]>} */
export async function fetchMembers(client, query) {
  return (await client.get('/members', {params: {query}})).data.items;
}

/** The request of each operation; its arguments are the client and the other member's id. */
export const FRIENDSHIP_REQUESTS = {
  add: (client, memberId) => client.put(`/friendships/${memberId}`),
  remove: (client, memberId) => client.delete(`/friendships/${memberId}`),
  block: (client, memberId) => client.put(`/blocks/${memberId}`),
  unblock: (client, memberId) => client.delete(`/blocks/${memberId}`),
};
