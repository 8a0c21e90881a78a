const {test} = require('../support/fixtures');
const {getOwnMember} = require('../support/members');
const {captureScreen} = require('../support/screenshots');
const {importGpx, startRecording} = require('../support/trails');

const ROUTE_GPX = `<gpx version="1.1"><rte><name>Sunday ridge</name>
  <rtept lat="7.82" lon="98.30"/><rtept lat="7.83" lon="98.31"/>
</rte></gpx>`;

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
  await app.press('Close');
  await app.getCard('Theme').click();
  await captureScreen(app, 'theme');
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
  await app.completeSignIn();
  await app.getHeading('This chat isn’t available').waitFor();
  await captureScreen(app, 'link-chat-unknown');
  await app.press('Go back');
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
});

test('sign-out and deletion', async ({app}) => {
  await app.launchLoaded();
  await startRecording(app);
  await app.press('Close');
  await app.getCard('My rides').click();
  await app.openTab('Imported routes');
  await importGpx(app, 'ridge.gpx', ROUTE_GPX);
  await app.getCard('Sunday ridge').waitFor();
  await app.press('Back');
  await app.getCard('Sign out').click();
  await app.getText('1 imported route').waitFor();
  await captureScreen(app, 'sign-out-warning');
  await app.press('Stay signed in');
  await app.updateDevice({isAirplaneMode: true});
  await app.getCard('Delete my data').click();
  await captureScreen(app, 'delete-account-offline');
});

test('profile', async ({app, page}) => {
  await app.launchLoaded();
  await app.signIn();
  await app.openTab('More');
  await app.press('Edit profile');
  await page.getByLabel('Name').fill('Annabella Christiansen-Lindqvist');
  await app.getCard('Home country').click();
  await captureScreen(app, 'country-picker');
  await page.getByRole('radio', {name: 'Germany'}).click();
  await captureScreen(app, 'edit-profile');
  await app.press('Save');
  await captureScreen(app, 'more-member', {height: 1750});
  await (await getOwnMember(app)).revokeToken();
  await app.restart();
  await captureScreen(app, 'sign-in-expired');
});
