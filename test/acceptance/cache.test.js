import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { getMonthRange, getToday } from '../../src/lib/calendarDates';
import {
  createAvailability,
  createBookingFixture,
  createBooking,
  registerAdventurer,
} from '../support/builders';
import { findSelectedTab, openTab, press } from '../support/interactions';
import { failRequests, goOffline, goOnline } from '../support/network';
import { createFakeNotifications } from '../support/platform';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';

/** Notifications are blocked, because scheduling reminders would also load the bookings. */
function openExplore(account) {
  const notifications = createFakeNotifications({ permission: 'blocked' });
  return renderApp({ account, platform: { notifications } });
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('a trip opens after an offline cold start although Profile was never opened', async () => {
  const { adventurer, booking } = await createBookingFixture();
  const app = await openExplore(adventurer);
  await waitUntilStored(booking.id);
  await waitUntilStored('upcoming');
  await goOffline();

  await restartApp(app, { path: '/profile' });
  await press(/Dawn Ridge Hike/);

  expect(await screen.findByText('Fløyen, Bergen')).toBeOnTheScreen();
});

test('the calendar opens after an offline cold start although it was never opened', async () => {
  const adventurer = await registerAdventurer();
  const availability = await createAvailability(adventurer);
  const app = await openExplore(adventurer);
  await waitUntilStored(availability.id);
  await waitUntilStored(getMonthRange(getToday()).from);
  await goOffline();

  await restartApp(app, { path: '/calendar' });

  expect(await screen.findByText('Kayaking · 25 km around Bergen')).toBeOnTheScreen();
  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

test('a screen that was opened offline loads when the connection returns', async () => {
  const { organizer } = await createBookingFixture();
  await goOffline();
  await renderApp({ account: organizer });
  await screen.findByText('Not saved on this phone yet');

  await goOnline();

  expect(await screen.findByText('Maya Keller · 1 place')).toBeOnTheScreen();
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('an immediate cold start shows a booking that was made meanwhile', async () => {
  const { organizer, session, booking } = await createBookingFixture();
  const app = await renderApp({ account: organizer });
  await waitUntilStored(booking.id);
  await createBooking(await registerAdventurer({ displayName: 'Ola Berg' }), session);

  await restartApp(app);

  expect(await screen.findByText('Ola Berg · 1 place')).toBeOnTheScreen();
});

test('returning to a tab a minute later shows a booking that was made meanwhile', async () => {
  const { organizer, session } = await createBookingFixture();
  await renderApp({ account: organizer });
  await screen.findByText('Maya Keller · 1 place');
  await openTab('Demand');
  await findSelectedTab('Demand');
  await createBooking(await registerAdventurer({ displayName: 'Ola Berg' }), session);
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 60_000);

  await openTab('Dashboard');

  expect(await screen.findByText('Ola Berg · 1 place')).toBeOnTheScreen();
});

test('a failed pull to refresh says why and keeps the content', async () => {
  const { organizer } = await createBookingFixture();
  await renderApp({ account: organizer });
  await screen.findByText('Maya Keller · 1 place');
  failRequests('GET /dashboard', {
    status: 429,
    body: { code: 'rate_limited', detail: 'Too many attempts.' },
  });

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByText('Maya Keller · 1 place')).toBeOnTheScreen();
});
