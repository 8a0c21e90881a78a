const {test} = require('../support/fixtures');
const {
  createOtherMember,
  launchWithFriend,
  openMessages,
  sendText,
} = require('../support/friends');
const {captureScreen} = require('../support/screenshots');

test('friends, chats and notifications', async ({app}) => {
  test.slow();
  const nok = await launchWithFriend(app);
  const tom = await createOtherMember(app, 'Tom H.', 'expat');
  const meetupPath = '/meetup-chats/sunday-walking-street';
  const [{id, title}] = [
    await nok.put(meetupPath),
    await tom.put(meetupPath),
    await nok.self.put(meetupPath),
  ];
  await tom.put(`/friendships/${nok.self.id}`);
  await nok.sendMessage(nok.chatId, {
    body: 'Welcome to Phuket! How was the bus?',
  });
  await nok.sendMessage(id, {
    body: 'Let’s meet at the east end of Thalang Road at six. Come hungry!',
  });
  await nok.sendMessage(id, {placeId: 'sunday-walking-street'});
  await tom.sendMessage(id, {body: 'Save room for o-aew, the shaved ice.'});
  await app.getButton('Notifications, 3 new').waitFor();
  await captureScreen(app, 'messages-explore');
  await app.press(/^Notifications/);
  await captureScreen(app, 'messages-notifications');
  await app.press('Back');
  await openMessages(app);
  await captureScreen(app, 'messages-list');
  await app.press(/^Friends/);
  await captureScreen(app, 'messages-friends');
  await app.getCard('Nok S.').click();
  await captureScreen(app, 'messages-member');
  await app.press('Back');
  await app.press('Back');
  await app.getCard(title).click();
  await app.getText('Tom H.').waitFor();
  await app.updateDevice({isAirplaneMode: true});
  await sendText(app, 'Leaving Kata at five. See you there!');
  await captureScreen(app, 'messages-meetup');
  await app.page.emulateMedia({colorScheme: 'dark'});
  await app.page.setViewportSize({width: 320, height: 568});
  await app.page
    .getByRole('textbox', {name: 'Message'})
    .fill('A longer draft that wraps over several lines');
  await captureScreen(app, 'messages-meetup-small-dark');
  await app.press('Back');
  await app.press('Back');
  await app.openTab('Explore');
  await captureScreen(app, 'messages-explore-small-dark');
});
