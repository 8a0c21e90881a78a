import {putAvatar} from '../../src/Services/Api/accounts';
import {
  REQUEST_TIMEOUT_MS,
  createApiClient,
} from '../../src/Services/Api/client';
import {putMemberPhoto} from '../../src/Services/Api/memberPhotos';

test.each([
  ['avatar', client => putAvatar(client, 'image')],
  ['member photo', client => putMemberPhoto(client, 'photo-1', 'image')],
])('%s upload has a longer timeout than other requests', async (_, upload) => {
  const httpAdapter = jest.fn().mockResolvedValue({status: 200, headers: {}});

  await upload(createApiClient({apiUrl: '', httpAdapter, language: 'en'}));

  const [request] = httpAdapter.mock.lastCall;
  expect(request.timeout).toBeGreaterThan(REQUEST_TIMEOUT_MS);
});
