/** `node dev/startStack.js <stack name>`: prepares the database and runs every process. */
const {mkdirSync} = require('node:fs');
const {concurrently} = require('concurrently');
const {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  buildEnvironment,
  getPorts,
} = require('./environment');
const {prepareDatabase} = require('./serverCommand');

const stackName = process.argv[2];
const environment = buildEnvironment(stackName);
const ports = getPorts(stackName);
const reloadFlag = stackName === 'dev' ? '--reload' : '';
const vite = 'npx vite --config dev/vite.config.mjs';
// React's development mode logs warnings, at a cost of a quarter more CPU time.
const previewMode = process.env.PREVIEW_MODE || 'production';
// Each browser test loads the app afresh, which is several times faster from one bundle.
const isPreviewBundled = stackName !== 'dev';

// The first import takes most of a minute, during which the curated guide is already usable.
const importPrefix =
  stackName === 'dev' && environment.OPEN_DATA_DIRECTORY
    ? 'flask open-data import && '
    : '';

const BUILD_PROCESS = {
  name: 'build',
  command: `NODE_ENV=${previewMode} ${vite} build --mode ${previewMode}`,
  cwd: ROOT_DIRECTORY,
};

// With `exec`, the kill after `killTimeout` reaches a worker that hangs in its shutdown.
const PROCESSES = [
  {
    name: 'api',
    command: `gunicorn wsgi:app --bind 127.0.0.1:${ports.api} --graceful-timeout 1 --log-level warning ${reloadFlag}`,
  },
  {
    name: 'worker',
    command:
      'exec celery --quiet --app wsgi:celery_app worker --queues celery --concurrency 2 --beat --schedule "$STATE_DIRECTORY/beat-schedule"',
  },
  {
    name: 'feed-worker',
    command:
      'exec celery --quiet --app wsgi:celery_app worker --queues feeds --concurrency 1 --hostname feeds@%h',
  },
  {
    name: 'maps',
    command: `${importPrefix}exec celery --quiet --app wsgi:celery_app worker --queues maps --concurrency 1 --hostname maps@%h`,
  },
  {name: 'feeds', command: 'python ../dev/services/feed_server.py'},
  {name: 'mailbox', command: 'python ../dev/services/mailbox_server.py'},
  {
    name: 'preview',
    command: isPreviewBundled ? `${vite} preview` : vite,
    cwd: ROOT_DIRECTORY,
  },
];

function runProcesses(processes) {
  return concurrently(
    processes.map(options => ({
      cwd: SERVER_DIRECTORY,
      env: environment,
      ...options,
    })),
    {
      killOthersOn: ['failure', 'success'],
      killTimeout: 5000,
      prefixColors: 'auto',
    },
  ).result;
}

async function startStack() {
  mkdirSync(environment.STATE_DIRECTORY, {recursive: true});
  const previewBuild = isPreviewBundled && runProcesses([BUILD_PROCESS]);
  prepareDatabase(environment);
  await previewBuild;
  console.log(`Longtail preview: http://localhost:${ports.preview}`);
  await runProcesses(PROCESSES);
}

startStack().catch(error => {
  // A process that failed has printed its own message, and rejects with a list of exit events.
  if (error instanceof Error) {
    console.error(error);
  }
  process.exit(1);
});
