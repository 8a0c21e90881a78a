import {strToU8, zipSync} from 'fflate';
import {IMPLEMENTATIONS, createAdapters} from './implementations';

const DOWNLOAD = {url: 'https://longtail.example/a', path: 'packs/a'};
const SHA_256_OF_ABC =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

describe.each(IMPLEMENTATIONS)('%s', implementation => {
  const setUp = options => createAdapters(implementation, options);

  describe.each(['keyValueStorage', 'secureStorage'])('%s', name => {
    test('missing key reads as null', async () => {
      expect(await setUp()[name].getItem('token')).toBeNull();
    });

    test('key reads as its latest value', async () => {
      const storage = setUp()[name];

      await storage.setItem('token', 'first');
      await storage.setItem('token', 'second');

      expect(await storage.getItem('token')).toBe('second');
    });
  });

  test('fileSystem writes Thai text into a new directory', async () => {
    const {fileSystem} = setUp();

    await fileSystem.writeText('a/b/name.txt', 'ภูเก็ต');

    expect(await fileSystem.readText('a/b/name.txt')).toBe('ภูเก็ต');
  });

  test('fileSystem appends, starting with a missing file', async () => {
    const {fileSystem} = setUp();

    await fileSystem.appendText('rides/points', 'a');
    await fileSystem.appendText('rides/points', 'b');

    expect(await fileSystem.readText('rides/points')).toBe('ab');
  });

  test('fileSystem rejects reading a missing file', async () => {
    await expect(setUp().fileSystem.readText('missing')).rejects.toThrow();
  });

  test('fileSystem lists the direct children of a directory', async () => {
    const {fileSystem} = setUp();
    await fileSystem.writeText('packs/a/tile', '');
    await fileSystem.writeText('packs/b', '');

    expect(await fileSystem.listNames('packs')).toEqual(['a', 'b']);
  });

  test('fileSystem lists a missing directory as empty', async () => {
    expect(await setUp().fileSystem.listNames('packs')).toEqual([]);
  });

  test('fileSystem removes a directory tree', async () => {
    const {fileSystem} = setUp();
    await fileSystem.writeText('packs/a/tile', '');

    await fileSystem.remove('packs');

    expect(await fileSystem.exists('packs/a/tile')).toBe(false);
  });

  test('fileSystem accepts removing a missing path', async () => {
    await expect(setUp().fileSystem.remove('packs')).resolves.toBeUndefined();
  });

  test('fileSystem moves a directory into a new parent', async () => {
    const {fileSystem} = setUp();
    await fileSystem.writeText('staging/tile', 'image');

    await fileSystem.move('staging', 'packs/a');

    expect(await fileSystem.readText('packs/a/tile')).toBe('image');
    expect(await fileSystem.exists('staging')).toBe(false);
  });

  test('fileSystem hashes a file as hexadecimal SHA-256', async () => {
    const {fileSystem} = setUp();
    await fileSystem.writeText('pack', 'abc');

    expect(await fileSystem.calculateSha256('pack')).toBe(SHA_256_OF_ABC);
  });

  test('fileSystem reports free space', async () => {
    expect(await setUp().fileSystem.getFreeByteCount()).toBeGreaterThan(0);
  });

  test('fileSystem gives a URI that it can copy from', async () => {
    const {fileSystem} = setUp();
    await fileSystem.writeText('photo', 'image');

    await fileSystem.copyFromUri(await fileSystem.getUri('photo'), 'copy');

    expect(await fileSystem.readText('copy')).toBe('image');
  });

  test('fileSystem names an upload part without revealing the path', async () => {
    const {fileSystem} = setUp();
    await fileSystem.writeText('member/photo.jpg', 'image');

    expect((await fileSystem.getUploadPart('member/photo.jpg')).name).toBe(
      'upload',
    );
  });

  test('fileSystem unzips a downloaded archive', async () => {
    const archive = zipSync({'tiles/9/0': strToU8('image')});
    const {fileSystem} = setUp({fetchUrl: async () => new Response(archive)});
    await fileSystem.download(DOWNLOAD);

    await fileSystem.unzip(DOWNLOAD.path, 'staging');

    expect(await fileSystem.readText('staging/tiles/9/0')).toBe('image');
  });

  test('fileSystem reports a download’s progress in bytes', async () => {
    const {fileSystem} = setUp({fetchUrl: async () => new Response('abc')});
    const onProgress = jest.fn();

    await fileSystem.download({...DOWNLOAD, onProgress});

    expect(onProgress).toHaveBeenLastCalledWith(3);
  });

  test('fileSystem resolves a download with its HTTP error status', async () => {
    const {fileSystem} = setUp({
      fetchUrl: async () => new Response('', {status: 404}),
    });

    expect(await fileSystem.download(DOWNLOAD)).toEqual({statusCode: 404});
  });

  test('fileSystem rejects a download whose connection fails', async () => {
    const {fileSystem} = setUp({
      fetchUrl: () => Promise.reject(new Error('No connection')),
    });

    await expect(fileSystem.download(DOWNLOAD)).rejects.toThrow();
  });

  test('share hands over text', async () => {
    const {share, device} = setUp();

    await share.shareText('Kata Beach');

    expect(device.getState().lastHandoff).toEqual({
      type: 'share',
      value: 'Kata Beach',
    });
  });

  test('share hands over a file with a Thai name', async () => {
    const {share, device} = setUp();

    await share.shareFile({
      name: 'ป่า.gpx',
      mimeType: 'application/gpx+xml',
      text: '<gpx/>',
    });

    expect(device.getState().lastHandoff.value).toBe('ป่า.gpx\n<gpx/>');
  });

  test('share hands over a stored file a second time', async () => {
    const {share, fileSystem, device} = setUp();
    const file = {
      path: 'export',
      name: 'data.zip',
      mimeType: 'application/zip',
    };
    await fileSystem.writeText(file.path, 'archive');
    await share.shareStoredFile(file);
    device.update({lastHandoff: null});

    await share.shareStoredFile(file);

    expect(device.getState().lastHandoff.value).toMatch(/^data\.zip/);
  });

  test('share keeps a stored file when it deletes its copies', async () => {
    const {share, fileSystem} = setUp();
    await fileSystem.writeText('export', 'archive');
    await share.shareStoredFile({path: 'export', name: 'data.zip'});

    await share.deleteCopies();

    expect(await fileSystem.readText('export')).toBe('archive');
  });

  test('imagePicker gives a URI that fileSystem can copy', async () => {
    const {imagePicker, fileSystem} = setUp({
      chosenFile: new File(['image'], 'beach.jpg'),
    });

    const {uri} = await imagePicker.pickImage();
    await fileSystem.copyFromUri(uri, 'member/photo.jpg');

    expect(await fileSystem.readText('member/photo.jpg')).toBe('image');
  });

  test('imagePicker resolves with null when cancelled', async () => {
    expect(await setUp().imagePicker.pickImage()).toBeNull();
  });

  test('documentPicker gives the file’s name and size', async () => {
    const {documentPicker} = setUp({
      chosenFile: new File(['<gpx/>'], 'ridge.gpx'),
    });

    expect(await documentPicker.pickFile()).toEqual({
      name: 'ridge.gpx',
      byteCount: 6,
      uploadPart: expect.anything(),
    });
  });

  test('documentPicker resolves with null when cancelled', async () => {
    expect(await setUp().documentPicker.pickFile()).toBeNull();
  });
});
