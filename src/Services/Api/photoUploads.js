// A photo takes longer than an ordinary request on a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 60000;

export function putPhoto(client, path, uploadPart) {
  const form = new FormData();
  form.append('photo', uploadPart);
  return client.put(path, form, {
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
