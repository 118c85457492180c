import { screen } from '@testing-library/react-native';

import {
  createBookingFixture,
  createSession,
  getDateInDays,
  registerAdventurer,
} from '../support/builders';
import { press } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

/** A session of 4 places, of which another Adventurer holds `bookedCount`. */
async function createListing(bookedCount) {
  const { adventurer, booking, ...listing } = await createBookingFixture();
  const resizeBooking = (participants) =>
    adventurer.api.patch(`/bookings/${booking.id}`, { participants });
  await resizeBooking(bookedCount);
  return { ...listing, resizeBooking, account: await registerAdventurer() };
}

function joinWaitlist({ account, session }, participants) {
  return account.api.post('/waitlist', { sessionId: session.id, participants });
}

async function fetchEntries({ account }) {
  return (await account.api.get('/waitlist')).items;
}

test('a party joins the waitlist of a full session, and the roster counts it', async () => {
  const { account, organizer, activity, session } = await createListing(4);
  await renderApp({ account, path: `/activities/${activity.id}` });

  await press('Join waitlist');
  await press('More participants');
  expect(screen.getByText(/The first to book gets the places/)).toBeOnTheScreen();
  await press('Notify me');
  await screen.findByText('On the waitlist');

  await renderApp({ account: organizer, path: `/sessions/${session.id}` });
  expect(await screen.findByText('1 party on the waitlist, for 2 places')).toBeOnTheScreen();
});

test('a party that is larger than the places left can wait from the booking sheet', async () => {
  const listing = await createListing(3);
  await renderApp({ account: listing.account, path: `/activities/${listing.activity.id}?book=1` });

  await press('Wait for more places');
  await press('Notify me');

  await screen.findByText(/You're on the waitlist for 2 places/);
  expect(await fetchEntries(listing)).toMatchObject([{ participants: 2 }]);
});

test('the notification of an opening leads to booking the whole party', async () => {
  const listing = await createListing(4);
  await joinWaitlist(listing, 2);
  await listing.resizeBooking(1);
  await renderApp({ account: listing.account, path: '/notifications' });

  await press(/There's room for you/);
  await screen.findByText(/There's room for your party/);
  await press('Book');
  await press('Book 2 places');

  expect(await screen.findByText('2 places confirmed')).toBeOnTheScreen();
  expect(await fetchEntries(listing)).toEqual([]);
});

test('an entry is found on Profile and can be left', async () => {
  const listing = await createListing(4);
  await joinWaitlist(listing, 2);
  await renderApp({ account: listing.account, path: '/profile' });

  await press(/Dawn Ridge Hike/);
  await press('Change or leave');
  await press('Leave waitlist');

  expect(await screen.findByText('Fully booked')).toBeOnTheScreen();
  expect(await fetchEntries(listing)).toEqual([]);
});

test('an activity opens on the awaited session, not on an earlier bookable one', async () => {
  const listing = await createListing(4);
  const { account, organizer, activity } = listing;
  await createSession(organizer, activity, { localStart: `${getDateInDays(2)}T09:00` });
  await joinWaitlist(listing, 2);

  await renderApp({ account, path: `/activities/${activity.id}` });

  expect(await screen.findByRole('button', { name: 'Change or leave' })).toBeOnTheScreen();
});

test('entries that fail to load can be retried on Profile', async () => {
  const listing = await createListing(4);
  await joinWaitlist(listing, 2);
  const restoreRequests = failRequests('GET /waitlist', { status: 429 });
  await renderApp({ account: listing.account, path: '/profile' });
  await screen.findByText(/couldn't load your waitlists/);
  restoreRequests();

  await press('Retry');

  expect(await screen.findByText('Dawn Ridge Hike')).toBeOnTheScreen();
});
