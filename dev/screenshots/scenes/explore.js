import { LONG_TITLE } from '../longestText';
import { scene } from '../scene';

const LOCATION_STATUSES = [
  'undetermined',
  'denied',
  'blocked',
  'servicesOff',
  'timeout',
  'pending',
];

const openExplore = (app, seed, settings) =>
  app.open('/explore', { account: seed.adventurer, settings });

scene('content', async ({ app, seed, capture }) => {
  await openExplore(app, seed);
  await capture(undefined, { isWide: true });
  await app.press(/Nearest first/);
  await capture('list');
});

scene('panned', async ({ app, seed, capture, page }) => {
  await openExplore(app, seed);
  await page.mouse.move(250, 330);
  await page.mouse.down();
  await page.mouse.move(170, 290, { steps: 4 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Search this area' }).waitFor();
  await capture();
});

scene('filters', async ({ app, seed, capture }) => {
  await openExplore(app, seed);
  await app.press('Filters');
  await app.press('Next week');
  await app.press('5 km');
  await capture();

  await app.press('Show activities');
  await app.press('Skiing');
  await capture('no results');
});

scene('town search', async ({ app, seed, capture }) => {
  await openExplore(app, seed);
  await app.press(/^Change place/);
  await capture();
  await app.fill('Town', 'berg');
  await capture('results');
  await app.fill('Town', 'zzzzqq');
  await capture('no match');
  await app.network.fail('GET /geocode', { status: 429 });
  await app.fill('Town', 'voss');
  await capture('error');
});

for (const locationStatus of LOCATION_STATUSES) {
  scene(`location ${locationStatus}`, async ({ app, seed, capture }) => {
    await openExplore(app, seed, { locationStatus });
    await capture();
  });
}

scene('loading', async ({ app, seed, capture }) => {
  await app.network.hold('GET /activities(/pins)?');
  await openExplore(app, seed);
  await capture();
});

scene('error', async ({ app, seed, capture, page }) => {
  await app.network.fail('GET /activities(/pins)?');
  await openExplore(app, seed);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture();
});

scene('pins error', async ({ app, seed, capture, page }) => {
  await app.network.fail('GET /activities/pins');
  await app.network.patch('GET /activities', (body) => ({ ...body, nextCursor: 'next' }));
  await openExplore(app, seed);
  await page.getByRole('button', { name: 'Retry' }).first().waitFor();
  await capture();
});

scene('offline', async ({ app, seed, capture }) => {
  await openExplore(app, seed);
  await app.network.goOffline();
  await capture();
});

scene('no map, longest text', async ({ app, seed, capture }) => {
  await app.network.patch('GET /activities', ({ items: [first, ...others] }) => ({
    items: [
      { ...first, title: LONG_TITLE, coverPhoto: null, pricePerPerson: '12450.50' },
      ...others,
    ],
    nextCursor: null,
  }));
  await openExplore(app, seed, { isMapAvailable: false });
  await capture();
});
