/** Lesson recordings are kept as files, so that they also play offline. */
import uuid from 'react-native-uuid';
import {deleteUnlistedFiles, downloadMissingFile} from '../fileDownload';

const RECORDING_DIRECTORY = 'recordings';
const FILE_EXTENSION = /\.\w{2,4}(?=$|[?#])/;

/** The name keeps the extension, from which iOS takes the audio format. */
function getFileName(url) {
  return uuid.v5(url, uuid.URL) + (url.match(FILE_EXTENSION)?.[0] ?? '');
}

const getRecordingPath = url => `${RECORDING_DIRECTORY}/${getFileName(url)}`;

/** Returns the URI of the stored recording, or `url` itself when it is not stored. */
export async function getRecordingUri({fileSystem}, url) {
  const path = getRecordingPath(url);
  return (await fileSystem.exists(path)) ? fileSystem.getUri(path) : url;
}

/** Stores exactly the recordings of `lessons`. The next call retries one that failed. */
export async function storeRecordings({fileSystem}, lessons) {
  const urls = new Set(
    lessons.flatMap(({phrases}) =>
      phrases.flatMap(card => card.audioUrl ?? []),
    ),
  );
  await Promise.allSettled([
    deleteUnlistedFiles(
      fileSystem,
      RECORDING_DIRECTORY,
      new Set([...urls].map(getFileName)),
    ),
    ...[...urls].map(url =>
      downloadMissingFile(fileSystem, {url, path: getRecordingPath(url)}),
    ),
  ]);
}
