import { LONG_COMPANY_NAME } from '../longestText';
import { scene } from '../scene';

const getCompanyRoute = (seed) => `/companies/${seed.organizer.user.companyId}`;
const markHidden = (record) => ({ ...record, isHidden: true });

scene('report', async ({ app, capture, seed }) => {
  await app.network.fail('POST /reports');
  const activityId = seed.activityIds['Ulriken Sunrise Hike'];
  await app.open(`/activities/${activityId}`, { account: seed.adventurer });
  await app.press('Report or block');
  await capture('menu');
  await app.press(/Report this activity/);
  await app.press('Send report');
  await capture('without reason');
  await app.press(/False or misleading/);
  await app.fill('Details', 'The photos show a different mountain.');
  await app.press('Send report');
  await capture('error');
});

scene('block', async ({ app, capture, backend }) => {
  const organizer = await backend.register({ role: 'organizer', companyName: LONG_COMPANY_NAME });
  const account = await backend.register({ role: 'adventurer' });
  await app.open(`/companies/${organizer.user.companyId}`, { account });
  await app.press('Report or block');
  await app.press(/Block Vestlandets/);
  await capture('confirmation');
  await app.press('Block');
  await capture('profile');
  await app.open('/settings/blocked', { account });
  await capture('longest name');
  await app.press(/^Unblock/);
  await capture('list empty');
});

scene('blocked list', async ({ app, capture, seed }) => {
  await app.open('/settings/blocked', { account: seed.adventurer });
  await capture();
  await app.network.goOffline();
  await capture('offline');
});

scene('blocked list loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /blocks');
  await app.open('/settings/blocked', { account: seed.adventurer });
  await capture();
});

scene('blocked list error', async ({ app, capture, seed }) => {
  await app.network.fail('GET /blocks');
  await app.open('/settings/blocked', { account: seed.adventurer });
  await capture();
});

scene('reply', async ({ app, capture, seed }) => {
  await app.open(`${getCompanyRoute(seed)}/reviews`, { account: seed.organizer });
  await capture('list');
  await app.open(`/reviews/${seed.answeredReviewId}/reply`, { account: seed.organizer });
  await capture('form');
  await app.press('Delete reply');
  await capture('delete');
});

scene('answered review', async ({ app, capture, seed }) => {
  await app.open(`/reviews/${seed.answeredReviewId}`, { account: seed.adventurer });
  await capture();
});

scene('hidden review', async ({ app, capture, seed }) => {
  await app.network.patch('GET /reviews/*', markHidden);
  await app.open(`/reviews/${seed.answeredReviewId}`, { account: seed.adventurer });
  await capture();
});

scene('hidden company', async ({ app, capture, seed }) => {
  await app.network.patch('GET /companies/*', markHidden);
  await app.network.patch('GET /activities/*', markHidden);
  await app.open('/company', { account: seed.organizer });
  await capture();
  const activityId = seed.activityIds['Midsummer Meadow Picnic'];
  await app.open(`/listings/${activityId}`, { account: seed.organizer });
  await capture('activity');
});

scene('terms', async ({ app, capture }) => {
  await app.open('/register');
  await app.scrollTo('Terms of use');
  await capture('link');
  await app.press('Terms of use');
  await capture(null, { isTall: true });
});
