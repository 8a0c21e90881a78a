import * as fs from '@dr.pogodin/react-native-fs';
import {fileSystem} from '../../src/Adapters/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));
jest.mock('react-native-zip-archive', () => ({}));

/** Starts a download whose native promise never settles. */
async function startDownload(options) {
  const nativeOptions = new Promise(resolve => {
    fs.downloadFile.mockImplementation(receivedOptions => {
      resolve(receivedOptions);
      return {jobId: 7, promise: new Promise(() => {})};
    });
  });
  const result = fileSystem.download({
    url: 'https://longtail.example/a.zip',
    path: 'packs/a.zip',
    ...options,
  });
  return {result, nativeOptions: await nativeOptions};
}

test('download creates its directory outside the backup', async () => {
  await startDownload();

  expect(fs.mkdir).toHaveBeenCalledWith('/documents/longtail/packs', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('interrupted download rejects although iOS reports it only as resumable', async () => {
  const {result, nativeOptions} = await startDownload();

  nativeOptions.resumable();

  await expect(result).rejects.toThrow('interrupted');
});

test('abort stops the native job', async () => {
  const abortController = new AbortController();
  await startDownload({signal: abortController.signal});

  abortController.abort();

  expect(fs.stopDownload).toHaveBeenCalledWith(7);
});
