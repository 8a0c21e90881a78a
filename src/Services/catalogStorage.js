/**
 * The catalog is too large for key-value storage, so it is a file that a small pointer names.
 * Writing a new file and then the pointer replaces it atomically on both platforms.
 */
import uuid from 'react-native-uuid';

const POINTER_KEY = 'catalog';
const DIRECTORY = 'catalogs';
const FORMAT_VERSION = 1;

async function readPointer(keyValueStorage) {
  return JSON.parse(await keyValueStorage.getItem(POINTER_KEY));
}

/** Returns `{catalog, etag, refreshedAtMs}`, or null when there is no readable catalog. */
export async function readStoredCatalog({keyValueStorage, fileSystem}) {
  try {
    const pointer = await readPointer(keyValueStorage);
    if (pointer?.formatVersion !== FORMAT_VERSION) {
      return null;
    }
    const catalog = JSON.parse(
      await fileSystem.readText(`${DIRECTORY}/${pointer.fileName}`),
    );
    return {catalog, etag: pointer.etag, refreshedAtMs: pointer.refreshedAtMs};
  } catch {
    // A damaged cache is fetched again.
    return null;
  }
}

export async function storeCatalog(
  {keyValueStorage, fileSystem},
  {catalog, etag, refreshedAtMs},
) {
  const fileName = `${uuid.v4()}.json`;
  await fileSystem.writeText(
    `${DIRECTORY}/${fileName}`,
    JSON.stringify(catalog),
  );
  const pointer = {
    formatVersion: FORMAT_VERSION,
    fileName,
    etag,
    refreshedAtMs,
  };
  await keyValueStorage.setItem(POINTER_KEY, JSON.stringify(pointer));

  const obsoleteNames = (await fileSystem.listNames(DIRECTORY)).filter(
    name => name !== fileName,
  );
  await Promise.all(
    obsoleteNames.map(name => fileSystem.remove(`${DIRECTORY}/${name}`)),
  );
}

export async function storeRefreshTime({keyValueStorage}, refreshedAtMs) {
  const pointer = await readPointer(keyValueStorage);
  await keyValueStorage.setItem(
    POINTER_KEY,
    JSON.stringify({...pointer, refreshedAtMs}),
  );
}
