const {defineConfig} = require('@playwright/test');
const which = require('which');
const {getPorts} = require('./dev/environment');

const baseURL = `http://127.0.0.1:${getPorts('e2e').preview}`;
// The headless shell runs the tests in two thirds of the full browser's time.
const BROWSER_COMMANDS = ['chromium-headless-shell', 'chromium'];
// A page lives for seconds, too briefly to repay optimising compilers, frequent garbage
// collections, or parsing the bundle again for the first stack trace.
const V8_FLAGS = [
  '--no-turbofan',
  '--no-maglev',
  '--min-semi-space-size=64',
  '--no-enable-lazy-source-positions',
];

function findBrowserPath() {
  return BROWSER_COMMANDS.map(command =>
    which.sync(command, {nothrow: true}),
  ).find(Boolean);
}

module.exports = defineConfig({
  outputDir: '.local/test-results',
  fullyParallel: true,
  forbidOnly: true,
  // On two cores, the third runs while another waits for the server.
  workers: 3,
  timeout: 90000,
  expect: {timeout: 20000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    // Far from Bangkok, so that a use of the phone's time zone shows.
    timezoneId: 'America/Los_Angeles',
    // Each action would otherwise wait for the end of an animation.
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findBrowserPath(),
      args: [
        // Emulating a GPU on the CPU costs far more than compositing in software.
        '--disable-gpu',
        '--disable-quic',
        `--js-flags=${V8_FLAGS.join(',')}`,
      ],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**'},
    {name: 'screenshots', testDir: 'e2e/screenshots'},
  ],
  webServer: {
    command: 'node dev/startStack.js e2e',
    url: `${baseURL}/api/v1/health`,
    timeout: 300000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 10000},
  },
});
