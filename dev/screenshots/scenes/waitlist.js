import { scene } from '../scene';

const HIKE = 'Ulriken Sunrise Hike';

scene('join', async ({ app, capture, seed, backend }) => {
  const account = await backend.register({ role: 'adventurer' });
  const holder = await backend.register({ role: 'adventurer' });
  const session = await seed.organizer.api.post('/sessions', {
    activityId: seed.activityIds[HIKE],
    localStart: `${new Date().getFullYear() + 1}-07-18T05:30`,
    durationMin: 240,
    capacity: 3,
  });
  await holder.api.post('/bookings', { sessionId: session.id, participants: 3 });
  await app.open(`/activities/${session.activityId}?sessionId=${session.id}`, { account });
  await app.scrollTo('Add availability');
  await capture('full');
  await app.press('Join waitlist');
  await app.press('More participants');
  await capture();
  await app.press('Notify me');
  await app.scrollTo('Change or leave');
  await capture('waiting');
  await app.press('Change or leave');
  await capture('change');
  await app.network.goOffline();
  await capture('offline');
});

scene('opening', async ({ app, capture, seed }) => {
  const addRoom = (session) => ({ ...session, remainingCapacity: 2 });
  await app.network.patch('GET /waitlist', (page) => ({
    ...page,
    items: page.items.map((entry) => ({ ...entry, session: addRoom(entry.session) })),
  }));
  await app.network.patch('GET /activities/*/sessions', (page) => ({
    ...page,
    items: page.items.map(addRoom),
  }));
  await app.open('/profile', { account: seed.adventurer });
  await app.scrollTo('Be the first to book');
  await capture('profile');
  await app.press(/Be the first to book/);
  await capture();
  await app.press('Book');
  await capture('sheet');
  await app.press('Add a phone number or note');
  await app.fill('Phone', '123');
  await app.press('Book 2 places');
  await capture('invalid phone');
});
