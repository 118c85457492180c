const { waitUntil } = require('../../../dev/services/waitUntil');

// Well past the server's own timeouts, so that only a hang reaches it.
const RESPONSE_TIMEOUT_MS = 45_000;

/** Resolves to `{ status, headers, body }` for any status. With a `body`, it sends a POST. */
async function sendRequest(server, endpoint, { token, body, headers } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.apiUrl + endpoint, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      Connection: 'close',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** Resolves to undefined when `server` does not answer. */
async function getHealthStatus(server) {
  const response = await sendRequest(server, '/health').catch(() => undefined);
  return response?.status;
}

function waitUntilHealthy(server) {
  return waitUntil('/health answers 200', async () => (await getHealthStatus(server)) === 200);
}

function requestResetCode(server, account) {
  return sendRequest(server, '/auth/forgot', { body: { email: account.user.email } });
}

module.exports = { getHealthStatus, requestResetCode, sendRequest, waitUntilHealthy };
