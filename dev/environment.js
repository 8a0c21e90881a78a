/** Development settings. The server itself has no default for any of these. */
const {existsSync} = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const SHARED_OPEN_DATA = path.resolve(ROOT_DIRECTORY, '../shared/open-data');
const DEFAULT_DATABASE_URL = 'postgresql:///longtail';
const DEFAULT_BASE_PORT = 5170;

/** Each stack has its own database, ports and files, so that several can run at once. */
const STACKS = {
  dev: {databaseSuffix: '', portOffset: 0},
  e2e: {databaseSuffix: '_e2e', portOffset: 10},
  benchmark: {databaseSuffix: '_benchmark', portOffset: 20},
};

function getPorts(stackName) {
  const basePort = Number(process.env.DEV_BASE_PORT ?? DEFAULT_BASE_PORT);
  const firstPort = basePort + STACKS[stackName].portOffset;
  return {
    preview: firstPort,
    api: firstPort + 1,
    smtp: firstPort + 2,
    mailbox: firstPort + 3,
    feeds: firstPort + 4,
  };
}

function buildEnvironment(stackName) {
  const databaseUrl = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  databaseUrl.pathname += STACKS[stackName].databaseSuffix;
  const stateDirectory = path.join(ROOT_DIRECTORY, '.local', stackName);
  const ports = getPorts(stackName);
  return {
    SECRET_KEY: 'development-only-secret-key-0123456789',
    LOG_FORMAT: 'text',
    OPEN_DATA_DIRECTORY: existsSync(SHARED_OPEN_DATA) ? SHARED_OPEN_DATA : '',
    ...process.env,
    PATH: [path.join(SERVER_DIRECTORY, '.venv/bin'), process.env.PATH].join(
      path.delimiter,
    ),
    PYTHONPATH: SERVER_DIRECTORY,
    PYTHONUNBUFFERED: '1',
    STACK_NAME: stackName,
    STATE_DIRECTORY: stateDirectory,
    DATABASE_URL: databaseUrl.href,
    // The other stacks start empty, and Redis would keep their last run's rate limits.
    REDIS_URL: stackName === 'dev' ? (process.env.REDIS_URL ?? '') : '',
    MEDIA_DIRECTORY: path.join(stateDirectory, 'media'),
    ...(stackName === 'e2e' && {
      CONTENT_DIRECTORY: path.join(stateDirectory, 'content'),
    }),
    MAIL_SENDER: 'Longtail <hello@longtail.example>',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    MAILBOX_PORT: String(ports.mailbox),
    FEED_PORT: String(ports.feeds),
  };
}

module.exports = {ROOT_DIRECTORY, SERVER_DIRECTORY, buildEnvironment, getPorts};
