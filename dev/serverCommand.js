const {spawnSync} = require('node:child_process');
const {
  appendFileSync,
  cpSync,
  existsSync,
  readFileSync,
  rmSync,
} = require('node:fs');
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

/** Fills `directory` with the shipped content and the sample province of dev/content. */
function assembleContent(directory) {
  const sampleDirectory = path.join(__dirname, 'content');
  rmSync(directory, {recursive: true, force: true});
  cpSync(sampleDirectory, directory, {recursive: true});
  cpSync(path.join(SERVER_DIRECTORY, 'content'), directory, {recursive: true});
  appendFileSync(
    path.join(directory, 'regions.yaml'),
    readFileSync(path.join(sampleDirectory, 'regions.yaml')),
  );
}

/** Creates, migrates and fills the database. Only the `dev` stack keeps its previous rows. */
function prepareDatabase(environment) {
  const flags = environment.STACK_NAME === 'dev' ? [] : ['--recreate'];
  runServerCommand(
    ['python', '../dev/services/create_database.py', ...flags],
    environment,
  );
  runServerCommand(['flask', 'db', 'upgrade'], environment);
  if (environment.STACK_NAME === 'e2e') {
    assembleContent(environment.CONTENT_DIRECTORY);
  }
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
