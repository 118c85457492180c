import { randomUUID } from 'node:crypto';

import { scene } from '../scene';

// The error and loading states of the routes whose own scene files do not cover them.

const getListingPath = (seed) => `/listings/${seed.activityIds['Ulriken Sunrise Hike']}`;
const getCompanyPath = (seed) => `/companies/${seed.organizer.user.companyId}`;
// A seeded booking or window would open from the cached list, without its own request.
const getBookingPath = () => `/bookings/${randomUUID()}`;
const getWindowPath = () => `/availability/${randomUUID()}`;
const getSessionPath = (seed) => `/sessions/${seed.sessionIds.empty}`;

/** Title, role, the endpoint that fails, and the route. */
const ROUTES = [
  ['trip', 'adventurer', '/bookings/*', getBookingPath],
  ['review form', 'adventurer', '/bookings/*', () => `${getBookingPath()}/review`],
  [
    'review list',
    'adventurer',
    '/companies/*/reviews',
    (seed) => `${getCompanyPath(seed)}/reviews`,
  ],
  ['company profile', 'adventurer', '/companies/*', getCompanyPath],
  ['availability', 'adventurer', '/availability/*', getWindowPath],
  ['edit availability', 'adventurer', '/availability/*', () => `${getWindowPath()}/edit`],
  ['company tab', 'organizer', '/companies/*', () => '/company'],
  ['edit storefront', 'organizer', '/companies/*', () => '/company-edit'],
  ['edit activity', 'organizer', '/activities/*', (seed) => `${getListingPath(seed)}/edit`],
  ['roster', 'organizer', '/sessions/*', getSessionPath],
  ['edit session', 'organizer', '/sessions/*', (seed) => `${getSessionPath(seed)}/edit`],
  ['announcements', 'organizer', '/sessions/*', (seed) => `${getSessionPath(seed)}/announcements`],
  ['reply', 'organizer', '/reviews/*', (seed) => `/reviews/${seed.answeredReviewId}/reply`],
  ['own review', 'adventurer', '/reviews/*', (seed) => `/reviews/${seed.answeredReviewId}`],
  ['proposals', 'organizer', '/proposals', () => '/proposals'],
];

for (const [title, role, endpoint, getPath] of ROUTES) {
  scene(title, async ({ app, capture, seed }) => {
    // The app does not retry a 429 by itself, so the error shows at once.
    await app.network.fail(`GET ${endpoint}`, { status: 429 });
    await app.open(getPath(seed), { account: seed[role] });
    await capture('error');
    await app.network.hold(`GET ${endpoint}`);
    await app.press('Retry');
    await capture('loading');
  });
}

scene('offline without a saved copy', async ({ app, capture, seed }) => {
  await app.network.hold('GET /bookings/*');
  await app.open(getBookingPath(), { account: seed.adventurer });
  await app.network.goOffline();
  await capture();
});
