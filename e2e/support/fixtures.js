const {test: base, expect} = require('@playwright/test');
const {AppDriver} = require('./AppDriver');

const FOREIGN_MESSAGES = [
  // Chromium logs each HTTP error status itself; the tests assert on those.
  /^Failed to load resource/,
  // From @gorhom/bottom-sheet, in a browser only.
  /^could not find scrollable ref/,
  /^\[react-native-gesture-handler] None of the callbacks/,
  // Caused by the tests' own setting.
  /^\[Reanimated] Reduced motion setting is enabled/,
];

const test = base.extend({
  /** A fresh install. Any error or warning that the app logs or throws fails the test. */
  app: async ({page}, provideFixture) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !FOREIGN_MESSAGES.some(pattern => pattern.test(message.text()))
      ) {
        errors.push(message.text());
      }
    });
    await provideFixture(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

module.exports = {test, expect};
