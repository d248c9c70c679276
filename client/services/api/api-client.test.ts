import { getProfileEndpoint, updateProfileEndpoint } from '@sparegryde/domain/api/profile';
import { AxiosError, type AxiosAdapter } from 'axios';
import { createFakeAuth } from '../../testing/fake-services';
import { buildProfile, TEST_USER } from '../../testing/profile-builder';
import { createApiClient, type ApiClient } from './api-client';

const BASE_URL = 'https://functions.test';

function createAdapter(status: number, data: unknown): jest.MockedFunction<AxiosAdapter> {
  return jest.fn(async (config) => ({ status, data, config, headers: {}, statusText: '' }));
}

function createClient(options: Partial<Parameters<typeof createApiClient>[0]>): ApiClient {
  return createApiClient({
    baseUrl: BASE_URL,
    auth: createFakeAuth(TEST_USER),
    getIsOnline: () => true,
    ...options,
  });
}

test('call sends the input and the bearer token to the path of the endpoint', async () => {
  const adapter = createAdapter(200, buildProfile());

  await createClient({ adapter }).call(updateProfileEndpoint, { displayName: 'Ida' });

  expect(adapter.mock.lastCall?.[0]).toMatchObject({
    baseURL: BASE_URL,
    url: '/handleApiRequest/profile',
    method: 'put',
    data: '{"displayName":"Ida"}',
    headers: { Authorization: 'Bearer test-id-token' },
  });
});

test.each([
  ['owner-required', 403, { error: { code: 'owner-required', message: 'Test' } }],
  ['internal', 502, '<html>Bad gateway</html>'],
  ['invalid-response', 200, { userId: 1 }],
])('call rejects with %s for status %i and body %j', async (code, status, body) => {
  const client = createClient({ adapter: createAdapter(status, body) });

  await expect(client.call(getProfileEndpoint, {})).rejects.toMatchObject({ code });
});

test.each([
  ['timeout', AxiosError.ETIMEDOUT],
  ['unreachable', AxiosError.ERR_NETWORK],
])('call rejects with %s when axios fails with %s', async (code, axiosCode) => {
  const client = createClient({ adapter: () => Promise.reject(new AxiosError('Test', axiosCode)) });

  await expect(client.call(getProfileEndpoint, {})).rejects.toMatchObject({ code });
});

test('call rejects with offline when the device has no connection', async () => {
  const client = createClient({ adapter: createAdapter(200, {}), getIsOnline: () => false });

  await expect(client.call(getProfileEndpoint, {})).rejects.toMatchObject({ code: 'offline' });
});

test('call rejects with unauthenticated when the user signs out during the request', async () => {
  const auth = createFakeAuth(TEST_USER);
  const adapter: AxiosAdapter = async (config) => {
    await auth.signOut();
    return createAdapter(200, buildProfile())(config);
  };

  await expect(createClient({ auth, adapter }).call(getProfileEndpoint, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

const UNAUTHENTICATED_BODY = { error: { code: 'unauthenticated', message: 'Test' } };

test('call repeats a request with a refreshed token when the first token is refused', async () => {
  const auth = createFakeAuth(TEST_USER);
  auth.getIdToken = async (forceRefresh) => (forceRefresh ? 'new-token' : 'expired-token');
  const adapter = createAdapter(200, buildProfile());
  adapter.mockImplementationOnce(createAdapter(401, UNAUTHENTICATED_BODY));

  await createClient({ auth, adapter }).call(getProfileEndpoint, {});

  expect(adapter.mock.lastCall?.[0].headers.Authorization).toBe('Bearer new-token');
  expect(auth.getCurrentUser()).toEqual(TEST_USER);
});

test('call signs out when the refreshed token is refused too', async () => {
  const auth = createFakeAuth(TEST_USER);
  const client = createClient({ auth, adapter: createAdapter(401, UNAUTHENTICATED_BODY) });

  await expect(client.call(getProfileEndpoint, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });

  expect(auth.getCurrentUser()).toBeNull();
});
