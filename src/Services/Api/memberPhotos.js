import {PHOTO_UPLOAD_TIMEOUT_MS} from './client';

export async function putMemberPhoto(client, photoId, uploadPart) {
  const form = new FormData();
  form.append('photo', uploadPart);
  await client.put(`/member-photos/${photoId}`, form, {
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: PHOTO_UPLOAD_TIMEOUT_MS,
  });
}
