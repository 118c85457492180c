import { scene } from '../scene';

const LIST_ENDPOINTS = ['GET /bookings', 'GET /me/reviews', 'GET /follows'];

async function captureSections(app, capture) {
  await capture('trips');
  await app.press('My Reviews');
  await capture('reviews');
  await app.press('Following');
  await capture('following');
}

scene('content', async ({ app, capture, seed }) => {
  await app.open('/profile', { account: seed.adventurer });
  await captureSections(app, capture);
  await app.network.goOffline();
  await capture('offline');
});

scene('empty with the longest name', async ({ app, capture, backend }) => {
  const displayName = 'Maximiliane Kristiansdottir-Featherstonehaugh';
  const account = await backend.register({ role: 'adventurer', displayName });
  await app.open('/profile', { account });
  await captureSections(app, capture);
});

scene('loading', async ({ app, capture, seed }) => {
  await Promise.all([...LIST_ENDPOINTS, 'GET /me', 'GET /me/statistics'].map(app.network.hold));
  await app.open('/profile', { account: seed.adventurer });
  await app.press('My Reviews');
  await capture();
});

scene('error', async ({ app, capture, seed, page }) => {
  await app.network.fail('GET /follows');
  await app.open('/profile', { account: seed.adventurer });
  await app.press('Following');
  await page.getByText('Retry').waitFor();
  await capture();
});

scene('waitlist error', async ({ app, capture, seed, page }) => {
  await app.network.fail('GET /waitlist');
  await app.open('/profile', { account: seed.adventurer });
  await page.getByText('Retry').waitFor();
  await capture();
});
