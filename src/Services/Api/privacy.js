/** The archive goes straight to a file, so the file system downloads it instead of the client. */
export const EXPORT_PATH = '/api/v1/profile/export';

export async function deleteProfile(client) {
  await client.delete('/profile');
}
