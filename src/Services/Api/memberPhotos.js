import {putPhoto} from './photoUploads';

export async function putMemberPhoto(client, photoId, uploadPart) {
  await putPhoto(client, `/member-photos/${photoId}`, uploadPart);
}
