const {test} = require('../support/fixtures');
const {
  launchWithFriend,
  openChat,
  openMessages,
  sendText,
} = require('../support/friends');
const {createMember} = require('../support/members');
const {captureScreen} = require('../support/screenshots');

const LONG_NAME = 'Jonas Maximilian Mustermann';

/** Signs in with a friend, a friend request and the meetup chat of `eventId`. Returns its title. */
async function launchWithMeetup(app, eventId) {
  const nok = await launchWithFriend(app);
  const jonas = await createMember(app, LONG_NAME, 'expat');
  const meetupPath = `/meetup-chats/${eventId}`;
  await nok.put(meetupPath);
  await jonas.put(meetupPath);
  const {id, title} = await nok.self.put(meetupPath);
  await jonas.put(`/friendships/${nok.self.id}`);
  await nok.sendMessage(nok.chatId, {
    body: 'Welcome to Phuket! How was the bus?',
  });
  await nok.sendMessage(id, {
    body: 'Let’s meet at the east end of Thalang Road at six. Come hungry!',
  });
  await nok.sendMessage(id, {placeId: 'sunday-walking-street'});
  await jonas.sendMessage(id, {body: 'Save room for o-aew, the shaved ice.'});
  await app.getButton('Notifications, 3 new').waitFor();
  return title;
}

test('notifications, chats and friends', async ({app, page}) => {
  await launchWithMeetup(app, 'chillva-market');
  await app.press(/^Notifications/);
  await captureScreen(app, 'messages-notifications');
  await app.press('Back');
  await openMessages(app);
  await captureScreen(app, 'messages-list');
  await app.press(/^Friends/);
  await captureScreen(app, 'messages-friends');
  await app.getCard(LONG_NAME).click();
  await captureScreen(app, 'messages-member');
  await app.press('Block');
  await captureScreen(app, 'messages-block');
  await app.press('Close');
  await app.press('Back');
  await page.getByRole('searchbox').fill('Zebedee');
  await app.getHeading('Nobody by that name').waitFor();
  await captureScreen(app, 'messages-search-empty');
});

test('meetup chat', async ({app}) => {
  await openChat(app, await launchWithMeetup(app, 'sunday-walking-street'));
  await app.getText(LONG_NAME).waitFor();
  await app.updateDevice({isAirplaneMode: true});
  await sendText(app, 'Leaving Kata at five. See you there!');
  await captureScreen(app, 'messages-meetup-offline');
  await app.press('Share a place');
  await captureScreen(app, 'messages-share-place');
  await app.press('Close');
  await app.press('Chat options');
  await captureScreen(app, 'messages-menu');
});

test('direct chat', async ({app, page}) => {
  const friend = await launchWithFriend(app);
  await app.openFromMore('Friends');
  await app.press('Message: Nok S.');
  await app.getHeading('Say hello').waitFor();
  await captureScreen(app, 'messages-chat-empty');
  await friend.sendMessage(friend.chatId, {body: 'Dinner tonight?'});
  await page.route('**/api/v1/messages/*', route => route.abort());
  await sendText(app, 'Yes, see you at seven.');
  await app.getButton('Resend').waitFor();
  await page
    .getByRole('textbox', {name: 'Message'})
    .fill('A longer draft that wraps over several lines');
  await captureScreen(app, 'messages-chat-failed');
});

test('inbox of a guest and of a new member', async ({app, page}) => {
  await page.route('**/api/v1/friendships', route => route.abort());
  await app.launchLoaded();
  await openMessages(app);
  await captureScreen(app, 'messages-guest');
  await app.press('Sign in');
  await app.completeSignIn();
  await app.getHeading('No conversations yet').waitFor();
  await captureScreen(app, 'messages-empty');
  await app.press('Find friends');
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'messages-error');
  await page.unroute('**/api/v1/friendships');
  await app.press('Try again');
  await captureScreen(app, 'messages-friends-empty');
});

test('notifications while loading and without any', async ({app, page}) => {
  await page.route('**/api/v1/notifications*', () => {});
  await app.launchLoaded();
  await app.signIn();
  await app.press(/^Notifications/);
  await captureScreen(app, 'messages-notifications-loading');
  await page.unroute('**/api/v1/notifications*');
  await app.restart();
  await app.press(/^Notifications/);
  await captureScreen(app, 'messages-notifications-empty');
});
