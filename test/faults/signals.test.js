const assert = require('node:assert/strict');
const { after, before, describe, test } = require('node:test');
const { waitUntil } = require('../../dev/services/waitUntil');
const { assertRunIsConsistent, runBookings, startBlockedBookings } = require('./support/bookings');
const { getHealthStatus } = require('./support/requests');
const { startDeployment } = require('./support/servers');

describe('signals', () => {
  let deployment;

  before(async () => {
    deployment = await startDeployment();
  });
  after(() => deployment.stop());

  test('SIGKILL during a booking run loses and doubles no booking', async () => {
    const server = await deployment.startInstance();

    const run = await runBookings(deployment, [server], async () => {
      process.kill(server.pid, 'SIGKILL');
      await server.exited;
      await deployment.startInstance({}, server.port);
    });

    await assertRunIsConsistent(deployment, run);
  });

  test('SIGTERM completes the requests in progress, then exits with 0', async () => {
    const server = await deployment.startInstance({ DATABASE_MAX_CONNECTIONS: '16' });
    // A burst makes every worker thread open database connections, which the others then share.
    await runBookings(deployment, [server]);
    const bookings = await startBlockedBookings(deployment, server, 3);

    process.kill(server.pid, 'SIGTERM');
    await waitUntil('/health answers 503', async () => (await getHealthStatus(server)) === 503);
    await bookings.releaseLock();

    const statuses = (await bookings.responses).map(({ status }) => status);
    const [exitCode] = await server.exited;
    assert.deepEqual(statuses, [201, 201, 201]);
    assert.equal(exitCode, 0);
  });
});
