import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {resolvePath} from './fileSystem';

// The cache is the only private directory that Android's provider exposes.
const COPY_DIRECTORY = `${fs.CachesDirectoryPath}/shared`;

async function removePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** The copy outlives the share sheet, because the receiving app may read it later. */
async function shareCopy({name, mimeType}, writeCopy) {
  const path = `${COPY_DIRECTORY}/${name}`;
  await fs.mkdir(COPY_DIRECTORY);
  // iOS does not copy over an existing file.
  await removePath(path);
  await writeCopy(path);
  await Share.open({
    url: `file://${encodeURI(path)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export const share = {
  shareText: message => Share.open({message, failOnCancel: false}),

  shareFile: ({text, ...file}) =>
    shareCopy(file, copyPath => fs.writeFile(copyPath, text, 'utf8')),

  /** `path` is a file of the fileSystem adapter. */
  shareStoredFile: ({path, ...file}) =>
    shareCopy(file, copyPath => fs.copyFile(resolvePath(path), copyPath)),

  /** Deletes the copies of the files shared so far. */
  deleteCopies: () => removePath(COPY_DIRECTORY),
};
