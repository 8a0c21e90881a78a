const {expect, test} = require('@playwright/test');

// The worker builds the packs in the background after the stack starts.
const PACK_BUILD_TIMEOUT_MS = 400000;

/** Downloads the base pack on the open Offline maps screen. */
async function downloadBasePack(app) {
  test.setTimeout(test.info().timeout + PACK_BUILD_TIMEOUT_MS);
  const card = app.page.getByTestId('pack-phuket-base');
  await card
    .getByRole('button', {name: /^Download/})
    .click({timeout: PACK_BUILD_TIMEOUT_MS});
  await expect(card).toContainText('Ready offline', {timeout: 60000});
}

module.exports = {PACK_BUILD_TIMEOUT_MS, downloadBasePack};
