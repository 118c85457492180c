const assert = require('node:assert/strict');
const { Client } = require('pg');
const { waitUntil } = require('../../../dev/services/waitUntil');
const { createSessions, registerAdventurers } = require('./builders');
const { sendRequest } = require('./requests');

const RUN_CLIENT_COUNT = 8;
const RUN_SESSION_COUNT = 12;
const RUN_CAPACITY = 6;
const BOOKINGS_BEFORE_FAULT = 20;

/** Books one place. The key depends on the session alone, so a second call is a retry. */
function sendBooking(server, { token }, session) {
  return sendRequest(server, '/bookings', {
    token,
    headers: { 'Idempotency-Key': session.id },
    body: { sessionId: session.id, participants: 1 },
  });
}

/** Retries after a network error or a 503, and resolves to the first other response. */
function retryBooking(server, adventurer, session) {
  return waitUntil('the booking is answered', async () => {
    const response = await sendBooking(server, adventurer, session).catch(() => undefined);
    return response?.status !== 503 && response;
  });
}

/**
 * Has more clients than places book one session after another, and calls `injectFault` partway.
 * Resolves to the sessions and the final response to each booking.
 */
async function runBookings(deployment, servers, injectFault) {
  const adventurers = await registerAdventurers(deployment, RUN_CLIENT_COUNT);
  const options = { count: RUN_SESSION_COUNT, capacity: RUN_CAPACITY };
  const sessions = await createSessions(deployment, options);
  const responses = [];

  async function runClient(adventurer, index) {
    for (const session of sessions) {
      responses.push(await retryBooking(servers[index % servers.length], adventurer, session));
      if (responses.length === BOOKINGS_BEFORE_FAULT) await injectFault?.();
    }
  }
  await Promise.all(adventurers.map(runClient));
  return { sessions, responses };
}

/** Asserts that the run filled each session exactly, with the acknowledged bookings and no other. */
async function assertRunIsConsistent(deployment, { sessions, responses }) {
  const acknowledgedIds = responses
    .filter(({ status }) => status === 201)
    .map(({ body }) => body.id);
  const refusalCodes = responses
    .filter(({ status }) => status !== 201)
    .map(({ body }) => body.code);
  const rows = await deployment.runQuery(
    `SELECT bookings.id, booked,
            (SELECT count(*)::int FROM notifications WHERE target_id = bookings.id) AS notified
     FROM bookings JOIN sessions ON sessions.id = session_id WHERE session_id = ANY ($1)`,
    [sessions.map(({ id }) => id)],
  );

  assert.deepEqual(new Set(refusalCodes), new Set(['session_full']));
  assert.equal(acknowledgedIds.length, RUN_SESSION_COUNT * RUN_CAPACITY);
  assert.deepEqual(rows.map(({ id }) => id).sort(), acknowledgedIds.sort());
  assert.deepEqual(new Set(rows.map(({ booked }) => booked)), new Set([RUN_CAPACITY]));
  assert.deepEqual(new Set(rows.map(({ notified }) => notified)), new Set([1]));
}

/**
 * Sends `count` bookings to `server` and holds each in the middle of a query, behind a lock on the
 * session's row, until `releaseLock`. `responses` is a promise. `send` can replace the booking with
 * another request that locks the session.
 */
async function startBlockedBookings(deployment, server, count, send = sendBooking) {
  const adventurers = await registerAdventurers(deployment, count);
  const [session] = await createSessions(deployment);
  const client = new Client(deployment.settings.DATABASE_URL);
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM sessions WHERE id = $1 FOR UPDATE', [session.id]);

  const responses = Promise.all(adventurers.map((account) => send(server, account, session)));
  await waitUntil(`${count} bookings wait for the lock`, async () => {
    const rows = await deployment.runQuery(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`,
    );
    return rows.length === count;
  });
  return { adventurers, session, responses, releaseLock: () => client.end() };
}

module.exports = {
  assertRunIsConsistent,
  retryBooking,
  runBookings,
  sendBooking,
  startBlockedBookings,
};
