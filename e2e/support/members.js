/** Members who act through the API, as other phones would. */
const {randomUUID} = require('node:crypto');
const {AppDriver} = require('./AppDriver');

/** Returns the member's profile, with the requests that they can send. */
async function createMemberClient(page, token) {
  async function sendRequest(method, path, options) {
    const response = await page.request.fetch(`/api/v1${path}`, {
      method,
      headers: {Authorization: `Bearer ${token}`},
      failOnStatusCode: true,
      ...options,
    });
    return response.status() === 204 ? null : response.json();
  }
  const put = (path, data) => sendRequest('PUT', path, {data});
  return {
    ...(await sendRequest('GET', '/profile')),
    put,
    get: path => sendRequest('GET', path),
    upload: (path, multipart) => sendRequest('PUT', path, {multipart}),
    revokeToken: () => sendRequest('DELETE', '/sessions/current'),
    setName: (displayName, role = 'traveller') =>
      put('/profile', {displayName, role, language: 'en', homeCountry: null}),
    sendMessage: (chatId, content) =>
      put(`/messages/${randomUUID()}`, {chatId, ...content}),
  };
}

/** Returns the member who is signed in to `app`. The app does not learn of their requests. */
async function getOwnMember({page}) {
  return createMemberClient(
    page,
    await page.evaluate(() => window.adapters.secureStorage.getItem('token')),
  );
}

/** Returns the `resource`, such as `rides`, that the server holds for the member of `app`. */
async function fetchOwnRecords(app, resource) {
  const member = await getOwnMember(app);
  return (await member.get(`/${resource}`)).items;
}

async function createMember({page}, displayName, role) {
  const driver = new AppDriver(page);
  const {email} = driver;
  await page.request.post('/api/v1/sign-in-codes', {data: {email}});
  const code = await driver.readSignInCode();
  const {token} = await (
    await page.request.post('/api/v1/sessions', {data: {email, code}})
  ).json();
  const member = await createMemberClient(page, token);
  await member.setName(displayName, role);
  return member;
}

module.exports = {createMember, fetchOwnRecords, getOwnMember};
