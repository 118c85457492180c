import { scene } from '../scene';

const LONG_NAME =
  'Hardangervidda and Folgefonna Mountain, Glacier and Fjord Guiding Cooperative SA';

scene('content', async ({ app, capture, seed }) => {
  await app.open('/dashboard', { account: seed.organizer });
  await capture('online', { isTall: true, isWide: true });
  await app.network.goOffline();
  await capture('offline');
});

scene('first steps', async ({ app, capture, backend }) => {
  const account = await backend.register({ role: 'organizer', companyName: 'Ridge Trails Co' });
  await account.api.patch(`/companies/${account.user.companyId}`, { currency: 'NOK' });
  await app.open('/dashboard', { account });
  await capture();
});

scene('no bookings and longest name', async ({ app, capture, seed }) => {
  await app.network.patch('GET /dashboard', (dashboard) => ({
    ...dashboard,
    companyName: LONG_NAME,
    week: {
      booked: 0,
      capacity: 0,
      days: dashboard.week.days.map(({ date }) => ({ date, booked: 0, capacity: 0 })),
    },
    upcomingBookingCount: 0,
    newestBookings: [],
    newReviews: [],
  }));
  await app.open('/dashboard', { account: seed.organizer });
  await capture('', { isTall: true });
});

scene('loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /dashboard');
  await app.open('/dashboard', { account: seed.organizer });
  await capture();
});

scene('error', async ({ app, capture, seed, page }) => {
  await app.network.fail('GET /dashboard');
  await app.open('/dashboard', { account: seed.organizer });
  await page.getByText("We couldn't load").waitFor();
  await capture();
});
