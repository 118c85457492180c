import { AxiosError } from 'axios';

import { setCredentials, setToken, useAuthStore } from './authStore';
import { api } from './client';

/** Sends a request that fails with the axios error `code` or with `response`. */
function requestFailure({ code, response, onSend }) {
  async function adapter(config) {
    onSend?.();
    throw new AxiosError('Failed', code, config, null, response);
  }
  return api.get('/me', { adapter }).catch((error) => error);
}

beforeEach(() =>
  setCredentials({ token: 'first-token', user: { id: 'user-1', role: 'adventurer' } }),
);

test('a problem document becomes the message and the field errors', async () => {
  const data = { code: 'validation_failed', detail: 'Too long.', errors: { title: 'Too long.' } };

  const error = await requestFailure({ response: { status: 422, data } });

  expect(error).toMatchObject({ status: 422, message: 'Too long.', fieldErrors: data.errors });
});

test("a proxy's error page is never shown", async () => {
  const error = await requestFailure({ response: { status: 502, data: '<h1>Bad Gateway</h1>' } });

  expect(error.message).toBe('Something went wrong on our side. Please try again.');
});

test.each([
  ['ECONNABORTED', 'timeout'],
  ['ERR_NETWORK', 'network'],
])('%s is reported as %s and keeps the login', async (code, expectedCode) => {
  const error = await requestFailure({ code });

  expect(error.code).toBe(expectedCode);
  expect(useAuthStore.getState().token).toBe('first-token');
});

test('a late 401 for a replaced token keeps the login', async () => {
  await requestFailure({ response: { status: 401 }, onSend: () => setToken('second-token') });

  expect(useAuthStore.getState().token).toBe('second-token');
});
