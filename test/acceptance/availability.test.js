import { screen } from '@testing-library/react-native';

import {
  createAvailability,
  createBooking,
  createSession,
  getDateInDays,
  publishActivity,
  registerAdventurer,
  registerOrganizer,
} from '../support/builders';
import { fillFields, press } from '../support/interactions';
import { failRequests, goOffline } from '../support/network';
import { createFakeLocation } from '../support/platform';
import { renderApp } from '../support/renderApp';

const PREFILLED_PATH = `/availability/new?types=skiing&startDate=${getDateInDays(9)}&lat=60.63&lng=6.42&placeName=Voss&radiusKm=50`;

async function openCalendarWithWindow(fields) {
  const account = await registerAdventurer();
  await createAvailability(account, { startDate: getDateInDays(0), ...fields });
  await renderApp({ account, path: '/calendar' });
  return account;
}

test('a prefilled form is saved in one tap', async () => {
  const account = await registerAdventurer();
  await renderApp({ account, path: PREFILLED_PATH });

  await press('Save availability');

  await screen.findByText('50 km around Voss');
  const { items } = await account.api.get('/availability');
  const date = getDateInDays(9);
  expect(items).toMatchObject([{ types: ['skiing'], startDate: date, endDate: date }]);
});

test('a new form starts in the area that Explore searches', async () => {
  await renderApp({ account: await registerAdventurer(), path: '/explore' });
  await screen.findByText('Bergen');
  await press('Calendar', 'tab');

  await press('Add availability');

  expect(await screen.findByRole('button', { name: 'Where, Bergen' })).toBeOnTheScreen();
});

test('an empty form names what is missing, and repeats the first error by the button', async () => {
  const platform = { location: createFakeLocation({ status: 'denied' }) };
  await renderApp({ account: await registerAdventurer(), path: '/availability/new', platform });

  await press('Save availability');

  expect(await screen.findAllByText('Tap the days you are free.')).toHaveLength(2);
  expect(screen.getByText('Choose at least one activity.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a town or use your location.')).toBeOnTheScreen();
});

test('a failed save keeps the input and can be repeated', async () => {
  await renderApp({ account: await registerAdventurer(), path: PREFILLED_PATH });
  await fillFields({ 'Private note': 'With my sister' });
  const restore = failRequests('POST /availability');
  await press('Save availability');
  await screen.findByText(/Something went wrong/);

  restore();
  await press('Save availability');

  await screen.findByText('Nothing fits yet');
  expect(screen.getByText('With my sister')).toBeOnTheScreen();
});

test('an edit shows on the calendar', async () => {
  await openCalendarWithWindow();
  await press('Edit availability');

  await press('100 km', 'radio');
  await press('Save availability');

  expect(await screen.findByText('Kayaking · 100 km around Bergen')).toBeOnTheScreen();
});

test('a deleted window leaves the calendar', async () => {
  await openCalendarWithWindow();
  await press('Details');

  await press('Delete availability');
  await press('Delete');

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

test('a matching session is one tap from its booking sheet', async () => {
  const organizer = await registerOrganizer();
  await createSession(organizer, await publishActivity(organizer, { type: 'cycling' }));
  await openCalendarWithWindow({ types: ['cycling'] });
  await screen.findByText('1 activity matches');
  await press('See them');

  await press('Book');

  expect(await screen.findByRole('button', { name: 'Book 1 place' })).toBeOnTheScreen();
});

test('the grid marks free days and booked days for a screen reader', async () => {
  const [organizer, account] = await Promise.all([registerOrganizer(), registerAdventurer()]);
  // Tomorrow can be in the next month, which the grid then has to be moved to.
  const date = getDateInDays(1);
  const activity = await publishActivity(organizer);
  await createBooking(
    account,
    await createSession(organizer, activity, { localStart: `${date}T12:00` }),
  );
  await createAvailability(account, { startDate: date, endDate: date });
  await renderApp({ account, path: '/calendar' });
  if (date.endsWith('-01')) await press('Next month');

  await press(/You're free, Booked/);

  expect(await screen.findByText('Dawn Ridge Hike')).toBeOnTheScreen();
});

test('offline, the calendar stays and its writes are disabled', async () => {
  await openCalendarWithWindow();
  await screen.findByText('No matches yet');

  await goOffline();

  expect(screen.getByRole('button', { name: 'Add availability' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Edit availability' })).toBeDisabled();
});
