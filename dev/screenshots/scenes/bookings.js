import { LONG_TITLE } from '../longestText';
import { scene } from '../scene';

const HIKE = 'Ulriken Sunrise Hike';

function buildSheetPath(seed, sessionName) {
  return `/activities/${seed.activityIds[HIKE]}?sessionId=${seed.sessionIds[sessionName]}&book=1`;
}

function lengthenTitle(booking) {
  return { ...booking, activity: { ...booking.activity, title: LONG_TITLE, coverPhoto: null } };
}

scene('sheet', async ({ app, capture, seed, backend }) => {
  const account = await backend.register({ role: 'adventurer' });
  const session = await seed.organizer.api.post('/sessions', {
    activityId: seed.activityIds[HIKE],
    localStart: `${new Date().getFullYear() + 1}-07-17T05:30`,
    durationMin: 240,
    capacity: 3,
  });
  await app.open(`/activities/${session.activityId}?sessionId=${session.id}&book=1`, { account });
  await app.press('More participants');
  await capture();
  await app.press('Book 2 places');
  await capture('confirmed');
  await app.press('Done');
  await app.scrollTo('Show more dates');
  await capture('already booked');
});

scene('sheet refused', async ({ app, capture, seed }) => {
  const sessionFull = { status: 409, code: 'session_full', detail: 'This session just filled up' };
  await app.open(buildSheetPath(seed, 'nearlyFull'), { account: seed.adventurer });
  await app.press('More participants');
  await app.network.fail('POST /bookings', { ...sessionFull, remainingCapacity: 1 });
  await app.press('Book 2 places');
  await capture('too few places');
  await app.network.fail('POST /bookings', {
    status: 409,
    code: 'price_changed',
    pricePerPerson: '690',
  });
  await app.press('Book 1 place');
  await capture('new price');
  await app.network.fail('POST /bookings', { ...sessionFull, remainingCapacity: 0 });
  await app.press('Book 1 place');
  await capture('full');
});

scene('session list', async ({ app, capture, seed, backend }) => {
  const account = await backend.register({ role: 'adventurer' });
  await app.open(buildSheetPath(seed, 'full'), { account });
  await app.scrollTo('Upcoming sessions');
  await capture('full');
});

scene('trips', async ({ app, capture, seed }) => {
  await app.open('/profile', { account: seed.adventurer });
  await capture(undefined, { isTall: true });
  await app.scrollTo('Morning Mist Kayak');
  await app.network.goOffline();
  await capture('offline');
});

scene('trips longest', async ({ app, capture, seed }) => {
  await app.network.patch('GET /bookings', (page) => ({
    ...page,
    items: page.items.map(lengthenTitle),
  }));
  await app.open('/profile', { account: seed.adventurer });
  await capture(undefined, { isTall: true });
});

scene('trips empty', async ({ app, capture, backend }) => {
  await app.open('/profile', { account: await backend.register({ role: 'adventurer' }) });
  await capture();
});

scene('trips loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /bookings');
  await app.open('/profile', { account: seed.adventurer });
  await capture();
});

scene('trips error', async ({ app, capture, seed }) => {
  await app.network.fail('GET /bookings', { status: 429 });
  await app.open('/profile', { account: seed.adventurer });
  await capture();
});

scene('trip', async ({ app, capture, seed }) => {
  await app.open(`/bookings/${seed.bookingIds.upcoming}`, { account: seed.adventurer });
  await capture(undefined, { isTall: true });
  await app.press('Change party size');
  await capture('party size');
  await app.press('Close');
  await app.press(/^Phone and note/);
  await capture('phone and note');
  await app.press('Close');
  await app.press('Cancel booking');
  await capture('cancel');
  await app.press('Keep booking');
  await app.network.goOffline();
  await app.scrollTo("You're offline");
  await capture('offline');
});

for (const state of ['cancelled', 'unreviewed', 'reviewed']) {
  scene(`trip ${state}`, async ({ app, capture, seed }) => {
    await app.open(`/bookings/${seed.bookingIds[state]}`, { account: seed.adventurer });
    await capture();
  });
}

scene('trip gone', async ({ app, capture, seed }) => {
  await app.open(`/bookings/${crypto.randomUUID()}`, { account: seed.adventurer });
  await capture();
});
