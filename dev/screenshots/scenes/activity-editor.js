import { LONG_TITLE } from '../longestText';
import { scene } from '../scene';

const getListingPath = (seed, title) => `/listings/${seed.activityIds[title]}`;

scene('post', async ({ app, capture, seed }) => {
  await app.open('/listings/new', { account: seed.organizer });
  await capture('empty', { isTall: true });
  await app.press('Publish');
  await capture('invalid');
  await app.fill('Title', LONG_TITLE);
  await app.press('Back');
  await capture('discard');
  await app.press('Keep editing');
  await app.network.goOffline();
  await capture('offline');
});

scene('post for demand', async ({ app, capture, seed, page }) => {
  const path = `/listings/new?demandKey=${seed.demandKeys.uncovered}`;
  await app.open(path, { account: seed.organizer });
  await app.pickPhotos('Add photos', ['forest-gorge.jpg']);
  await page.getByRole('button', { name: 'Publish', disabled: false }).waitFor();
  await app.network.fail('POST /uploads');
  await app.pickPhotos('Add photos', ['lake-dawn.jpg']);
  await app.fill('Title', 'Gorge Kayak Run');
  await app.fill('Price per person', '580');
  await app.scrollTo('Answering');
  await capture('filled', { isTall: true });
  await app.press('Remove photo 2');
  await app.press(/^Meeting point/);
  await app.fill('Town', 'oslo');
  await app.press(/^Oslo\s*Oslo/);
  await capture('not covering');
});

scene('post before set-up', async ({ app, capture, backend }) => {
  await app.open('/listings/new', { account: await backend.register({ role: 'organizer' }) });
  await capture();
  await app.press('Set up company');
  await capture('company form');
});

scene('post loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /companies/*');
  await app.open('/listings/new', { account: seed.organizer });
  await capture();
});

scene('published', async ({ app, capture, seed }) => {
  await app.open(getListingPath(seed, 'Ulriken Sunrise Hike'), { account: seed.organizer });
  await capture('content', { isTall: true });
  await app.press('Archive activity');
  await capture('archive');
  await app.press('Not now');
  await app.press('Edit activity');
  await capture('edit');
  await app.fill('Place name', 'Montana hostel');
  await capture('new meeting point');
});

scene('without sessions and longest title', async ({ app, capture, seed }) => {
  await app.network.respondEmpty('GET /activities/*/sessions');
  await app.network.patch('GET /activities/*', (activity) => ({ ...activity, title: LONG_TITLE }));
  await app.open(getListingPath(seed, 'Isdalen Gorge Walk'), { account: seed.organizer });
  await capture();
});

scene('draft', async ({ app, capture, seed }) => {
  await app.open(getListingPath(seed, 'Full Moon Snowshoe Walk'), { account: seed.organizer });
  await capture();
  await app.network.goOffline();
  await capture('offline');
});

scene('archived', async ({ app, capture, seed }) => {
  await app.open(getListingPath(seed, 'Midsummer Meadow Picnic'), { account: seed.organizer });
  await capture();
});

scene('listing error', async ({ app, capture, seed, page }) => {
  await app.network.fail('GET /activities/*');
  await app.open(getListingPath(seed, 'Ulriken Sunrise Hike'), { account: seed.organizer });
  await page.getByText("We couldn't load").waitFor();
  await capture();
});
