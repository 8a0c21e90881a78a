import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import {share} from '../../src/Adapters/share';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

test('file is written to the cache and shared by its encoded URL', async () => {
  await share.shareFile({
    name: 'ป่า.gpx',
    mimeType: 'application/gpx+xml',
    text: '<gpx/>',
  });

  expect(fs.writeFile).toHaveBeenCalledWith(
    '/caches/shared/ป่า.gpx',
    '<gpx/>',
    'utf8',
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/shared/%E0%B8%9B%E0%B9%88%E0%B8%B2.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});

test('deleting the copies removes their directory', async () => {
  await share.deleteCopies();

  expect(fs.unlink).toHaveBeenLastCalledWith('/caches/shared');
});
