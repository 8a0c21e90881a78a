/** The steps of chatting with a friend, for an AppDriver. */
const {createMember, getOwnMember} = require('./members');

/** Signs in to `app`, and returns a friend with the `chatId` of their direct chat. */
async function launchWithFriend(app) {
  await app.launchLoaded({clockOffsetMs: 0});
  await app.signIn();
  const self = await getOwnMember(app);
  const friend = await createMember(app, 'Nok S.', 'local');
  await self.put(`/friendships/${friend.id}`);
  await friend.put(`/friendships/${self.id}`);
  await self.put('/notifications/read', {until: '2999-01-01T00:00:00Z'});
  const {id: chatId} = await friend.put(`/direct-chats/${self.id}`);
  return {...friend, chatId, self};
}

async function openMessages(app) {
  await app.openTab('Community');
  await app.press(/^Messages/);
}

async function openChat(app, title) {
  await openMessages(app);
  await app.getCard(title).click();
}

async function sendText(app, text) {
  await app.page.getByRole('textbox', {name: 'Message'}).fill(text);
  await app.press('Send');
}

module.exports = {
  launchWithFriend,
  openChat,
  openMessages,
  sendText,
};
