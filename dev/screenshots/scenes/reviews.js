import { scene } from '../scene';

const getListRoute = (seed) => `/companies/${seed.organizer.user.companyId}/reviews`;

scene('list', async ({ app, capture, seed }) => {
  await app.open(getListRoute(seed), { account: seed.adventurer });
  await capture();
  await app.network.goOffline();
  await capture('offline');
});

scene('list empty', async ({ app, capture, seed }) => {
  const activityId = seed.activityIds['Full Moon Snowshoe Walk'];
  await app.open(`/activities/${activityId}/reviews`, { account: seed.organizer });
  await capture();
});

scene('list loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /companies/*/reviews');
  await app.open(getListRoute(seed), { account: seed.adventurer });
  await capture();
});

scene('write', async ({ app, capture, seed }) => {
  await app.network.fail('POST /reviews');
  await app.open(`/bookings/${seed.bookingIds.unreviewed}/review`, { account: seed.adventurer });
  await app.press('Post review');
  await capture('without stars');
  await app.press('4 stars');
  await app.fill('Your review', 'Calm water, a patient guide and hot cocoa on the way back.');
  await app.press('Post review');
  await capture('error');
});

scene('edit', async ({ app, capture, seed }) => {
  await app.open(`/bookings/${seed.bookingIds.reviewed}/review`, { account: seed.adventurer });
  await capture();
  await app.press('Delete review');
  await capture('delete');
  await app.press('Keep it');
  await app.network.goOffline();
  await capture('offline');
});

scene('trip not completed', async ({ app, capture, seed }) => {
  await app.open(`/bookings/${seed.bookingIds.upcoming}/review`, { account: seed.adventurer });
  await capture();
});
