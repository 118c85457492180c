import { LONG_COMPANY_NAME } from '../longestText';
import { scene } from '../scene';

const getProfileRoute = (organizer) => `/companies/${organizer.user.companyId}`;

scene('set-up', async ({ app, capture, backend }) => {
  const account = await backend.register({ role: 'organizer', companyName: 'Ridge Trails Co' });
  await app.open('/company', { account });
  await capture(null, { isTall: true });
  await app.fill('Contact email', 'ridge.example');
  await app.press('Finish set-up');
  await capture('invalid');
});

scene('tab', async ({ app, capture, seed }) => {
  await app.open('/company', { account: seed.organizer });
  await capture();
  await app.press('Drafts');
  await capture('drafts');
  await app.network.goOffline();
  await capture('offline');
});

scene('tab loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /companies/*');
  await app.open('/company', { account: seed.organizer });
  await capture();
});

scene('longest name without photos', async ({ app, capture, backend }) => {
  const account = await backend.register({ role: 'organizer', companyName: LONG_COMPANY_NAME });
  await account.api.patch(getProfileRoute(account), { currency: 'NOK' });
  await app.open('/company', { account });
  await capture('tab');
  await app.press('Preview');
  await capture('profile');
});

scene('edit', async ({ app, capture, seed, page }) => {
  await app.open('/company-edit', { account: seed.organizer });
  await capture();
  await app.pickPhotos('Change cover photo', ['lake-boats.jpg']);
  await app.pickPhotos(/^(Add|Change) logo$/, ['nuthatch.jpg']);
  await app.press('Preview');
  await capture('preview');
  await app.press('Close');
  await app.network.fail('POST /uploads');
  await app.pickPhotos('Change cover photo', ['autumn-ridge.jpg']);
  await page.getByText('Retry').waitFor();
  await app.network.hold('POST /uploads');
  await app.pickPhotos('Change logo', ['lake-mist.jpg']);
  await capture('failed cover and uploading logo');
});

scene('profile', async ({ app, capture, seed }) => {
  await app.open(getProfileRoute(seed.organizer), { account: seed.adventurer });
  await capture(null, { isTall: true });
  await app.scrollTo('See all');
  await capture('reviews');
  await app.network.goOffline();
  await app.scrollTo("You're offline");
  await capture('offline');
});

scene('profile gone', async ({ app, capture, seed }) => {
  await app.network.fail('GET /companies/*', { status: 404, code: 'not_found' });
  await app.open(getProfileRoute(seed.organizer), { account: seed.adventurer });
  await capture();
});
