const {expect, test} = require('./support/fixtures');
const {createMember} = require('./support/members');

test('choosing Dark overrides a phone in light mode', async ({app, page}) => {
  await app.launchLoaded();
  await app.openFromMore('Theme');

  await page.getByRole('radio', {name: 'Dark'}).click();

  await expect(app.getText('Language')).toHaveCSS(
    'color',
    'rgb(243, 240, 231)',
  );
});

test('guest who opens a chat link signs in and continues to the chat', async ({
  app,
}) => {
  const self = await createMember(app, 'Emma L.');
  const friend = await createMember(app, 'Nok S.');
  await self.put(`/friendships/${friend.id}`);
  await friend.put(`/friendships/${self.id}`);
  const chat = await friend.put(`/direct-chats/${self.id}`);
  await friend.sendMessage(chat.id, {body: 'Beach at five?'});
  app.email = self.email;
  await app.launch();

  await app.updateDevice({incomingUrl: `longtail://chats/${chat.id}`});
  await app.completeSignIn();

  await expect(app.getText('Beach at five?')).toBeVisible();
});
