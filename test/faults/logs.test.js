const assert = require('node:assert/strict');
const { once } = require('node:events');
const { test } = require('node:test');
const { SMTPServer } = require('smtp-server');
const { waitUntil } = require('../../dev/services/waitUntil');
const { registerAdventurers } = require('./support/builders');
const { requestResetCode, sendRequest } = require('./support/requests');
const { startDeployment } = require('./support/servers');

const [LAT, LNG] = ['60.39137', '5.32219'];
const SEARCH_ENDPOINT = `/activities?lat=${LAT}&lng=${LNG}`;

async function startWithAdventurer(context, overrides) {
  const deployment = await startDeployment(overrides);
  context.after(deployment.stop);
  const [adventurer] = await registerAdventurers(deployment, 1);
  return { deployment, adventurer };
}

/** Mail servers quote the recipient when they refuse one. */
async function startRejectingMailServer(context) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _, callback) => callback(new Error(`<${address}>: user unknown`)),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  context.after(() => smtpServer.close());
  return `smtp://127.0.0.1:${listener.address().port}`;
}

function assertLogOmits(deployment, privateTexts) {
  // A timestamp's microseconds or an id can equal a six-digit code.
  const log = deployment.readLog().replace(/^\S+|[\da-f-]{36}/gm, '');
  assert.deepEqual(
    privateTexts.filter((text) => log.includes(text)),
    [],
  );
}

test('a password reset logs no email, code, password or token', async (context) => {
  const { deployment, adventurer } = await startWithAdventurer(context);
  const { email } = adventurer.user;
  const password = 'another-trail-7';

  await requestResetCode(deployment, adventurer);
  const message = await waitUntil('the code arrives', () => deployment.mailMessages[0]);
  const [code] = message.text.match(/\d{6}/);
  await sendRequest(deployment, '/auth/login', { body: { email, password } });
  const reset = await sendRequest(deployment, '/auth/reset', { body: { email, code, password } });
  const revoked = await sendRequest(deployment, '/me', { token: adventurer.token });

  assert.deepEqual([reset.status, revoked.status], [200, 401]);
  assertLogOmits(deployment, [email, code, password, adventurer.password, adventurer.token]);
});

test('a failed search logs its request id and cause, and no coordinates', async (context) => {
  const { deployment, adventurer } = await startWithAdventurer(context);
  const { token } = adventurer;
  await sendRequest(deployment, SEARCH_ENDPOINT, { token });
  await sendRequest(deployment, `${SEARCH_ENDPOINT}&radius=far`, { token });
  await deployment.runQuery('DROP TABLE activities CASCADE');

  const response = await sendRequest(deployment, SEARCH_ENDPOINT, { token });

  const requestId = response.headers.get('x-request-id');
  assert.match(deployment.readLog(), new RegExp(`${requestId}.*does not exist.*status=500`));
  assertLogOmits(deployment, [LAT, LNG, token]);
});

test('a refused email logs the SMTP status and not the address', async (context) => {
  const overrides = { SMTP_URL: await startRejectingMailServer(context) };
  const { deployment, adventurer } = await startWithAdventurer(context, overrides);

  await requestResetCode(deployment, adventurer);
  await waitUntil('the refusal is logged', () => /delivery failed.*550/.test(deployment.readLog()));

  assertLogOmits(deployment, [adventurer.user.email]);
});
