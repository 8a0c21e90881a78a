/** Builds and checks everything of a release that needs no platform SDK. */
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync, rmSync, statSync} = require('node:fs');
const path = require('node:path');
const {ROOT_DIRECTORY} = require('./environment');
const {dependencies} = require('../package.json');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/bundles');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTE_COUNT = 7000000;
// Gradle's default `hermesFlags`. Xcode passes the same, because the project sets SOURCEMAP_FILE.
const RELEASE_HERMESC_FLAGS = ['-O', '-output-source-map'];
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

function checkSources(platform, sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  // If the map's paths had another form, the search for dev/ would pass without testing anything.
  if (!sourcePaths.includes('App.js')) {
    throw new Error(`${sourceMapPath} does not list App.js`);
  }
  const devPaths = sourcePaths.filter(sourcePath =>
    sourcePath.startsWith('dev/'),
  );
  if (devPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} sources, none from dev/`);
}

function checkBytecodeSize(platform, bundlePath) {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-w',
    ...RELEASE_HERMESC_FLAGS,
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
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

  checkSources(platform, `${bundlePath}.map`);
  checkBytecodeSize(platform, bundlePath);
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
