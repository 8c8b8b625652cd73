import { fetchCurrentUser } from './accountApi.js';
import { createApiClient } from './client.js';
import { createFakeServer, fixedToken, fixedUser } from '@ashore/dev/fakeServer';

function createClient(options) {
  const server = createFakeServer();
  return { server, client: createApiClient({ ...server.http, token: fixedToken, ...options }) };
}

afterEach(() => jest.useRealTimers());

test('sends the bearer token', async () => {
  const { client } = createClient();

  expect(await fetchCurrentUser(client)).toEqual(fixedUser);
});

test('rejects with the code and message of a refusal', async () => {
  const { server, client } = createClient();
  server.fail('GET /me', 403, 'forbidden', 'Not allowed');

  await expect(fetchCurrentUser(client)).rejects.toMatchObject({
    status: 403,
    code: 'forbidden',
    message: 'Not allowed',
    isTransient: false,
  });
});

test('times out after 10 seconds', async () => {
  jest.useFakeTimers();
  const { server, client } = createClient();
  server.override('GET /me', () => new Promise(() => {}));
  const onError = jest.fn();
  fetchCurrentUser(client).catch(onError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('treats the HTML page of a captive portal as a network error', async () => {
  const { server, client } = createClient();
  server.override('GET /me', () => '<html>Campus Wi-Fi login</html>');

  await expect(fetchCurrentUser(client)).rejects.toMatchObject({ code: 'network' });
});

test('reports a 401 with its code', async () => {
  const onUnauthorized = jest.fn();
  const { server, client } = createClient({ onUnauthorized });
  server.state.isAccountDeleted = true;

  await expect(fetchCurrentUser(client)).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledWith(expect.objectContaining({ code: 'account_deleted' }));
});

test('reports the server time of a response', async () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  const onServerTime = jest.fn();

  await fetchCurrentUser(createClient({ onServerTime }).client);

  expect(onServerTime).toHaveBeenCalledWith(1_800_000_000_000);
});
