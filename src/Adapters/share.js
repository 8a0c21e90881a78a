import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {resolvePath} from './fileSystem';

export const share = {
  shareText: message => Share.open({message, failOnCancel: false}),

  /** The file goes to the cache, the only private directory that Android's provider exposes. */
  async shareFile({name, mimeType, text}) {
    const path = `${fs.CachesDirectoryPath}/${name}`;
    await fs.writeFile(path, text, 'utf8');
    await Share.open({
      url: `file://${encodeURI(path)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  /** Shares a copy in the cache of `path`, a file of the fileSystem adapter. */
  async shareStoredFile({path, name, mimeType}) {
    const cachePath = `${fs.CachesDirectoryPath}/${name}`;
    // iOS does not copy over an existing file.
    if (await fs.exists(cachePath)) {
      await fs.unlink(cachePath);
    }
    await fs.copyFile(resolvePath(path), cachePath);
    await Share.open({
      url: `file://${encodeURI(cachePath)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
