/** Server images are kept as files, so that a photo seen once also shows offline. */
import {deleteUnlistedFiles, downloadMissingFile} from './fileDownload';

export const PHOTO_DIRECTORY = 'photos';
/** Holds every file of the signed-in member. Sign-out deletes it. */
export const MEMBER_DIRECTORY = 'member';

const CHAT_PHOTO_PREFIX = '/api/v1/chat-photos/';

const getFileName = url => url.slice(url.lastIndexOf('/') + 1);

/** `source` is a server path such as `/api/v1/photos/a.webp`, or already a local path. */
function getImagePath(source) {
  if (!source.startsWith('/')) {
    return source;
  }
  const directory = source.startsWith('/api/v1/photos/')
    ? PHOTO_DIRECTORY
    : MEMBER_DIRECTORY;
  return `${directory}/${getFileName(source)}`;
}

/** Returns a URI of the image `source`, downloading it first if it is not stored. */
export async function loadImage({apiUrl, fileSystem}, source, token) {
  const path = getImagePath(source);
  await downloadMissingFile(fileSystem, {
    url: apiUrl + source,
    path,
    headers: source.startsWith(CHAT_PHOTO_PREFIX)
      ? {Authorization: `Bearer ${token}`}
      : {},
  });
  return fileSystem.getUri(path);
}

/** Opens the photo picker and stores the choice at `path`. Returns false if it is cancelled. */
export async function storePickedImage({fileSystem, imagePicker}, path) {
  const image = await imagePicker.pickImage();
  if (image) {
    // The picker's file is temporary, and the upload may wait for a signal.
    await fileSystem.copyFromUri(image.uri, path);
  }
  return Boolean(image);
}

/** Bounds the cache by deleting the photos that none of `places` links to. */
export async function deleteUnlistedPhotos({fileSystem}, places) {
  const photos = places.flatMap(place => place.photos ?? []);
  const listedNames = new Set(
    photos.flatMap(photo => [photo.url, photo.thumbnailUrl]).map(getFileName),
  );
  await deleteUnlistedFiles(fileSystem, PHOTO_DIRECTORY, listedNames);
}
