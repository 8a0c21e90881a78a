import {unzipSync} from 'fflate';
import {createHash} from 'node:crypto';
import * as fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

const removeScheme = uri => uri.replace('file://', '');

/** Runs on real files, so a missing parent directory or file fails as it does on a phone. */
function mockFileSystem({platform, directory, fetchUrl}) {
  function rejectOverwriteOnIos(targetPath) {
    if (platform === 'ios' && fs.existsSync(targetPath)) {
      throw new Error(`EEXIST: ${targetPath}`);
    }
  }

  // An HTTP error resolves, and its body is not written.
  async function download({fromUrl, toFile, headers, progress}) {
    const response = await fetchUrl(fromUrl, {headers});
    if (response.ok) {
      const bytes = new Uint8Array(await response.arrayBuffer());
      fs.writeFileSync(toFile, bytes);
      progress?.({bytesWritten: bytes.length});
    }
    return {statusCode: response.status};
  }

  return {
    DocumentDirectoryPath: directory,
    CachesDirectoryPath: directory,
    exists: async filePath => fs.existsSync(filePath),
    mkdir: async filePath => fs.mkdirSync(filePath, {recursive: true}),
    readFile: fs.promises.readFile,
    writeFile: fs.promises.writeFile,
    appendFile: fs.promises.appendFile,
    readdir: fs.promises.readdir,
    unlink: filePath => fs.promises.rm(filePath, {recursive: true}),
    async moveFile(sourcePath, targetPath) {
      rejectOverwriteOnIos(targetPath);
      fs.renameSync(sourcePath, targetPath);
    },
    async copyFile(source, targetPath) {
      rejectOverwriteOnIos(targetPath);
      fs.copyFileSync(removeScheme(source), targetPath);
    },
    getFSInfo: async () => ({freeSpace: 2 ** 30, totalSpace: 2 ** 36}),
    hash: async (filePath, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
    downloadFile: options => ({jobId: 1, promise: download(options)}),
  };
}

async function unzip(archivePath, directory) {
  const entries = Object.entries(unzipSync(fs.readFileSync(archivePath)));
  for (const [name, bytes] of entries) {
    const filePath = path.join(directory, name);
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.writeFileSync(filePath, bytes);
  }
}

function createStorage(missingValue) {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? missingValue,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

function mockShare({device}) {
  function readSharedFile(url) {
    const filePath = fileURLToPath(url);
    return `${path.basename(filePath)}\n${fs.readFileSync(filePath, 'utf8')}`;
  }

  return {
    open: async ({message, url}) =>
      device.update({
        lastHandoff: url
          ? {type: 'file', value: readSharedFile(url)}
          : {type: 'share', value: message},
      }),
  };
}

function mockPickers({directory, chooseFile}) {
  async function importFile() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const filePath = path.join(directory, file.name);
    fs.writeFileSync(filePath, await file.text());
    return {
      uri: pathToFileURL(filePath).href,
      name: file.name,
      size: file.size,
    };
  }

  return {
    'react-native-image-picker': {
      async launchImageLibrary() {
        const file = await importFile();
        return file ? {assets: [{uri: file.uri}]} : {didCancel: true};
      },
    },
    '@react-native-documents/picker': {
      errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
      async pick() {
        const file = await importFile();
        return file ? [file] : Promise.reject({code: 'OPERATION_CANCELED'});
      },
    },
  };
}

export function mockFileLibraries(simulation) {
  return {
    '@dr.pogodin/react-native-fs': mockFileSystem(simulation),
    '@react-native-async-storage/async-storage': {
      createAsyncStorage: () => createStorage(null),
    },
    // iOS resolves a missing item with nil, which arrives as undefined.
    'react-native-encrypted-storage': createStorage(
      simulation.platform === 'ios' ? undefined : null,
    ),
    'react-native-share': mockShare(simulation),
    'react-native-zip-archive': {unzip},
    ...mockPickers(simulation),
  };
}
