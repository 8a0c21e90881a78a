const {test} = require('../support/fixtures');
const {captureScreen} = require('../support/screenshots');

test('guest', async ({app}) => {
  await app.launchLoaded();
  await app.openTab('More');
  await captureScreen(app, 'more-guest');
  await app.getCard('Favourites').click();
  await captureScreen(app, 'favourites-empty');
  await app.press('Back');
  await app.getCard('Attributions').click();
  await captureScreen(app, 'attributions');
  await app.press('Back');
  await app.getCard('Language').click();
  await captureScreen(app, 'language');
});

test('theme', async ({app, page}) => {
  await app.launchLoaded();
  await app.openFromMore('Theme');
  await captureScreen(app, 'theme');
  await page.getByRole('radio', {name: 'Dark'}).click();
  await captureScreen(app, 'theme-dark');
});

test('links', async ({app}) => {
  await app.launch({isAirplaneMode: true});
  await app.updateDevice({incomingUrl: 'longtail://places/atlantis'});
  await captureScreen(app, 'link-offline');
  await app.updateDevice({isAirplaneMode: false});
  await app.getHeading('No longer listed').waitFor();
  await captureScreen(app, 'link-unknown');
  await app.press('Go back');
  await app.updateDevice({incomingUrl: 'longtail://chats/unknown'});
  await captureScreen(app, 'link-chat-guest');
  await app.completeSignIn();
  await captureScreen(app, 'link-chat-unknown');
  await app.updateDevice({incomingUrl: 'longtail://places'});
  await captureScreen(app, 'link-malformed');
});

test('sign-in and favourites', async ({app, page}) => {
  await app.launchLoaded({time: '16:40'});
  await app.openPlace('Promthep Cape');
  await app.press('Save Promthep Cape');
  await captureScreen(app, 'sign-in-email');
  await app.requestSignInCode();
  const code = await app.readSignInCode();
  await page.getByLabel('6-digit code').fill(code.slice(0, 4));
  await captureScreen(app, 'sign-in-code');
  await page
    .getByLabel('6-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await captureScreen(app, 'sign-in-wrong-code');
  await page.getByLabel('6-digit code').fill(code);
  await app.press('Back');
  await app.updateDevice({isAirplaneMode: true});
  await page.getByRole('searchbox').fill('kata beach');
  await app.press('Save Kata Beach');
  await app.openFromMore('Favourites');
  await captureScreen(app, 'favourites-offline');
  await app.press('Back');
  await app.getCard('Sign out').click();
  await captureScreen(app, 'sign-out-unsent');
});

test('profile', async ({app, page}) => {
  await app.launchLoaded();
  await app.signIn();
  await app.openTab('More');
  await app.press('Edit profile');
  await page.getByLabel('Name').fill('Emma Lind');
  await app.getCard('Home country').click();
  await captureScreen(app, 'country-picker');
  await page.getByRole('radio', {name: 'Germany'}).click();
  await captureScreen(app, 'edit-profile');
  await app.press('Save');
  await captureScreen(app, 'more-member');
  await app.revokeToken();
  await app.restart();
  await captureScreen(app, 'sign-in-expired');
});
