import { screen } from '@testing-library/react-native';

import { getWeekRange, shiftDate } from '../../src/lib/calendarDates';
import { backend } from '../support/backend';
import {
  createAvailability,
  getDateInDays,
  publishActivity,
  registerAdventurer,
  registerOrganizer,
} from '../support/builders';
import { fillFields, openTab, press } from '../support/interactions';
import { failRequests, goOffline } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

const NEXT_SUNDAY = getWeekRange(getDateInDays(7)).to;
const NEXT_WEEKEND = { startDate: shiftDate(NEXT_SUNDAY, -1), endDate: NEXT_SUNDAY };

// Every Organizer sees all demand, so one test's cells would show in the next.
beforeEach(() => backend.runQuery('TRUNCATE availability, activities, demand_cells CASCADE'));

async function createDemand(adventurerCount, fields) {
  const adventurers = await Promise.all(
    Array.from({ length: adventurerCount }, () => registerAdventurer()),
  );
  for (const adventurer of adventurers) {
    await createAvailability(adventurer, { ...NEXT_WEEKEND, ...fields });
  }
  await backend.runJob('demand');
  return adventurers;
}

const openDemand = (account) => renderApp({ account, path: '/demand' });

test('check 7: a third Adventurer makes an uncovered cell appear with a count of 3', async () => {
  const organizer = await registerOrganizer();
  await createDemand(2);
  await openDemand(organizer);
  expect(await screen.findByText('No demand in this range')).toBeOnTheScreen();

  await renderApp({ account: await registerAdventurer(), path: '/calendar' });
  await press('Add availability');
  await press('Next weekend', 'radio');
  await press('Kayaking', 'checkbox');
  await press(/^Where/);
  await press(/Use current location/);
  await screen.findByRole('button', { name: 'Where, Bergen' });
  await press('Save availability');
  await screen.findByText('Nothing fits yet');
  await backend.runJob('demand');
  await openDemand(organizer);

  expect(await screen.findByText('Kayaking near Bergen')).toBeOnTheScreen();
  expect(screen.getByText('3')).toBeOnTheScreen();
  expect(screen.getByText('Uncovered')).toBeOnTheScreen();
});

test('check 8: responding covers the cell, creates a proposal and notifies its Adventurers', async () => {
  const organizer = await registerOrganizer();
  const adventurers = await createDemand(3);
  await openDemand(organizer);

  await press('Respond');
  await screen.findByText('Answering 3 adventurers');
  await fillFields({ Title: 'Fjord Kayak Run', 'Price per person': '58' });
  await press('Publish');
  await screen.findByText('On the map');
  await press('Back');

  expect(await screen.findByText('Covered by you')).toBeOnTheScreen();
  await press('Proposals');
  expect(await screen.findByText('0 of 8 filled')).toBeOnTheScreen();
  for (const adventurer of adventurers) {
    const { items } = await adventurer.api.get('/notifications');
    expect(items).toMatchObject([{ kind: 'availability_match' }]);
  }
  await renderApp({ account: adventurers[0], path: '/calendar' });
  await openTab('Notifications');
  expect(await screen.findByText(/^Fjord Kayak Run, Sat/)).toBeOnTheScreen();
});

test('an existing activity answers a cell in two taps, on its best day', async () => {
  const organizer = await registerOrganizer();
  await publishActivity(organizer, { type: 'kayaking' });
  await createDemand(3, { startDate: NEXT_SUNDAY });
  await openDemand(organizer);
  await screen.findByText('Uncovered demand by week');

  await press('Respond');
  await press('Add session');

  expect(await screen.findByText('Covered by you')).toBeOnTheScreen();
  const { items } = await organizer.api.get('/proposals');
  expect(items).toMatchObject([{ sessions: [{ localStart: `${NEXT_SUNDAY}T09:00` }] }]);
});

test('a type without demand offers to clear the filters', async () => {
  await createDemand(3);
  await openDemand(await registerOrganizer());

  await press('Skiing', 'radio');
  await press('Clear filters');

  expect(await screen.findByText('Kayaking near Bergen')).toBeOnTheScreen();
});

test('a bar of the chart narrows the list to its week', async () => {
  const organizer = await registerOrganizer();
  await publishActivity(organizer);
  const laterSunday = shiftDate(NEXT_SUNDAY, 7);
  await createDemand(3);
  await createDemand(4, { types: ['skiing'], startDate: laterSunday, endDate: laterSunday });
  await openDemand(organizer);

  await press(/^Week of .*, 4 requests/);

  expect(await screen.findByText('Skiing near Bergen')).toBeOnTheScreen();
  expect(screen.queryByText('Kayaking near Bergen')).not.toBeOnTheScreen();
});

test('a pin on the map narrows the list to its area', async () => {
  await createDemand(3);
  await createDemand(3, { lat: 69.65, lng: 18.96 });
  await openDemand(await registerOrganizer());

  await press('Show map');
  await press('Kayaking near Bergen, 3 adventurers');

  expect(screen.getAllByText(/^Kayaking near/)).toHaveLength(1);
  expect(screen.getByText('Kayaking near Bergen')).toBeOnTheScreen();
});

test('a company without activities measures from a town that it searches for', async () => {
  await createDemand(3);
  await openDemand(await registerOrganizer());

  await press('Choose a town');
  await fillFields({ Town: 'bergen' });
  await press(/Vestland, Norway/);

  expect(await screen.findByText(/^15 km away/)).toBeOnTheScreen();
});

test('the chosen town is remembered after a restart', async () => {
  const app = await openDemand(await registerOrganizer());
  await press('Choose a town');
  await fillFields({ Town: 'bergen' });
  await press(/Vestland, Norway/);

  await restartApp(app, { path: '/demand' });

  expect(await screen.findByText('Around Bergen')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  await createDemand(3);
  const restore = failRequests('GET /demand');
  await openDemand(await registerOrganizer());
  await screen.findByText("We couldn't load demand");

  restore();
  await press('Retry');

  expect(await screen.findByText('Kayaking near Bergen')).toBeOnTheScreen();
});

test('offline, the cells stay and Respond is disabled', async () => {
  await createDemand(3);
  await openDemand(await registerOrganizer());
  await screen.findByText('Kayaking near Bergen');

  await goOffline();

  expect(screen.getByRole('button', { name: 'Respond' })).toBeDisabled();
});
