const {spawnSync} = require('node:child_process');
const {existsSync} = require('node:fs');
const path = require('node:path');
const {SERVER_DIRECTORY} = require('./environment');

/** Runs a command of the server's virtual environment, and exits if it fails. */
function runServerCommand([command, ...commandArguments], environment) {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    console.error(
      'server/.venv is missing: install the server packages as README.md describes.',
    );
    process.exit(1);
  }
  const {status, error} = spawnSync(command, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Creates, migrates and fills the database. Only the `dev` stack keeps its previous rows. */
function prepareDatabase(environment) {
  const flags = environment.STACK_NAME === 'dev' ? [] : ['--recreate'];
  runServerCommand(
    ['python', '../dev/services/create_database.py', ...flags],
    environment,
  );
  runServerCommand(['flask', 'db', 'upgrade'], environment);
  runServerCommand(['flask', 'content', 'import'], environment);
  // The `dev` stack imports it in the background; see startStack.js.
  if (environment.OPEN_DATA_DIRECTORY && environment.STACK_NAME !== 'dev') {
    runServerCommand(['flask', 'open-data', 'import'], environment);
  }
  runServerCommand(
    ['python', '../dev/services/register_sample_feeds.py'],
    environment,
  );
  if (environment.STACK_NAME === 'dev') {
    runServerCommand(
      ['python', '../dev/services/seed_community.py'],
      environment,
    );
  }
}

module.exports = {prepareDatabase, runServerCommand};
