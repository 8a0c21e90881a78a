const {expect, test} = require('./support/fixtures');

test('export hands the server’s archive to the share sheet', async ({app}) => {
  await app.launchLoaded();
  await app.signIn();

  await app.openFromMore('Export my data');

  await expect
    .poll(() => app.getLastHandoff())
    .toEqual({type: 'file', value: 'longtail.zip'});
});

test('deletion needs a signal, and then signs the member out', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await app.signIn();
  await app.updateDevice({isAirplaneMode: true});
  await app.openFromMore('Delete my data');
  await expect(app.getButton('Delete everything')).toBeDisabled();

  await app.updateDevice({isAirplaneMode: false});
  await app.press('Delete everything');

  await expect(app.getText(/^Your account is closed/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.getButton('Sign in')).toBeVisible();
});
