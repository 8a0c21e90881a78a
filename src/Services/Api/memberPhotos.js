// A photo takes longer than an ordinary request on a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 60000;

export async function putMemberPhoto(client, photoId, uploadPart) {
  const form = new FormData();
  form.append('photo', uploadPart);
  await client.put(`/member-photos/${photoId}`, form, {
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
