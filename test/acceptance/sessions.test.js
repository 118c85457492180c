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
import { goOffline } from '../support/network';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';

async function createBookedSession(participants, sessionFields) {
  const organizer = await registerOrganizer();
  const session = await createSession(organizer, await publishActivity(organizer), sessionFields);
  await createBooking(await registerAdventurer(), session, participants);
  return { organizer, path: `/sessions/${session.id}` };
}

async function openAddSession() {
  const organizer = await registerOrganizer();
  await publishActivity(organizer);
  await renderApp({ account: organizer, path: '/schedule' });
  await press('Add session');
  return organizer;
}

test('check 6: a capacity of 2 with 3 places booked shows an error and is not saved', async () => {
  const { organizer, path } = await createBookedSession(3, { capacity: 4 });
  await renderApp({ account: organizer, path });

  await press('Edit');
  await fillFields({ Capacity: '2' });
  await press('Save changes');

  expect(
    await screen.findByText('3 places are already booked. Enter 3 or more.'),
  ).toBeOnTheScreen();
  expect(await organizer.api.get(path)).toMatchObject({ capacity: 4 });
});

test('the roster shows a new capacity after saving', async () => {
  const { organizer, path } = await createBookedSession(3, { capacity: 4 });
  await renderApp({ account: organizer, path });

  await press('Edit');
  await fillFields({ Capacity: '6' });
  await press('Save changes');

  expect(await screen.findByText('3 of 6 filled')).toBeOnTheScreen();
});

test('an edit keeps a duration that was changed on another device', async () => {
  const { organizer, path } = await createBookedSession(3, { capacity: 4 });
  await renderApp({ account: organizer, path });
  await press('Edit');
  await fillFields({ Capacity: '6' });

  await organizer.api.patch(path, { durationMin: 45 });
  await press('Save changes');

  await screen.findByText('3 of 6 filled');
  expect(await organizer.api.get(path)).toMatchObject({ durationMin: 45 });
});

test('a session is added at the entered local time', async () => {
  const organizer = await openAddSession();

  await pickValue('Date', getDateInDays(5));
  await pickValue('Start time', '05:30');
  await fillFields({ Capacity: '12' });
  await press('Save session');

  await screen.findByRole('button', { name: 'Next week' });
  const { items } = await organizer.api.get('/sessions');
  expect(items).toMatchObject([{ localStart: `${getDateInDays(5)}T05:30`, capacity: 12 }]);
});

test('a start in the past is refused and the input is kept', async () => {
  await openAddSession();

  await pickValue('Date', getDateInDays(-1));
  await fillFields({ Capacity: '12' });
  await press('Save session');

  expect(await screen.findByText(/That time has already passed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Capacity')).toHaveDisplayValue('12');
});

test('cancelling a session states the consequence and passes the reason on', async () => {
  const { organizer, adventurer, session, booking } = await createBookingFixture();
  await renderApp({ account: organizer, path: `/sessions/${session.id}` });

  await press('Cancel session');
  expect(await screen.findByText(/1 booking will be cancelled/)).toBeOnTheScreen();
  await fillFields({ Reason: 'Storms.' });
  await press('Yes, cancel');

  await screen.findByText('You cancelled this session');
  expect(await adventurer.api.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'cancelled',
    session: { cancellationReason: 'Storms.' },
  });
});

test('a roster of the next two days opens after an offline cold start', async () => {
  const { organizer, path } = await createBookedSession(3, {
    localStart: `${getDateInDays(2)}T09:00`,
  });
  const app = await renderApp({ account: organizer, path: '/schedule' });
  await waitUntilStored('bookingId');
  await goOffline();

  await restartApp(app, { path });

  expect(await screen.findByText('Maya Keller')).toBeOnTheScreen();
});
