const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const {
  assertRunIsConsistent,
  retryBooking,
  runBookings,
  startBlockedBookings,
} = require('./support/bookings');
const { registerAdventurers } = require('./support/builders');
const { getHealthStatus, sendRequest, waitUntilHealthy } = require('./support/requests');
const { startDeployment } = require('./support/servers');
const { startTcpProxy } = require('./support/tcpProxy');

const POOL_SIZE = 4;

/**
 * `server` reaches the database through `proxy`. The deployment's first instance does not.
 * `server` also has the default request timeout.
 */
async function startProxiedServer(context) {
  const deployment = await startDeployment();
  const proxy = await startTcpProxy(deployment.settings.DATABASE_URL);
  context.after(() => proxy.stop().then(deployment.stop));
  const server = await deployment.startInstance({
    DATABASE_URL: proxy.url,
    DATABASE_MAX_CONNECTIONS: String(POOL_SIZE),
    REQUEST_TIMEOUT_SECONDS: undefined,
  });
  return { deployment, proxy, server };
}

/** Unlike a booking, this holds the session's lock across round trips. */
function sendWaitlistEntry(server, { token }, session) {
  const body = { sessionId: session.id, participants: 1 };
  return sendRequest(server, '/waitlist', { token, body });
}

/** Stalls every connection of the pool in the middle of a query. */
async function stallRequests({ deployment, proxy, server }, send) {
  const bookings = await startBlockedBookings(deployment, server, POOL_SIZE, send);
  proxy.stall();
  await bookings.releaseLock();
  return { ...bookings, responses: await bookings.responses };
}

// Most of each test is spent waiting for a timeout of the server.
describe('database faults', { concurrency: 3 }, () => {
  for (const fault of ['disconnect', 'stall']) {
    test(`after a ${fault}, requests and /health get 503 until the database is back`, async (context) => {
      const { deployment, proxy, server } = await startProxiedServer(context);
      const [{ token }] = await registerAdventurers(deployment, 1);

      proxy[fault]();
      const [response, healthStatus] = await Promise.all([
        sendRequest(server, '/me', { token }),
        getHealthStatus(server),
      ]);
      proxy.reset();

      assert.deepEqual([response.status, healthStatus], [503, 503]);
      await waitUntilHealthy(server);
    });
  }

  test('a stall in the middle of a query gets 503, and the pool recovers', async (context) => {
    const fixture = await startProxiedServer(context);

    const { responses } = await stallRequests(fixture);
    fixture.proxy.restore();

    assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([503]));
    await waitUntilHealthy(fixture.server);
  });

  test('a stalled instance does not keep a session locked', async (context) => {
    const fixture = await startProxiedServer(context);
    const { adventurers, session } = await stallRequests(fixture, sendWaitlistEntry);

    const response = await retryBooking(fixture.deployment, adventurers[0], session);

    assert.equal(response.status, 201);
  });

  test('a disconnect during a booking run loses and doubles no booking', async (context) => {
    const { deployment, proxy, server } = await startProxiedServer(context);

    const run = await runBookings(deployment, [server], proxy.reset);

    await assertRunIsConsistent(deployment, run);
  });
});
