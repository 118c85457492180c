const { randomUUID } = require('node:crypto');
const { readFile } = require('node:fs/promises');
const path = require('node:path');
const { TEST_PASSWORD } = require('./data/logins');

/** Returns a client whose methods resolve to the response body and reject on an error status. */
function createApiClient(apiUrl, token) {
  async function sendRequest(method, endpoint, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + endpoint, {
      method,
      headers: {
        // fetch does not retry when the server closes an idle connection just as it is reused.
        Connection: 'close',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${endpoint} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: (endpoint) => sendRequest('GET', endpoint),
    post: (endpoint, body) => sendRequest('POST', endpoint, body),
    put: (endpoint, body) => sendRequest('PUT', endpoint, body),
    patch: (endpoint, body) => sendRequest('PATCH', endpoint, body),
    delete: (endpoint, body) => sendRequest('DELETE', endpoint, body),

    /** @param {string} fileName A file in `dev/seed/photos`. */
    async uploadPhoto(fileName) {
      const bytes = await readFile(path.join(__dirname, 'photos', fileName));
      const form = new FormData();
      form.append('file', new Blob([bytes], { type: 'image/jpeg' }), fileName);
      return sendRequest('POST', '/uploads', form);
    },
  };
}

/** Registers with defaults for every field but `role`, and returns the account with its client. */
async function registerAccount(apiUrl, fields) {
  const registration = {
    email: `${randomUUID().slice(0, 8)}@wildweek.test`,
    password: TEST_PASSWORD,
    displayName: 'Sam Rivera',
    ...(fields.role === 'organizer' && { companyName: 'North Wind Guides' }),
    ...fields,
  };
  const { token, user } = await createApiClient(apiUrl).post('/auth/register', registration);
  return { token, user, password: registration.password, api: createApiClient(apiUrl, token) };
}

module.exports = { createApiClient, registerAccount };
