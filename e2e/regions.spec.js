/** The second province is the files of dev/content, which the stack imports with the shipped ones. */
const {expect, test} = require('./support/fixtures');

async function chooseRegion(app, name) {
  await app.press(/, change region$/);
  await app.page.getByRole('radio', {name}).click();
}

async function switchRegion(app, name) {
  await chooseRegion(app, name);
  await app.getButton(`${name}, change region`).waitFor();
}

test('second province opens with its own places', async ({app}) => {
  await app.launchLoaded();

  await switchRegion(app, 'Trang');
  await app.search('beach');

  await expect(app.getCard('Pak Meng Beach')).toBeVisible();
  await expect(app.getCard('Kata Beach')).toBeHidden();
});

test('province that was opened before opens again offline', async ({app}) => {
  await app.launchLoaded();
  await switchRegion(app, 'Trang');
  await app.updateDevice({isAirplaneMode: true});

  await switchRegion(app, 'Phuket');
  await app.search('Kata Beach');

  await expect(app.getCard('Kata Beach')).toBeVisible();
});
