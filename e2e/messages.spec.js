const path = require('node:path');
const {randomUUID} = require('node:crypto');
const {AppDriver} = require('./support/AppDriver');
const {expect, test} = require('./support/fixtures');
const {
  launchWithFriend,
  openChat,
  openMessages,
  sendText,
} = require('./support/friends');
const {createMember, getOwnMember} = require('./support/members');

const PHOTO_PATH = path.join(
  __dirname,
  '../src/Assets/Illustrations/beach-sunset.webp',
);

test('two members become friends and chat live', async ({
  app,
  browser,
  baseURL,
  viewport,
}) => {
  test.slow();
  const otherApp = new AppDriver(await browser.newPage({baseURL, viewport}));
  const otherName = `Jonas ${randomUUID().slice(0, 6)}`;
  for (const [driver, name] of [
    [app, 'Emma L.'],
    [otherApp, otherName],
  ]) {
    await driver.launchLoaded();
    await driver.signIn();
    await (await getOwnMember(driver)).setName(name);
    await driver.openFromMore('Friends');
  }
  await app.page.getByRole('searchbox').fill(otherName.toLowerCase());
  await app.press(`Add friend: ${otherName}`);
  await otherApp.press('Accept: Emma L.');
  await app.press(`Message: ${otherName}`);
  await otherApp.press('Message: Emma L.');

  await sendText(app, 'Beach at five?');
  await expect(otherApp.getText('Beach at five?')).toBeVisible();
  await sendText(otherApp, 'See you there');

  await expect(app.getText('See you there')).toBeVisible();
  await otherApp.page.close();
});

test('a message whose response is lost arrives once and shows as sent', async ({
  app,
}) => {
  const friend = await launchWithFriend(app);
  await openChat(app, 'Nok S.');
  await app.page.route(
    '**/api/v1/messages/*',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  const repeatedResponse = app.page.waitForResponse('**/api/v1/messages/*');

  await sendText(app, 'Only once');
  await repeatedResponse;

  await expect(app.getText('Sent')).toBeVisible();
  expect(
    (await friend.get(`/chats/${friend.chatId}/messages`)).items,
  ).toHaveLength(1);
  expect(
    (await friend.get('/notifications')).items.filter(
      ({type}) => type === 'message',
    ),
  ).toHaveLength(1);
});

test('a photo is uploaded and shown from the server', async ({app}) => {
  await launchWithFriend(app);
  await openChat(app, 'Nok S.');
  const chooser = app.page.waitForEvent('filechooser');
  const download = app.page.waitForResponse('**/chat-photos/*');

  await app.press('Send a photo');
  await (await chooser).setFiles(PHOTO_PATH);

  expect((await download).status()).toBe(200);
  await expect(app.getButton(/^Photo from/).getByTestId('photo')).toBeVisible();
});

test('a shared place opens its details', async ({app}) => {
  await launchWithFriend(app);
  await openChat(app, 'Nok S.');
  await app.press('Share a place');
  await app.page.getByLabel('Name of the place').fill('promthep');
  await app.getCard('Promthep Cape').click();
  await app.page.getByRole('dialog').waitFor({state: 'detached'});

  await app.getCard('Promthep Cape').click();

  await expect(app.getHeading('Promthep Cape')).toBeVisible();
});

test('older messages load while scrolling back', async ({app}) => {
  const friend = await launchWithFriend(app);
  for (let number = 1; number <= 25; number += 1) {
    await friend.sendMessage(friend.chatId, {body: `Message ${number}`});
  }
  await openChat(app, 'Nok S.');

  await expect(async () => {
    await app.page
      .getByTestId('message-list')
      .evaluate(list => list.scrollBy(0, list.scrollHeight));
    await expect(app.getText('Message 1')).toBeVisible({timeout: 1000});
  }).toPass();
});

test('reading a chat clears its unread count', async ({app}) => {
  const friend = await launchWithFriend(app);
  await friend.sendMessage(friend.chatId, {body: 'Hello'});
  await app.getButton('Notifications, 1 new').waitFor();

  await openChat(app, 'Nok S.');

  await expect
    .poll(async () => (await friend.self.get('/chats')).items[0].unreadCount)
    .toBe(0);
});

test('blocking a friend ends the conversation', async ({app}) => {
  await launchWithFriend(app);
  await app.openFromMore('Friends');
  await app.getCard('Nok S.').click();

  await app.press('Block');
  await app.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Block'})
    .click();

  await expect(app.getButton('Unblock: Nok S.')).toBeVisible();
});

test('a guest signs in to join a meetup chat, and can leave it', async ({
  app,
}) => {
  await app.launchLoaded();
  await app.openFromMore('Events');
  await app.getCard('Chillva').click();
  await app.getCard('Join meetup chat').click();
  await app.completeSignIn();
  const member = await createMember(app, 'Tom H.');
  await app.getButton('Chat options').waitFor();
  await member.sendMessage(
    (await member.put('/meetup-chats/chillva-market')).id,
    {body: 'Who is coming?'},
  );
  await expect(app.getText('Who is coming?')).toBeVisible();

  await app.press('Chat options');
  await app.press('Leave meetup chat');
  await app.press('Leave');

  await expect(app.getCard('Join meetup chat')).toBeVisible();
});

test('a guest is asked to sign in for messages', async ({app}) => {
  await app.launchLoaded();

  await openMessages(app);

  await expect(app.getHeading('Meet people on the island')).toBeVisible();
});
