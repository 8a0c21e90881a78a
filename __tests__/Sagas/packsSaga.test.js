import {createHash} from 'node:crypto';
import {strToU8, zipSync} from 'fflate';
import {refreshPackList} from '../../src/Reducers/packListSlice';
import {
  cancelPackDownload,
  deletePack,
  downloadPack,
  selectInstalledPacksById,
  selectPack,
} from '../../src/Reducers/packsSlice';
import {createPhone, launchStore, waitUntil} from '../support/phone';

const PACK_ID = 'phuket-base';
const MEGABYTE = 1000000;

let phone;
let app;
let listedPacks;

function publishPack({
  id = PACK_ID,
  version = 1,
  paddingByteCount = 0,
  archive,
} = {}) {
  const files = {
    'tiles/9/395/244': strToU8(`version ${version}`),
    'photos/cover.webp': strToU8('cover'),
    padding: new Uint8Array(paddingByteCount),
  };
  const bytes = archive ?? zipSync(files, {level: 0});
  const url = `/api/v1/packs/${id}-${version}.zip`;
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  listedPacks[id] = {
    id,
    kind: 'base',
    name: 'Phuket',
    version,
    url,
    sha256,
    sizeBytes: bytes.length,
    unpackedSizeBytes: bytes.length,
  };
  phone.downloads[url] = () => new Response(bytes);
  return {url, bytes};
}

/** Serves the first `byteCount` bytes, then stalls until the download is aborted or interrupted. */
function stallDownload({url, bytes}, byteCount) {
  const connection = {};
  phone.downloads[url] = ({signal}) => {
    const start = controller => {
      controller.enqueue(bytes.slice(0, byteCount));
      connection.interrupt = () =>
        controller.error(new Error('Connection lost'));
      signal.addEventListener('abort', connection.interrupt);
    };
    return new Response(new ReadableStream({start}));
  };
  return connection;
}

const waitForPack = (expectedFields, packId = PACK_ID) =>
  waitUntil(() =>
    expect(app.select(selectPack, packId)).toMatchObject(expectedFields),
  );
const listPackPaths = async () =>
  (await phone.files.listKeys()).filter(path => path.startsWith('pack'));
const readInstalledTile = () =>
  phone.adapters.fileSystem.readText(
    `${app.select(selectInstalledPacksById)[PACK_ID].directory}/tiles/9/395/244`,
  );

async function downloadUntil(expectedFields) {
  app.dispatch(downloadPack(PACK_ID));
  await waitForPack(expectedFields);
}

async function installFirstVersion() {
  publishPack();
  await downloadUntil({state: 'ready'});
}

beforeEach(async () => {
  phone = createPhone();
  listedPacks = {};
  phone.server.intercept = request =>
    request.path.endsWith('/packs')
      ? {status: 200, data: {items: Object.values(listedPacks)}}
      : undefined;
  app = await launchStore(phone);
});

test('connection lost at 8 of 20 MB fails, and a retry completes', async () => {
  const archive = publishPack({paddingByteCount: 20 * MEGABYTE});
  const connection = stallDownload(archive, 8 * MEGABYTE);
  await downloadUntil({state: 'downloading', progress: expect.closeTo(0.4)});

  connection.interrupt();
  await waitForPack({state: 'failed', failureCode: 'connection'});
  phone.downloads[archive.url] = () => new Response(archive.bytes);
  await downloadUntil({state: 'ready'});

  expect(await readInstalledTile()).toBe('version 1');
});

test('cancel leaves no partial file', async () => {
  stallDownload(publishPack({paddingByteCount: MEGABYTE}), MEGABYTE / 2);
  await downloadUntil({progress: expect.closeTo(0.5)});
  const removeSpy = jest.spyOn(phone.adapters.fileSystem, 'remove');

  app.dispatch(cancelPackDownload(PACK_ID));

  // The staging directory is the last to go.
  await waitUntil(() =>
    expect(removeSpy).toHaveBeenCalledWith(
      expect.stringMatching(/^pack-staging\/[\w-]+$/),
    ),
  );
  expect(await listPackPaths()).toEqual([]);
  expect(app.select(selectPack, PACK_ID).state).toBe('none');
});

test('version 1 still opens after a kill during the download of version 2', async () => {
  await installFirstVersion();
  stallDownload(
    publishPack({version: 2, paddingByteCount: MEGABYTE}),
    MEGABYTE / 2,
  );
  await downloadUntil({progress: expect.closeTo(0.5)});

  app.stop();
  app = await launchStore(phone);

  await waitForPack({state: 'outdated'});
  expect(await readInstalledTile()).toBe('version 1');
});

test('update replaces the previous version’s files', async () => {
  await installFirstVersion();
  const expectedFileCount = (await listPackPaths()).length;
  publishPack({version: 2});
  app.dispatch(refreshPackList());
  await waitForPack({state: 'outdated'});

  await downloadUntil({state: 'ready'});

  expect(await readInstalledTile()).toBe('version 2');
  await waitUntil(async () =>
    expect(await listPackPaths()).toHaveLength(expectedFileCount),
  );
});

test.each([
  [
    'an HTTP error',
    'server',
    ({url}) => (phone.downloads[url] = () => new Response('', {status: 503})),
  ],
  [
    'a checksum mismatch',
    'corrupt',
    ({url, bytes}) =>
      (phone.downloads[url] = () => new Response(bytes.slice(1))),
  ],
  [
    'an unreadable archive',
    'corrupt',
    () => publishPack({version: 2, archive: strToU8('not a zip')}),
  ],
  [
    'a full disk',
    'noSpace',
    () => (phone.adapters.fileSystem.getFreeByteCount = async () => 10),
  ],
])(
  '%s fails with code %s and keeps the installed version',
  async (_, failureCode, injectFault) => {
    await installFirstVersion();
    injectFault(publishPack({version: 2}));

    await downloadUntil({state: 'failed', failureCode});

    expect(await readInstalledTile()).toBe('version 1');
  },
);

test('second pack waits for the first', async () => {
  const connection = stallDownload(
    publishPack({paddingByteCount: MEGABYTE}),
    MEGABYTE / 2,
  );
  publishPack({id: 'patong'});
  await downloadUntil({progress: expect.closeTo(0.5)});

  app.dispatch(downloadPack('patong'));

  await waitForPack({state: 'queued'}, 'patong');
  connection.interrupt();
  await waitForPack({state: 'ready'}, 'patong');
});

test('cover thumbnails join the photo cache', async () => {
  await installFirstVersion();

  expect(await phone.adapters.fileSystem.readText('photos/cover.webp')).toBe(
    'cover',
  );
});

test('deleted pack leaves no file', async () => {
  await installFirstVersion();

  app.dispatch(deletePack(PACK_ID));

  await waitUntil(async () => expect(await listPackPaths()).toEqual([]));
});
