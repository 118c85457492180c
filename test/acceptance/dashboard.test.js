import { screen } from '@testing-library/react-native';

import {
  completeSession,
  createBookingFixture,
  publishActivity,
  registerOrganizer,
} from '../support/builders';
import { press } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

test('a new company sees its next step instead of zeros', async () => {
  const organizer = await registerOrganizer();
  await publishActivity(organizer);

  await renderApp({ account: organizer, path: '/dashboard' });

  expect(await screen.findByText('2 of 3 done')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add session' })).toBeOnTheScreen();
  expect(screen.queryByText('Bookings, next 7 days')).toBeNull();
});

test('a new booking opens the roster of its session', async () => {
  const { organizer } = await createBookingFixture();
  await renderApp({ account: organizer, path: '/dashboard' });

  await press(/Maya Keller · 1 place/);

  expect(await screen.findByRole('button', { name: /^Cancel session/ })).toBeOnTheScreen();
});

test('a new review is listed', async () => {
  const { organizer, adventurer, session, booking } = await createBookingFixture();
  await completeSession(session);
  await adventurer.api.post('/reviews', { bookingId: booking.id, stars: 5, text: 'What a view.' });

  await renderApp({ account: organizer, path: '/dashboard' });

  expect(await screen.findByText('What a view.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { organizer } = await createBookingFixture();
  const restoreServer = failRequests('GET /dashboard');
  await renderApp({ account: organizer, path: '/dashboard' });
  await screen.findByText("We couldn't load your dashboard");

  restoreServer();
  await press('Retry');

  expect(await screen.findByText('Places filled this week')).toBeOnTheScreen();
});
