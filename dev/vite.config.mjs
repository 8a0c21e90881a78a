import {readFileSync} from 'node:fs';
import path from 'node:path';
import babel from '@babel/core';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import environment from './environment.js';

const stackName = process.env.STACK_NAME ?? 'dev';
const ports = environment.getPorts(stackName);
const stateDirectory = path.join(
  environment.ROOT_DIRECTORY,
  '.local',
  stackName,
);
const WORKLET_DEPENDENCIES =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-sortables)\/.*\.js$/;

/** The React Native plugin skips dependencies, but these contain worklets that need Babel. */
const compileDependencyWorklets = {
  name: 'compile-dependency-worklets',
  transform: {
    filter: {id: WORKLET_DEPENDENCIES},
    handler: async (code, filename) => {
      const result = await babel.transformAsync(code, {
        filename,
        configFile: false,
        plugins: ['@babel/plugin-syntax-jsx', 'react-native-worklets/plugin'],
      });
      return result.code;
    },
  },
};

/** Only a module that mentions worklets, Reanimated or gestures needs Babel, the slowest step of a build. */
function getBabelOptions(filePath) {
  const hasWorklets = /worklet|reanimated|gesture\./i.test(
    readFileSync(filePath.split('?')[0], 'utf8'),
  );
  return {plugins: hasWorklets ? ['react-native-worklets/plugin'] : []};
}

/** Vite would gzip the whole bundle again for each browser test. */
const serveAssetsUncompressed = {
  name: 'serve-assets-uncompressed',
  configurePreviewServer(server) {
    server.middlewares.use('/assets', (request, response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(stateDirectory, 'node_modules/.vite'),
  clearScreen: false,
  logLevel: 'warn',
  plugins: [rnw({babel: getBabelOptions}), serveAssetsUncompressed],
  optimizeDeps: {rolldownOptions: {plugins: [compileDependencyWorklets]}},
  build: {
    outDir: path.join(stateDirectory, 'preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {checks: {bundlerTimings: false}},
  },
  preview: {port: ports.preview},
  server: {
    host: '127.0.0.1',
    port: ports.preview,
    strictPort: true,
    proxy: {
      '/api': {target: `http://127.0.0.1:${ports.api}`, ws: true},
      '/mailbox': `http://127.0.0.1:${ports.mailbox}`,
    },
  },
});
