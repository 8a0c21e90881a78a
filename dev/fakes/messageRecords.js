export const FAKE_FRIEND = {
  id: 'nok',
  displayName: 'Nok',
  avatarUrl: null,
  role: 'local',
};
export const FAKE_CHAT_ID = 'chat-with-nok';

/** Each member has one friend and one chat. */
export function handleMessageRequest(
  {method, path, body},
  {profile, messages, notifications},
) {
  const [, resource, id] = path.split('/');
  const items = [...messages.values()].reverse();
  const respond = data => ({status: 200, data});

  switch (`${method} ${resource}`) {
    case 'GET friendships':
      return respond({items: [{member: FAKE_FRIEND, state: 'accepted'}]});
    case 'GET chats': {
      const chat = {
        id: FAKE_CHAT_ID,
        type: 'direct',
        title: FAKE_FRIEND.displayName,
        peer: FAKE_FRIEND,
        eventId: null,
        memberCount: 2,
        canSend: true,
        unreadCount: 0,
        lastMessage: items[0] ?? null,
      };
      return respond(id ? {items, nextCursor: null} : {items: [chat]});
    }
    case 'PUT messages':
      messages.set(id, {
        id,
        ...body,
        sender: profile,
        photo: null,
        createdAt: new Date().toISOString(),
      });
      return respond(messages.get(id));
    case 'GET notifications':
      return respond({
        items: notifications,
        nextCursor: null,
        unreadCount: notifications.filter(item => !item.read).length,
      });
    default:
      notifications.forEach(item => Object.assign(item, {read: true}));
      return {status: 204};
  }
}
