/** A second member who acts through the API, as another phone would. */
const {randomUUID} = require('node:crypto');
const {AppDriver} = require('./AppDriver');

async function createApiClient(page, token) {
  async function sendRequest(method, path, data) {
    const headers = {Authorization: `Bearer ${token}`};
    const response = await page.request.fetch(`/api/v1${path}`, {
      method,
      headers,
      data,
      failOnStatusCode: true,
    });
    return response.status() === 204 ? null : response.json();
  }
  const put = (path, data) => sendRequest('PUT', path, data);
  return {
    ...(await sendRequest('GET', '/profile')),
    put,
    get: path => sendRequest('GET', path),
    setName: (displayName, role = 'traveller') =>
      put('/profile', {displayName, role, language: 'en', homeCountry: null}),
    sendMessage: (chatId, content) =>
      put(`/messages/${randomUUID()}`, {chatId, ...content}),
  };
}

/** Returns the API client of the member who is signed in to `app`. */
async function getOwnClient({page}) {
  return createApiClient(
    page,
    await page.evaluate(() => window.adapters.secureStorage.getItem('token')),
  );
}

async function createOtherMember({page}, displayName, role) {
  const driver = new AppDriver(page);
  const {email} = driver;
  await page.request.post('/api/v1/sign-in-codes', {data: {email}});
  const code = await driver.readSignInCode();
  const {token} = await (
    await page.request.post('/api/v1/sessions', {data: {email, code}})
  ).json();
  const member = await createApiClient(page, token);
  await member.setName(displayName, role);
  return member;
}

/** Signs in to `app`, and returns a friend with the `chatId` of their direct chat. */
async function launchWithFriend(app) {
  await app.launchLoaded({clockOffsetMs: 0});
  await app.signIn();
  const self = await getOwnClient(app);
  const friend = await createOtherMember(app, 'Nok S.', 'local');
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
  createOtherMember,
  getOwnClient,
  launchWithFriend,
  openChat,
  openMessages,
  sendText,
};
