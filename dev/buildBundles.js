/** Builds and checks everything of a release that needs no platform SDK. */
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync, rmSync, statSync} = require('node:fs');
const path = require('node:path');
const {ROOT_DIRECTORY} = require('./environment');
const {dependencies} = require('../package.json');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/bundles');
const PLATFORMS = ['android', 'ios'];
const HERMESC_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin'};
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': path.join(OUTPUT_DIRECTORY, platform),
  };
  runCommand('npx', [
    'react-native',
    'bundle',
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ]);

  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter(source =>
    source.startsWith(path.join(ROOT_DIRECTORY, 'dev/')),
  );
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }

  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}

/** A library with native code must be linked on both platforms. */
function checkAutolinking() {
  const linked = JSON.parse(
    runCommand('npx', ['react-native', 'config']),
  ).dependencies;
  const nativeNames = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      statSync(path.join(ROOT_DIRECTORY, 'node_modules', name, 'android'), {
        throwIfNoEntry: false,
      }),
  );
  const unlinkedNames = nativeNames.filter(
    name => !PLATFORMS.every(platform => linked[name]?.platforms[platform]),
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked on both platforms: ${unlinkedNames.join(', ')}`,
    );
  }
  console.log(`autolinking: ${nativeNames.length} native libraries`);
}

function checkCodegen() {
  const scriptPath =
    'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  runCommand('node', [
    scriptPath,
    '-p',
    '.',
    '-t',
    'all',
    '-o',
    path.join(OUTPUT_DIRECTORY, 'codegen'),
  ]);
  console.log('codegen: generated for both platforms');
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(buildBundle);
