import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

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
};
