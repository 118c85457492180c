import { LONG_TITLE } from '../longestText';
import { scene } from '../scene';

/** Kind, title, body, age and whether it has been read. */
const EVENTS = [
  [
    'availability_match',
    'A match for your free days',
    'Gorge Kayak Run, Sat 24 Jul, 9 km from Bergen',
    '12 min',
    false,
  ],
  [
    'session_changed',
    'Session changed',
    'Dawn Ridge Hike now starts Sat 17 Jul, 06:00 instead of Sat 17 Jul, 05:30.',
    '2 h',
    false,
  ],
  [
    'session_cancelled',
    'Session cancelled',
    'Via Ferrata Basics, Sun 11 Jul, 14:00. “Storms forecast all afternoon.”',
    '1 day',
    true,
  ],
  [
    'new_activity',
    'New from Ridge Trails Co',
    'Summit Bivouac Under the Stars',
    '1 day 1 min',
    true,
  ],
  [
    'booking_confirmed',
    'Booking confirmed',
    'Sunset Lake Paddle, Sat 24 Jul, 18:30, 2 places',
    '6 days',
    true,
  ],
];

async function openWithEvents({ app, backend }, events, settings) {
  const account = await backend.register({ role: 'adventurer' });
  for (const event of events) {
    await backend.runQuery(
      `INSERT INTO notifications (user_id, target_id, kind, title, body, created_at, read)
       VALUES ($1, gen_random_uuid(), $2, $3, $4, now() - $5::interval, $6)`,
      [account.user.id, ...event],
    );
  }
  await app.open('/notifications', { account, settings });
}

scene('content', async ({ app, backend, capture }) => {
  await openWithEvents({ app, backend }, EVENTS);
  await capture();
  await app.press('Push notifications');
  await capture('push off');
  await app.network.fail('PATCH /me');
  await app.press('Push notifications');
  await capture('toggle failed');
  await app.network.goOffline();
  await capture('offline');
  await app.press('Profile');
  await capture('tab badge');
});

scene('longest text and blocked', async ({ app, backend, capture }) => {
  const events = Array(12).fill([
    'new_activity',
    `New from ${LONG_TITLE}`,
    LONG_TITLE,
    '1 min',
    false,
  ]);
  await openWithEvents({ app, backend }, events, { notificationPermission: 'blocked' });
  await capture();
});

scene('empty and unasked', async ({ app, backend, capture }) => {
  await openWithEvents({ app, backend }, [], { notificationPermission: 'undetermined' });
  await capture();
});

scene('loading', async ({ app, backend, capture }) => {
  await app.network.hold('GET /(notifications|me)');
  await openWithEvents({ app, backend }, []);
  await capture();
});

scene('error', async ({ app, backend, capture, page }) => {
  await app.network.fail('GET /notifications');
  await openWithEvents({ app, backend }, []);
  await page.getByText("We couldn't load").waitFor();
  await capture();
});

scene('target gone', async ({ app, backend, capture }) => {
  await openWithEvents({ app, backend }, EVENTS);
  await app.press(/Session changed/);
  await capture();
});
