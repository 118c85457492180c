import { getDate, getDateInWeek } from '../../seed/dates';
import { LONG_TITLE } from '../longestText';
import { scene } from '../scene';

// Seven Peaks Guides runs several sessions on every Thursday.
const BUSY_DATE = getDateInWeek(1, 4);
const BUSY_DAY_PATH = `/sessions/cancel?date=${BUSY_DATE}`;

scene('repeat', async ({ app, capture, seed }) => {
  const activityId = seed.activityIds['Ulriken Sunrise Hike'];
  await app.open(`/sessions/new?activityId=${activityId}`, { account: seed.organizer });
  await app.press('Repeat weekly');
  await app.press('Saturday');
  await app.scrollTo(/^\d+ sessions$/);
  await capture();
  await app.press(/^Until/);
  await app.confirmPicker(getDate(4000));
  await app.scrollTo(/^You can add up to/);
  await capture('too many');
});

scene('series roster', async ({ app, capture, seed }) => {
  await app.open(`/sessions/${seed.sessionIds.inSeries}`, { account: seed.organizer });
  await capture();
  await app.press('Change walk-in guests');
  await capture('walk-ins');
  await app.press('Close');
  await app.press('Cancel session');
  await capture('cancel');
  await app.press('Following sessions too');
  await capture('cancel following');
});

scene('storm day', async ({ app, capture, seed }) => {
  await app.open('/schedule', { account: seed.organizer });
  await app.press('Next week');
  await app.press(/^Thursday/);
  await capture('calendar');
  await app.press('Cancel sessions on this day');
  await capture();
  await app.press('Select all');
  await capture('selected');
  await app.press(/^Cancel \d+ sessions/);
  await capture('confirm');
});

scene('storm day longest and offline', async ({ app, capture, seed }) => {
  await app.network.patch('GET /rosters', (page) => ({
    ...page,
    items: page.items.map((session) => ({ ...session, activityTitle: LONG_TITLE })),
  }));
  await app.open(BUSY_DAY_PATH, { account: seed.organizer });
  await app.press('Select all');
  await app.network.goOffline();
  await capture();
});

scene('storm day empty', async ({ app, capture, seed }) => {
  await app.open(`/sessions/cancel?date=${getDate(-2)}`, { account: seed.organizer });
  await capture();
});

scene('storm day loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /rosters');
  await app.open(BUSY_DAY_PATH, { account: seed.organizer });
  await capture();
});

scene('storm day error', async ({ app, capture, seed }) => {
  await app.network.fail('GET /rosters', { status: 429 });
  await app.open(BUSY_DAY_PATH, { account: seed.organizer });
  await capture();
});

scene('cancelled trip', async ({ app, capture, seed }) => {
  await app.open(`/bookings/${seed.bookingIds.cancelled}`, { account: seed.adventurer });
  await app.scrollTo('Book another date');
  await capture();
});
