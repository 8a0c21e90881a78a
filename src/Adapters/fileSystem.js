import * as fs from '@dr.pogodin/react-native-fs';

const ROOT_DIRECTORY = `${fs.DocumentDirectoryPath}/longtail`;
const DOWNLOAD_TIMEOUT_MS = 15000;

// Callers store relative paths, because iOS moves the container on an app update.
const resolvePath = path => `${ROOT_DIRECTORY}/${path}`;

async function resolveWritablePath(path) {
  const absolutePath = resolvePath(path);
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await fs.mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
  return absolutePath;
}

const exists = path => fs.exists(resolvePath(path));
const getUri = async path => `file://${resolvePath(path)}`;

export const fileSystem = {
  exists,
  getUri,
  readText: path => fs.readFile(resolvePath(path), 'utf8'),
  writeText: async (path, text) =>
    fs.writeFile(await resolveWritablePath(path), text, 'utf8'),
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
  /** Resolves with `{statusCode}` for any HTTP response, and can leave a partial file. */
  async download({url, path}) {
    return fs.downloadFile({
      fromUrl: url,
      toFile: await resolveWritablePath(path),
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
    }).promise;
  },
};
