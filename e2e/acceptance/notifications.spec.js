const {expect, test} = require('../support/fixtures');
const {launchWithFriend} = require('../support/friends');

const getTray = ({page}) =>
  page.evaluate(() => window.device.getState().systemNotifications);

test('acceptance 10: a message in the background arrives as a push and an unread notification', async ({
  app,
}) => {
  const friend = await launchWithFriend(app);
  await app.updateDevice({isBackground: true});

  await friend.sendMessage(friend.chatId, {body: 'Sunset at six?'});

  await expect
    .poll(() => getTray(app))
    .toContainEqual(
      expect.objectContaining({
        title: 'Message from Nok S.',
        body: 'Sunset at six?',
      }),
    );
  await app.updateDevice({isBackground: false});
  await app.press('Notifications, 1 new');
  await expect(app.getCard('Message from Nok S.')).toContainText('New');
});

test('a press on a notification opens its chat from a cold start', async ({
  app,
}) => {
  const friend = await launchWithFriend(app);
  await friend.sendMessage(friend.chatId, {body: 'Sunset at six?'});
  await expect
    .poll(async () => (await getTray(app))[0]?.body)
    .toBe('Sunset at six?');

  await app.page.evaluate(() => {
    const state = window.device.getState();
    const pressedNotification = state.systemNotifications[0];
    localStorage.setItem(
      'longtail-device',
      JSON.stringify({...state, pressedNotification}),
    );
  });
  await app.page.reload();

  await expect(app.getHeading('Nok S.')).toBeVisible();
  await expect(app.getText('Sunset at six?')).toBeVisible();
});
