import { screen } from '@testing-library/react-native';

import {
  createBookingFixture,
  createBooking,
  createSession,
  getDateInDays,
  publishActivity,
  registerAdventurer,
  registerOrganizer,
} from '../support/builders';
import { fillFields, pickValue, press } from '../support/interactions';
import { dropResponses } from '../support/network';
import { renderApp } from '../support/renderApp';

const EVERY_DAY = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

async function createOrganizerWithActivity() {
  const organizer = await registerOrganizer();
  return { organizer, activity: await publishActivity(organizer) };
}

async function listSessionValues(organizer, field) {
  const { items } = await organizer.api.get('/sessions');
  return items.map((session) => session[field]);
}

/** Fills in Add session for three weekly sessions, the first in five days. */
async function enterWeeklySeries() {
  const { organizer } = await createOrganizerWithActivity();
  await renderApp({ account: organizer, path: '/schedule' });
  await press('Add session');
  await pickValue('Date', getDateInDays(5));
  await press('Repeat weekly', 'switch');
  await pickValue('Until', getDateInDays(20));
  return organizer;
}

test('a weekly series is saved with the previewed number of sessions', async () => {
  const organizer = await enterWeeklySeries();

  expect(screen.getByText('3 sessions')).toBeOnTheScreen();
  await press('Save 3 sessions');

  await screen.findByRole('button', { name: 'Next week' });
  expect(await listSessionValues(organizer, 'localStart')).toEqual(
    [5, 12, 19].map((dayCount) => `${getDateInDays(dayCount)}T09:00`),
  );
});

test('saving again after a timeout creates no duplicates', async () => {
  const organizer = await enterWeeklySeries();
  const restoreResponses = dropResponses('POST /sessions');
  await press('Save 3 sessions');
  await screen.findByRole('alert');
  restoreResponses();

  await press('Save 3 sessions');

  await screen.findByRole('button', { name: 'Next week' });
  expect(await listSessionValues(organizer, 'id')).toHaveLength(3);
});

test('cancelling this and following states the consequence and keeps earlier sessions', async () => {
  const { organizer, activity } = await createOrganizerWithActivity();
  await createSession(organizer, activity, {
    localStart: `${getDateInDays(5)}T09:00`,
    repeat: { weekdays: EVERY_DAY, endDate: getDateInDays(7) },
  });
  const [, secondId, thirdId] = await listSessionValues(organizer, 'id');
  await createBooking(await registerAdventurer(), { id: thirdId });
  await renderApp({ account: organizer, path: `/sessions/${secondId}` });

  await press('Cancel session');
  await press('Following sessions too', 'switch');
  expect(await screen.findByText(/2 sessions and 1 booking will be cancelled/)).toBeOnTheScreen();
  await press('Cancel this and following');

  await screen.findByText('You cancelled this session');
  expect(await listSessionValues(organizer, 'status')).toEqual([
    'scheduled',
    'cancelled',
    'cancelled',
  ]);
});

test('the selected sessions of a day are cancelled with one reason', async () => {
  const { organizer, activity } = await createOrganizerWithActivity();
  const date = getDateInDays(5);
  const addSession = (time, capacity) =>
    createSession(organizer, activity, { localStart: `${date}T${time}`, capacity });
  await createBooking(await registerAdventurer(), await addSession('09:00', 4));
  await addSession('12:00', 4);
  await addSession('18:00', 9);
  await renderApp({ account: organizer, path: `/sessions/cancel?date=${date}` });

  await press('Select all');
  await press(/0 of 9 filled/, 'checkbox');
  await press('Cancel 2 sessions');
  await fillFields({ Reason: 'Storms.' });
  await press('Yes, cancel');

  await screen.findByRole('tab', { name: /^Calendar/ });
  expect(await listSessionValues(organizer, 'cancellationReason')).toEqual([
    'Storms.',
    'Storms.',
    null,
  ]);
});

test('a cancelled trip leads to booking the next session', async () => {
  const { organizer, adventurer, activity, session, booking } = await createBookingFixture();
  const nextSession = await createSession(organizer, activity, {
    localStart: `${getDateInDays(30)}T09:00`,
  });
  await organizer.api.post('/sessions/cancel', { sessionIds: [session.id] });
  await renderApp({ account: adventurer, path: `/bookings/${booking.id}` });

  await press(/^Book .* places left$/);
  await press('Book 1 place');

  await screen.findByText(/^Pay .* directly$/);
  expect(await organizer.api.get(`/sessions/${nextSession.id}`)).toMatchObject({ booked: 1 });
});

test('walk-in guests take places on the roster', async () => {
  const { organizer, activity } = await createOrganizerWithActivity();
  const session = await createSession(organizer, activity, { capacity: 4 });
  await renderApp({ account: organizer, path: `/sessions/${session.id}` });

  await press('Add walk-in guests');
  await press('More walk-in guests');
  await press('More walk-in guests');
  await press('Save');

  expect(await screen.findByText('2 of 4 filled')).toBeOnTheScreen();
});
