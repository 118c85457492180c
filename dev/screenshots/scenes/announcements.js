import { scene } from '../scene';

const LONG_TEXT =
  'The road to the upper car park is closed for repairs, so leave your car by the school. '.repeat(
    5,
  );

scene('send', async ({ app, capture, seed }) => {
  await app.open(`/sessions/${seed.sessionIds.full}`, { account: seed.organizer });
  await capture('roster', { isTall: true });
  await app.press(/^Announcements/);
  await capture();
  await app.fill('Message', LONG_TEXT);
  await app.network.fail('POST /sessions/*/announcements', {
    status: 429,
    detail: 'Too many attempts. Try again in 42 minutes.',
  });
  await app.press(/^Send to/);
  await capture('refused');
  await app.network.goOffline();
  await capture('offline');
});

scene('ended', async ({ app, capture, seed }) => {
  await app.network.patch('GET /sessions/*', (session) => ({
    ...session,
    start: '2020-01-01T06:00:00Z',
    announcements: session.announcements.map((item) => ({ ...item, text: LONG_TEXT })),
  }));
  await app.open(`/sessions/${seed.sessionIds.full}/announcements`, { account: seed.organizer });
  await capture();
});
