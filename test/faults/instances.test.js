const assert = require('node:assert/strict');
const { after, before, describe, test } = require('node:test');
const { getDate } = require('../../dev/seed/dates');
const { waitUntil } = require('../../dev/services/waitUntil');
const { assertRunIsConsistent, runBookings, sendBooking } = require('./support/bookings');
const { createSessions, registerAdventurers } = require('./support/builders');
const { sendRequest } = require('./support/requests');
const { startDeployment } = require('./support/servers');

describe('two instances on one database', () => {
  let deployment;
  let servers;

  before(async () => {
    deployment = await startDeployment({ DEMAND_SCHEDULE: '* * * * * *' });
    servers = [deployment, await deployment.startInstance()];
  });
  after(() => deployment.stop());

  test('no session is oversold', async () => {
    await assertRunIsConsistent(deployment, await runBookings(deployment, servers));
  });

  test('one key sent to both makes one booking', async () => {
    const [adventurer] = await registerAdventurers(deployment, 1);
    const [session] = await createSessions(deployment);

    const [first, second] = await Promise.all(
      servers.map((server) => sendBooking(server, adventurer, session)),
    );

    assert.deepEqual([first.status, second.status], [201, 201]);
    assert.equal(first.body.id, second.body.id);
  });

  test('a session cancelled on both sends each Adventurer one email', async () => {
    const adventurers = await registerAdventurers(deployment, 30);
    const [session] = await createSessions(deployment, { capacity: adventurers.length });
    await Promise.all(adventurers.map((account) => sendBooking(deployment, account, session)));

    const request = { token: session.organizer.token, body: { reason: 'Storm' } };
    await Promise.all(
      servers.map((server) => sendRequest(server, `/sessions/${session.id}/cancel`, request)),
    );
    await waitUntil('the outbox is empty', async () => {
      return (await deployment.runQuery('SELECT FROM outbox')).length === 0;
    });

    assert.deepEqual(
      deployment.mailMessages.map(({ to }) => to).sort(),
      adventurers.map(({ user }) => user.email).sort(),
    );
  });

  test('the demand job scheduled on both counts each Adventurer once', async () => {
    const adventurers = await registerAdventurers(deployment, 3);
    const dates = { startDate: getDate(2), endDate: getDate(2) };
    const area = { lat: 60.39, lng: 5.32, placeName: 'Bergen', radiusKm: 25 };
    const window = { types: ['kayaking'], ...dates, ...area };
    await Promise.all(adventurers.map(({ api }) => api.post('/availability', window)));

    await Promise.all([deployment.runJob('demand'), deployment.runJob('demand')]);

    const cells = await deployment.runQuery('SELECT adventurer_count FROM demand_cells');
    assert.deepEqual(cells, [{ adventurer_count: 3 }]);
    assert.doesNotMatch(deployment.readLog(), /job failed/);
  });

  test('a photo uploaded to one is served by the other', async () => {
    const [adventurer] = await registerAdventurers(servers[0], 1);
    const photo = await adventurer.api.uploadPhoto('lake-mist.jpg');

    const response = await fetch(servers[1].apiUrl + new URL(photo.url).pathname);

    assert.equal((await response.blob()).type, 'image/jpeg');
  });
});
