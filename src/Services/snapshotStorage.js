/**
 * A snapshot, such as the catalog, is too large for key-value storage, so it is a file that a small
 * pointer names. Writing a new file and then the pointer replaces it atomically on both platforms.
 * @typedef {{body: object, etag: string, refreshedAtMs?: number}} Snapshot
 */
import uuid from 'react-native-uuid';

const FORMAT_VERSION = 1;

const getPointerKey = name => `snapshot:${name}`;
const getDirectory = name => `snapshots/${name}`;

async function readPointer(keyValueStorage, name) {
  return JSON.parse(await keyValueStorage.getItem(getPointerKey(name)));
}

/** @returns {Promise<Snapshot | null>} Null when there is no readable snapshot. */
export async function readSnapshot({keyValueStorage, fileSystem}, name) {
  try {
    const pointer = await readPointer(keyValueStorage, name);
    if (pointer?.formatVersion !== FORMAT_VERSION) {
      return null;
    }
    const path = `${getDirectory(name)}/${pointer.fileName}`;
    // Damage that is still valid JSON would last, because the server confirms the ETag.
    if ((await fileSystem.calculateSha256(path)) !== pointer.sha256) {
      return null;
    }
    const body = JSON.parse(await fileSystem.readText(path));
    return {body, etag: pointer.etag, refreshedAtMs: pointer.refreshedAtMs};
  } catch {
    // A damaged cache is fetched again.
    return null;
  }
}

/** @param {Snapshot} snapshot */
export async function storeSnapshot(
  {keyValueStorage, fileSystem},
  name,
  {body, etag, refreshedAtMs},
) {
  const directory = getDirectory(name);
  const fileName = `${uuid.v4()}.json`;
  const path = `${directory}/${fileName}`;
  await fileSystem.writeText(path, JSON.stringify(body));
  const pointer = {
    formatVersion: FORMAT_VERSION,
    fileName,
    sha256: await fileSystem.calculateSha256(path),
    etag,
    refreshedAtMs,
  };
  await keyValueStorage.setItem(getPointerKey(name), JSON.stringify(pointer));

  const obsoleteNames = (await fileSystem.listNames(directory)).filter(
    item => item !== fileName,
  );
  await Promise.all(
    obsoleteNames.map(item => fileSystem.remove(`${directory}/${item}`)),
  );
}

export async function storeRefreshTime({keyValueStorage}, name, refreshedAtMs) {
  const pointer = await readPointer(keyValueStorage, name);
  await keyValueStorage.setItem(
    getPointerKey(name),
    JSON.stringify({...pointer, refreshedAtMs}),
  );
}
