import { LONG_TITLE } from '../longestText';
import { scene } from '../scene';

scene('calendar', async ({ app, capture, seed }) => {
  await app.open('/schedule', { account: seed.organizer });
  await capture('week');
  await app.press('Next week');
  await capture('next week', { isTall: true });
  await app.press('Month');
  await capture('month');
  await app.network.goOffline();
  await app.press('Week');
  await capture('offline');
});

scene('calendar longest', async ({ app, capture, seed }) => {
  await app.network.patch('GET /sessions', (page) => ({
    ...page,
    items: page.items.map((session) => ({
      ...session,
      activityTitle: LONG_TITLE,
      timeZone: 'America/Los_Angeles',
    })),
  }));
  await app.open('/schedule', { account: seed.organizer });
  await app.press('Next week');
  await capture();
});

scene('calendar empty', async ({ app, capture, backend }) => {
  const account = await backend.register({ role: 'organizer', companyName: 'Ridge Trails Co' });
  await app.open('/schedule', { account });
  await capture();
  await app.press('Add session');
  await capture('no activities');
});

scene('calendar loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /sessions');
  await app.open('/schedule', { account: seed.organizer });
  await capture();
});

scene('calendar error', async ({ app, capture, seed }) => {
  await app.network.fail('GET /sessions', { status: 429 });
  await app.open('/schedule', { account: seed.organizer });
  await capture();
});

scene('roster', async ({ app, capture, seed }) => {
  await app.open(`/sessions/${seed.sessionIds.nearlyFull}`, { account: seed.organizer });
  await capture();
  await app.press('Cancel session');
  await capture('cancel');
  await app.press('Keep session');
  await app.network.goOffline();
  await capture('offline');
});

for (const state of ['empty', 'cancelled']) {
  scene(`roster ${state}`, async ({ app, capture, seed }) => {
    await app.open(`/sessions/${seed.sessionIds[state]}`, { account: seed.organizer });
    await capture();
  });
}

scene('roster loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /sessions/*');
  await app.open(`/sessions/${seed.sessionIds.empty}`, { account: seed.organizer });
  await capture();
});

scene('edit', async ({ app, capture, seed }) => {
  await app.open(`/sessions/${seed.sessionIds.nearlyFull}/edit`, { account: seed.organizer });
  await app.press(/^Start time/);
  await app.confirmPicker('07:15');
  await app.fill('Capacity', '2');
  await app.press('Save changes');
  await capture('capacity floor');
});

scene('add', async ({ app, capture, seed }) => {
  await app.open('/sessions/new', { account: seed.organizer });
  await capture();
  await app.fill('Capacity', '0');
  await app.press('Save session');
  await capture('invalid');
});

scene('add for demand', async ({ app, capture, seed }) => {
  const activityId = seed.activityIds['Ulriken Sunrise Hike'];
  const path = `/sessions/new?activityId=${activityId}&demandKey=${seed.demandKeys.uncovered}`;
  await app.open(path, { account: seed.organizer });
  await capture();
});
