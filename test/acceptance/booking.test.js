import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import {
  createBooking,
  createSession,
  publishActivity,
  registerAdventurer,
  registerOrganizer,
} from '../support/builders';
import { openTab, press } from '../support/interactions';
import { dropResponses, getRequests, goOffline } from '../support/network';
import { renderApp } from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

/** "Dawn Ridge Hike" at €45 with one session of 4 places, of which others hold `bookedCount`. */
async function createListing({ bookedCount = 0 } = {}) {
  const [organizer, adventurer] = await Promise.all([registerOrganizer(), registerAdventurer()]);
  const activity = await publishActivity(organizer);
  const session = await createSession(organizer, activity, { capacity: 4 });
  if (bookedCount > 0) await createBooking(await registerAdventurer(), session, bookedCount);
  return { organizer, adventurer, activity, session };
}

function openActivity({ adventurer, activity }) {
  return renderApp({ account: adventurer, path: `/activities/${activity.id}` });
}

async function openBookingSheet(listing) {
  await openActivity(listing);
  await press('Book');
}

async function fetchBookings(adventurer) {
  return (await adventurer.api.get('/bookings')).items;
}

test('check 4: 3 booked places show in Trips and as 3 of 4 filled on the roster', async () => {
  const listing = await createListing();
  await openBookingSheet(listing);

  await press('More participants');
  await press('More participants');
  await press('Book 3 places');
  expect(await screen.findByText('Pay €135 to Ridge Trails Co directly')).toBeOnTheScreen();

  await renderApp({ account: listing.adventurer });
  await openTab('Profile');
  expect(await screen.findByRole('button', { name: /3 places$/ })).toHaveTextContent(
    /Dawn Ridge Hike/,
  );

  await renderApp({ account: listing.organizer, path: '/schedule' });
  const dayTestId = `day-${listing.session.localStart.slice(0, 10)}`;
  await screen.findByRole('button', { name: 'Next week' });
  if (!screen.queryByTestId(dayTestId)) await press('Next week');
  await press(/Dawn Ridge Hike.*3 of 4 filled/);
  expect(await screen.findByText('Maya Keller')).toBeOnTheScreen();
  expect(screen.getByText('3 of 4 filled')).toBeOnTheScreen();
});

test('check 5: 2 places are refused when 1 is left, and the picker then offers at most 1', async () => {
  const listing = await createListing();
  await openBookingSheet(listing);
  await press('More participants');
  await createBooking(await registerAdventurer(), listing.session, 3);

  await press('Book 2 places');

  expect(await screen.findByText('This session just filled up')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'More participants' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Book 1 place' })).toBeEnabled();
  expect(await fetchBookings(listing.adventurer)).toEqual([]);
});

test('the picker stops at the places that are left', async () => {
  await openBookingSheet(await createListing({ bookedCount: 3 }));

  expect(await screen.findByRole('button', { name: 'More participants' })).toBeDisabled();
});

test('a booking gives a haptic', async () => {
  await openBookingSheet(await createListing());
  notificationAsync.mockClear();

  await press('Book 1 place');

  await screen.findByText('1 place confirmed');
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('a booked session leads to its trip', async () => {
  await openBookingSheet(await createListing());

  await press('Book 1 place');
  await press('Done');
  await press('View trip');

  expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
});

test('a retry after a timeout repeats the idempotency key and books once', async () => {
  const listing = await createListing();
  await openBookingSheet(listing);
  const restoreResponses = dropResponses('POST /bookings');
  await press('Book 1 place');
  await screen.findByText(/You won't be booked twice/);
  restoreResponses();

  await press('Try again');

  expect(await screen.findByText('1 place confirmed')).toBeOnTheScreen();
  const keys = getRequests('POST /bookings').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(await fetchBookings(listing.adventurer)).toHaveLength(1);
});

test('a changed price is shown and has to be confirmed', async () => {
  const listing = await createListing();
  await openBookingSheet(listing);
  await listing.organizer.api.patch(`/activities/${listing.activity.id}`, { pricePerPerson: '52' });

  await press('Book 1 place');
  expect(await screen.findByText(/New price per person: €52/)).toBeOnTheScreen();
  expect(await fetchBookings(listing.adventurer)).toEqual([]);

  await press('Book 1 place');
  expect(await screen.findByText('Pay €52 to Ridge Trails Co directly')).toBeOnTheScreen();
});

test('a session that was booked on another phone is not booked again', async () => {
  const listing = await createListing();
  await openBookingSheet(listing);
  await createBooking(listing.adventurer, listing.session);

  await press('Book 1 place');

  expect(await screen.findByText("You've already booked this session")).toBeOnTheScreen();
});

test('a full session offers an availability window for its type and place', async () => {
  await openActivity(await createListing({ bookedCount: 4 }));

  await press('Add availability');

  expect(await screen.findByRole('checkbox', { name: 'Hiking', checked: true })).toBeOnTheScreen();
  expect(screen.getByText('Fløyen, Bergen')).toBeOnTheScreen();
});

test('booking is disabled offline', async () => {
  await openBookingSheet(await createListing());

  await goOffline();

  expect(screen.getByRole('button', { name: 'Book 1 place' })).toBeDisabled();
});
