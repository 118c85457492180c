import { LONG_TITLE } from '../longestText';
import { scene } from '../scene';

function openActivity(app, seed, account = seed.adventurer) {
  return app.open(`/activities/${seed.activityIds['Ulriken Sunrise Hike']}`, { account });
}

function patchActivity(app, changes) {
  return app.network.patch('GET /activities/*', (activity) => ({ ...activity, ...changes }));
}

scene('content', async ({ app, seed, capture }) => {
  await openActivity(app, seed);
  await capture('', { isTall: true, isWide: true });
  await app.press(/^Photo 1 of/);
  await capture('full-screen photo');
  await app.press('Close');
  await app.scrollTo('Directions');
  await capture('meeting point');
});

scene('offline', async ({ app, seed, capture }) => {
  await openActivity(app, seed);
  await app.network.goOffline();
  await capture();
});

scene('organizer preview', async ({ app, seed, capture }) => {
  await openActivity(app, seed, seed.organizer);
  await capture();
});

scene('archived, no photo, longest text', async ({ app, seed, capture }) => {
  await patchActivity(app, {
    status: 'archived',
    photos: [],
    title: LONG_TITLE,
    placeName: 'The upper car park behind the old Haukeland cable car station, Bergen',
  });
  await openActivity(app, seed);
  await capture('', { isTall: true });
});

scene('loading', async ({ app, seed, capture }) => {
  await app.network.hold('GET /activities/*');
  await openActivity(app, seed);
  await capture();
});

scene('gone', async ({ app, seed, capture }) => {
  await app.network.fail('GET /activities/*', { status: 404, code: 'not_found' });
  await openActivity(app, seed);
  await capture();
});

scene('error', async ({ app, seed, capture }) => {
  await app.network.fail('GET /activities/*');
  await openActivity(app, seed);
  await app.scrollTo("We couldn't load");
  await capture();
});
