/**
 * Each installed pack is one directory with a manifest. A pack is downloaded, verified and unpacked
 * in a staging directory and then renamed into place, so a kill at any point leaves a whole version.
 */
import uuid from 'react-native-uuid';
import {PHOTO_DIRECTORY} from '../imageStorage';

const PACK_DIRECTORY = 'packs';
const STAGING_DIRECTORY = 'pack-staging';
const MANIFEST_NAME = 'manifest.json';
const WALKING_GRAPH_NAME = 'walking-graph.json';

/** `code` is `noSpace`, `connection`, `server`, `corrupt` or `storage`. */
export class PackError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

async function readManifest(fileSystem, directory) {
  try {
    return {
      ...JSON.parse(await fileSystem.readText(`${directory}/${MANIFEST_NAME}`)),
      directory,
    };
  } catch {
    return {directory};
  }
}

/** Returns the newest installed version of each pack, and deletes whatever a kill left behind. */
export async function scanInstalledPacks(fileSystem) {
  await fileSystem.remove(STAGING_DIRECTORY);
  const names = await fileSystem.listNames(PACK_DIRECTORY);
  const manifests = await Promise.all(
    names.map(name => readManifest(fileSystem, `${PACK_DIRECTORY}/${name}`)),
  );
  const packs = manifests.filter(
    pack =>
      pack.id &&
      !manifests.some(
        other =>
          other.id === pack.id && other.installedAtMs > pack.installedAtMs,
      ),
  );
  await Promise.all(
    manifests
      .filter(pack => !packs.includes(pack))
      .map(pack => fileSystem.remove(pack.directory)),
  );
  return packs;
}

async function requireFreeSpace(fileSystem, requiredByteCount) {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new PackError(
      'noSpace',
      `${requiredByteCount} bytes required, ${freeByteCount} free`,
    );
  }
}

async function downloadArchive(
  {apiUrl, fileSystem},
  pack,
  path,
  {onProgress, signal},
) {
  const {statusCode} = await fileSystem
    .download({url: apiUrl + pack.url, path, onProgress, signal})
    .catch(error => {
      throw new PackError('connection', error.message);
    });
  if (statusCode !== 200) {
    throw new PackError(
      'server',
      `Download of ${pack.url} failed with status ${statusCode}`,
    );
  }
  const sha256 = await fileSystem.calculateSha256(path);
  if (sha256 !== pack.sha256) {
    throw new PackError(
      'corrupt',
      `SHA-256 of ${pack.url} is ${sha256}, expected ${pack.sha256}`,
    );
  }
}

/** Cover thumbnails join the photo cache, where cards look for them. */
async function moveCoverPhotos(fileSystem, directory) {
  const cachedNames = await fileSystem.listNames(PHOTO_DIRECTORY);
  const names = await fileSystem.listNames(`${directory}/photos`);
  // A card can store the same photo meanwhile, which makes that move fail harmlessly.
  await Promise.allSettled(
    names
      .filter(name => !cachedNames.includes(name))
      .map(name =>
        fileSystem.move(
          `${directory}/photos/${name}`,
          `${PHOTO_DIRECTORY}/${name}`,
        ),
      ),
  );
  await fileSystem.remove(`${directory}/photos`);
}

/** Installs `pack` beside any previous version. Returns its manifest with `directory`. */
export async function installPack(adapters, pack, {onProgress, signal}) {
  const {clock, fileSystem} = adapters;
  const name = uuid.v4();
  const stagingDirectory = `${STAGING_DIRECTORY}/${name}`;
  const archivePath = `${stagingDirectory}.zip`;
  const requiredByteCount = pack.sizeBytes + pack.unpackedSizeBytes;
  await requireFreeSpace(fileSystem, requiredByteCount);
  try {
    await downloadArchive(adapters, pack, archivePath, {onProgress, signal});
    await fileSystem.unzip(archivePath, stagingDirectory).catch(error => {
      throw new PackError('corrupt', error.message);
    });
    await moveCoverPhotos(fileSystem, stagingDirectory);
    const manifest = {...pack, installedAtMs: clock.getNowMs()};
    await fileSystem.writeText(
      `${stagingDirectory}/${MANIFEST_NAME}`,
      JSON.stringify(manifest),
    );
    if (signal.aborted) {
      throw new PackError(
        'connection',
        `Installation of ${pack.id} was aborted`,
      );
    }
    const directory = `${PACK_DIRECTORY}/${name}`;
    await fileSystem.move(stagingDirectory, directory);
    return {...manifest, directory};
  } catch (error) {
    // A disk that fills up meanwhile surfaces as a failed download or a failed extraction.
    await requireFreeSpace(fileSystem, pack.unpackedSizeBytes);
    throw error;
  } finally {
    await fileSystem.remove(archivePath);
    await fileSystem.remove(stagingDirectory);
  }
}

/** The manifest goes first, so that a half-deleted directory never counts as installed. */
export async function deletePackFiles(fileSystem, {directory}) {
  await fileSystem.remove(`${directory}/${MANIFEST_NAME}`);
  await fileSystem.remove(directory);
}

/** Returns the parsed walking graph of a base pack, or null when it has no readable one. */
export function readPackGraphFile(fileSystem, {directory}) {
  return fileSystem
    .readText(`${directory}/${WALKING_GRAPH_NAME}`)
    .then(JSON.parse)
    .catch(() => null);
}
