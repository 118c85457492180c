import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createBooking,
  createBookingFixture,
  createSession,
  getDateInDays,
  registerAdventurer,
} from '../support/builders';
import { fillFields, press } from '../support/interactions';
import { dropResponses, goOffline } from '../support/network';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';

function openRoster({ organizer, session }) {
  return renderApp({ account: organizer, path: `/sessions/${session.id}` });
}

async function openContactFields({ activity }) {
  const account = await registerAdventurer({ displayName: 'Åse Øvrebø' });
  await renderApp({ account, path: `/activities/${activity.id}?book=1` });
  await press('Add a phone number or note');
}

test('a note and a phone number from the booking sheet reach the roster, which can call', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const fixture = await createBookingFixture();
  await openContactFields(fixture);
  await fillFields({ Phone: '+47 912 34 567', Note: 'Nut allergy' });
  await press('Book 1 place');
  await screen.findByText('1 place confirmed');

  await openRoster(fixture);
  await press('Call Åse Øvrebø');

  expect(screen.getByText('“Nut allergy”')).toBeOnTheScreen();
  expect(openUrl).toHaveBeenCalledWith('tel:+4791234567');
});

test('an invalid phone number is refused under its field and the note is kept', async () => {
  await openContactFields(await createBookingFixture());
  await fillFields({ Phone: '123', Note: 'Nut allergy' });

  await press('Book 1 place');

  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Nut allergy')).toBeOnTheScreen();
});

test('the roster is shared as CSV, also offline', async () => {
  const fixture = await createBookingFixture();
  const contact = { phone: '+47 912 34 567', note: '=1+1' };
  await fixture.adventurer.api.put(`/bookings/${fixture.booking.id}/contact`, contact);
  const { platform } = await openRoster(fixture);
  await screen.findByText('Maya Keller');
  await goOffline();

  await press('Share roster as a spreadsheet');

  const [{ content }] = platform.shareFile.mock.lastCall;
  expect(content).toContain(`"Maya Keller",1,"'+47 912 34 567","'=1+1",45,"EUR"`);
});

test('offline, a roster shows a booking that was prefetched after its last opening', async () => {
  const { organizer, activity } = await createBookingFixture();
  const session = await createSession(organizer, activity, {
    localStart: `${getDateInDays(1)}T12:00`,
  });
  const app = await openRoster({ organizer, session });
  await waitUntilStored(`detail\\",\\"${session.id}`);
  await createBooking(await registerAdventurer({ displayName: 'Ola Berg' }), session);
  await restartApp(app);
  await waitUntilStored('Ola Berg');
  await goOffline();

  await restartApp(app, { path: `/sessions/${session.id}` });

  expect(await screen.findByText('Ola Berg')).toBeOnTheScreen();
});

test('a note that is added before the retry of a timed-out booking is saved', async () => {
  const fixture = await createBookingFixture();
  await openContactFields(fixture);
  const restoreResponses = dropResponses('POST /bookings');
  await press('Book 1 place');
  await screen.findByText(/You won't be booked twice/);
  restoreResponses();

  await fillFields({ Note: 'Nut allergy' });
  await press('Try again');
  await screen.findByText('1 place confirmed');

  const { roster } = await fixture.organizer.api.get(`/sessions/${fixture.session.id}`);
  expect(roster.map(({ note }) => note)).toContain('Nut allergy');
});

test('an announcement from the roster is readable on the trip after an offline cold start', async () => {
  const text = 'Meet at the upper car park';
  const fixture = await createBookingFixture();
  await openRoster(fixture);
  await press(/^Announcements/);
  await fillFields({ Message: text });
  await press('Send to 1 booking');
  await screen.findByText(text);

  const app = await renderApp({ account: fixture.adventurer, path: '/profile' });
  await waitUntilStored(text);
  await goOffline();
  await restartApp(app, { path: `/bookings/${fixture.booking.id}` });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a refused announcement shows the reason and keeps its text', async () => {
  const { organizer, session } = await createBookingFixture();
  for (const text of ['One', 'Two', 'Three', 'Four', 'Five']) {
    await organizer.api.post(`/sessions/${session.id}/announcements`, { text });
  }
  await renderApp({ account: organizer, path: `/sessions/${session.id}/announcements` });

  await fillFields({ Message: 'Six' });
  await press('Send to 1 booking');

  expect(await screen.findByText(/Try again in \d+ minutes/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Six')).toBeOnTheScreen();
});
