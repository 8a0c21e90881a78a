const {expect, test} = require('../support/fixtures');

test('acceptance 12: switching to Thai shows the interface and guides in Thai', async ({
  app,
  page,
}) => {
  await app.launchLoaded();
  await app.openFromMore('Language');

  await page.getByRole('radio', {name: 'ไทย'}).click();
  await page.getByRole('dialog').waitFor({state: 'detached'});

  await app.openTab('ชุมชน');
  await app.openTab('คู่มือ');
  await app.getCard('วีซ่าและการเข้าเมือง').click();
  await expect(app.getHeading('พำนักได้นานเท่าไร')).toBeVisible();
  await expect(app.getHeading('แหล่งข้อมูล')).toBeVisible();
});

test('a phone set to Russian starts in Russian, with English content', async ({
  app,
  page,
}) => {
  await app.launch({language: 'ru-KZ'});

  await app.press('Пляжи, еда, храмы');
  await page.getByRole('searchbox').fill('пляж kata');

  await expect(app.getCard('Kata Beach')).toContainText('Пляж');
});
