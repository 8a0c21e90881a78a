export async function putMemberPhoto(client, photoId, uploadPart) {
  const form = new FormData();
  form.append('photo', uploadPart);
  const headers = {'Content-Type': 'multipart/form-data'};
  await client.put(`/member-photos/${photoId}`, form, {headers});
}
