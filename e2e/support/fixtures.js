const {test: base, expect} = require('@playwright/test');
const {AppDriver} = require('./AppDriver');

const test = base.extend({
  /** A fresh install. Any error or warning that the app logs or throws fails the test. */
  app: async ({page}, provideFixture) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      // Chromium logs each HTTP error status itself; the tests assert on those.
      if (
        ['error', 'warning'].includes(message.type()) &&
        !message.text().startsWith('Failed to load resource')
      ) {
        errors.push(message.text());
      }
    });
    await provideFixture(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

module.exports = {test, expect};
