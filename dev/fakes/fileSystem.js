import {strFromU8, strToU8, unzipSync} from 'fflate';

const FREE_BYTE_COUNT = 2 ** 33;

/**
 * Stand-in for the fileSystem adapter: `store` maps paths to bytes.
 * `fetchUrl` behaves like fetch, and `createUri` turns a Blob into an image source.
 */
export function createFakeFileSystem({store, fetchUrl, createUri}) {
  async function readBytes(path) {
    const bytes = await store.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  const readBlob = async path => new Blob([await readBytes(path)]);
  const writeBlob = async (path, blob) =>
    store.set(path, new Uint8Array(await blob.arrayBuffer()));

  /** Returns `path` if it is a file, or the files under it if it is a directory. */
  async function listFilePaths(path) {
    const keys = await store.listKeys();
    return keys.filter(key => key === path || key.startsWith(`${path}/`));
  }

  return {
    exists: async path => (await listFilePaths(path)).length > 0,
    readText: async path => strFromU8(await readBytes(path)),
    writeText: (path, text) => store.set(path, strToU8(text)),
    async appendText(path, text) {
      const bytes = (await store.get(path)) ?? new Uint8Array();
      await store.set(path, strToU8(strFromU8(bytes) + text));
    },
    getUri: async path => createUri(await readBlob(path)),
    getUploadPart: async path => new File([await readBlob(path)], 'upload'),
    async listNames(directory) {
      const paths = await listFilePaths(directory);
      return [
        ...new Set(
          paths.map(path => path.slice(directory.length + 1).split('/')[0]),
        ),
      ];
    },
    async remove(path) {
      await store.deleteMany(await listFilePaths(path));
    },
    async move(sourcePath, targetPath) {
      if ((await listFilePaths(targetPath)).length > 0) {
        throw new Error(`EEXIST: iOS does not overwrite ${targetPath}`);
      }
      const paths = await listFilePaths(sourcePath);
      const contents = await store.getMany(paths);
      await store.setMany(
        paths.map((path, index) => [
          targetPath + path.slice(sourcePath.length),
          contents[index],
        ]),
      );
      await store.deleteMany(paths);
    },
    async copyFromUri(uri, path) {
      await writeBlob(path, await (await fetch(uri)).blob());
    },
    getFreeByteCount: async () => FREE_BYTE_COUNT,
    async calculateSha256(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await readBytes(path),
      );
      return [...new Uint8Array(digest)]
        .map(byte => byte.toString(16).padStart(2, '0'))
        .join('');
    },
    async unzip(path, directory) {
      const entries = Object.entries(unzipSync(await readBytes(path)));
      await store.setMany(
        entries.map(([name, bytes]) => [`${directory}/${name}`, bytes]),
      );
    },
    /** Like Android, this leaves a partial file when the connection fails. */
    async download({url, path, headers, onProgress, signal}) {
      const response = await fetchUrl(url, {headers, signal});
      const reader = response.body.getReader();
      const chunks = [];
      let byteCount = 0;
      try {
        for (
          let result = await reader.read();
          !result.done;
          result = await reader.read()
        ) {
          chunks.push(result.value);
          byteCount += result.value.length;
          onProgress?.(byteCount);
        }
      } finally {
        await writeBlob(path, new Blob(chunks));
      }
      return {statusCode: response.status};
    },
  };
}
