import * as fs from '@dr.pogodin/react-native-fs';
import {unzip} from 'react-native-zip-archive';

const ROOT_DIRECTORY = `${fs.DocumentDirectoryPath}/longtail`;
const DOWNLOAD_TIMEOUT_MS = 15000;
const PROGRESS_INTERVAL_MS = 250;

// Callers store relative paths, because iOS moves the container on an app update.
export const resolvePath = path => `${ROOT_DIRECTORY}/${path}`;

async function resolveWritablePath(path) {
  const absolutePath = resolvePath(path);
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await fs.mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
  return absolutePath;
}

const exists = path => fs.exists(resolvePath(path));
const getUri = async path => `file://${resolvePath(path)}`;

/**
 * Resolves with `{statusCode}` for any HTTP response. Rejects when the connection fails or `signal`
 * aborts, which can leave a partial file. `onProgress` receives the byte count so far.
 */
async function download({url, path, headers, onProgress, signal}) {
  const toFile = await resolveWritablePath(path);
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(new Error(`Download of ${url} was aborted`));
      return;
    }
    const {jobId, promise} = fs.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: onProgress && (({bytesWritten}) => onProgress(bytesWritten)),
      // iOS never settles the promise of an interrupted download that it could resume.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });
    signal?.addEventListener('abort', () => fs.stopDownload(jobId));
    promise.then(resolve, reject);
  });
}

export const fileSystem = {
  exists,
  getUri,
  readText: path => fs.readFile(resolvePath(path), 'utf8'),
  writeText: async (path, text) =>
    fs.writeFile(await resolveWritablePath(path), text, 'utf8'),
  appendText: async (path, text) =>
    fs.appendFile(await resolveWritablePath(path), text, 'utf8'),
  /** Returns the value that FormData needs to upload the file. */
  getUploadPart: async path => ({
    uri: await getUri(path),
    name: 'upload',
    type: 'application/octet-stream',
  }),
  listNames: async directory =>
    (await exists(directory)) ? fs.readdir(resolvePath(directory)) : [],
  /** Deletes a file or a directory tree, if it exists. */
  async remove(path) {
    if (await exists(path)) {
      await fs.unlink(resolvePath(path));
    }
  },
  /** `targetPath` must not exist: iOS does not overwrite. */
  move: async (sourcePath, targetPath) =>
    fs.moveFile(resolvePath(sourcePath), await resolveWritablePath(targetPath)),
  copyFromUri: async (uri, path) =>
    fs.copyFile(uri, await resolveWritablePath(path)),
  getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,
  calculateSha256: path => fs.hash(resolvePath(path), 'sha256'),
  unzip: (path, directory) => unzip(resolvePath(path), resolvePath(directory)),
  download,
};
