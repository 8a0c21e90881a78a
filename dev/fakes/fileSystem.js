/**
 * Stand-in for the fileSystem adapter: `store` maps paths to Blobs.
 * `fetchUrl` behaves like fetch, and `createUri` turns a Blob into an image source.
 */
export function createFakeFileSystem({store, fetchUrl, createUri}) {
  async function readBlob(path) {
    const blob = await store.get(path);
    if (!blob) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return blob;
  }

  /** Returns `path` if it is a file, or the files under it if it is a directory. */
  async function listFilePaths(path) {
    const keys = await store.listKeys();
    return keys.filter(key => key === path || key.startsWith(`${path}/`));
  }

  return {
    exists: async path => (await listFilePaths(path)).length > 0,
    readText: async path => (await readBlob(path)).text(),
    writeText: (path, text) => store.set(path, new Blob([text])),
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
      await Promise.all((await listFilePaths(path)).map(store.delete));
    },
    async move(sourcePath, targetPath) {
      if ((await listFilePaths(targetPath)).length > 0) {
        throw new Error(`EEXIST: iOS does not overwrite ${targetPath}`);
      }
      for (const path of await listFilePaths(sourcePath)) {
        await store.set(
          targetPath + path.slice(sourcePath.length),
          await store.get(path),
        );
        await store.delete(path);
      }
    },
    async copyFromUri(uri, path) {
      await store.set(path, await (await fetch(uri)).blob());
    },
    async download({url, path}) {
      const response = await fetchUrl(url);
      await store.set(path, await response.blob());
      return {statusCode: response.status};
    },
  };
}
