import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';

import { createBookingFixture, registerAdventurer } from '../support/builders';
import { fillFields, press } from '../support/interactions';
import { goOffline } from '../support/network';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';

function openBooking({ adventurer, booking }) {
  return renderApp({ account: adventurer, path: `/bookings/${booking.id}` });
}

function fetchSession({ organizer, session }) {
  return organizer.api.get(`/sessions/${session.id}`);
}

test('an Adventurer without trips is invited to book one', async () => {
  await renderApp({ account: await registerAdventurer(), path: '/profile' });

  expect(await screen.findByText('Book your first adventure')).toBeOnTheScreen();
});

test('changing the party size updates the trip and the session', async () => {
  const fixture = await createBookingFixture();
  await openBooking(fixture);

  await press('Change party size');
  await press('More participants');
  await press('Save');

  expect(await screen.findByText('Pay €90 to Ridge Trails Co directly')).toBeOnTheScreen();
  expect(await fetchSession(fixture)).toMatchObject({ booked: 2 });
});

test('a phone number can be added to a trip after booking', async () => {
  const fixture = await createBookingFixture();
  await openBooking(fixture);

  await press(/^Phone and note/);
  await fillFields({ Phone: '912 34 567' });
  await press('Save');

  expect(await screen.findByText('912 34 567')).toBeOnTheScreen();
  expect(await fetchSession(fixture)).toMatchObject({ roster: [{ phone: '912 34 567' }] });
});

test("a trip is offered to the phone's calendar with its times and meeting point", async () => {
  const fixture = await createBookingFixture();
  const { platform } = await openBooking(fixture);

  await press('Add to calendar');

  expect(platform.addCalendarEvent).toHaveBeenCalledWith({
    title: 'Dawn Ridge Hike',
    start: new Date(fixture.session.start),
    end: addHours(fixture.session.start, 4),
    timeZone: 'Europe/Oslo',
    location: 'Fløyen, Bergen',
  });
});

test('cancelling a trip asks first and frees its places', async () => {
  const fixture = await createBookingFixture();
  await openBooking(fixture);

  await press('Cancel booking');
  await press('Yes, cancel');

  expect(await screen.findByText('You cancelled this booking')).toBeOnTheScreen();
  expect(await fetchSession(fixture)).toMatchObject({ booked: 0 });
});

test('a trip whose session was cancelled shows the reason and offers a window', async () => {
  const fixture = await createBookingFixture();
  await fixture.organizer.api.post(`/sessions/${fixture.session.id}/cancel`, { reason: 'Storms.' });

  await openBooking(fixture);

  expect(await screen.findByText('“Storms.”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add availability' })).toBeOnTheScreen();
});

test('a trip that was only listed opens with its meeting point after an offline cold start', async () => {
  const { adventurer } = await createBookingFixture();
  const app = await renderApp({ account: adventurer, path: '/profile' });
  await waitUntilStored('Dawn Ridge Hike');
  await goOffline();

  await restartApp(app, { path: '/profile' });
  await press(/Dawn Ridge Hike/);

  expect(await screen.findByText('Fløyen, Bergen')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});
