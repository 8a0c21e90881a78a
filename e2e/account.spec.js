const path = require('node:path');
const {expect, test} = require('./support/fixtures');
const {getOwnMember} = require('./support/members');

const PHOTO_PATH = path.join(__dirname, '../src/Assets/Brand/app-icon.webp');

async function openProfileEditor(app) {
  await app.launchLoaded();
  await app.signIn();
  await app.openTab('More');
  await app.press('Edit profile');
}

test('invalid address shows the server’s message and keeps the text', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await app.openTab('More');
  await app.press('Sign in');
  await page.getByLabel('Email', {exact: true}).fill('emma@example');

  await app.press('Email me a code');

  await expect(app.getText('Check the email address.')).toBeVisible();
  await expect(page.getByLabel('Email', {exact: true})).toHaveValue(
    'emma@example',
  );
});

test('wrong code shows the server’s message', async ({app, page}) => {
  await app.launchLoaded();
  await app.openTab('More');
  await app.press('Sign in');
  await app.requestSignInCode();
  const wrongCode =
    (await app.readSignInCode()) === '000000' ? '111111' : '000000';

  await page.getByLabel('6-digit code').fill(wrongCode);

  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
});

test('dismissed sign-in drops the guest’s action', async ({app, page}) => {
  await app.launchLoaded();
  await app.openPlace('Kata Beach');
  await app.press('Save Kata Beach');
  await app.press('Keep browsing');
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await app.press('Back');

  await app.signIn();

  await expect(app.getButton('Save Kata Beach')).toBeVisible();
});

test('name and home country reach the server', async ({app, page}) => {
  await openProfileEditor(app);
  await page.getByLabel('Name').fill('Emma Lind');
  await app.getCard('Home country').click();
  await page.getByLabel('Type to find any country').fill('swed');
  await page.getByRole('radio', {name: 'Sweden'}).click();
  const response = page.waitForResponse(
    item => item.request().method() === 'PUT',
  );

  await app.press('Save');

  await expect(app.getText('From Sweden')).toBeVisible();
  expect(await (await response).json()).toMatchObject({
    displayName: 'Emma Lind',
    homeCountry: 'SE',
  });
});

test('leaving an edited profile asks first', async ({app, page}) => {
  await openProfileEditor(app);
  await page.getByLabel('Name').fill('Emma Lind');

  await app.press('Back');
  await app.press('Discard changes');

  await expect(app.getHeading('Traveller')).toBeVisible();
});

test('chosen photo is uploaded and shown', async ({app, page}) => {
  await openProfileEditor(app);
  const fileChooser = page.waitForEvent('filechooser');
  const avatarResponse = page.waitForResponse('**/avatars/*.webp');

  await app.press('Choose a photo');
  await (await fileChooser).setFiles(PHOTO_PATH);

  expect((await avatarResponse).status()).toBe(200);
  await expect(
    page.getByTestId('avatar-photo').filter({visible: true}),
  ).toHaveCount(1);
});

test('sign-out with an unsent change warns first', async ({app}) => {
  await app.launchLoaded();
  await app.signIn();
  await app.updateDevice({isAirplaneMode: true});
  await app.openPlace('Kata Beach');
  await app.press('Save Kata Beach');
  await app.press('Back');

  await app.openFromMore('Sign out');

  await expect(app.page.getByRole('dialog')).toContainText(
    '1 change not sent yet',
  );
  await app.press('Sign out and lose them');
  await expect(app.getHeading('Make it your island')).toBeVisible();
});

test('revoked token returns the member to the sign-in sheet', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await app.signIn();
  await (await getOwnMember(app)).revokeToken();

  await app.restart();

  await expect(app.getHeading('Please sign in again')).toBeVisible();
  await expect(page.getByLabel('Email', {exact: true})).toHaveValue(app.email);
});
