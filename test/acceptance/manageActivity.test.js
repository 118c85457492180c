import { screen } from '@testing-library/react-native';

import {
  createBookingFixture,
  createBooking,
  createSession,
  publishActivity,
  registerAdventurer,
  registerOrganizer,
} from '../support/builders';
import { fillFields, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function openListing(organizer, activity) {
  return renderApp({ account: organizer, path: `/listings/${activity.id}` });
}

test('a draft is published from its page', async () => {
  const organizer = await registerOrganizer();
  const draft = await publishActivity(organizer, { status: 'draft' });
  await createSession(organizer, draft);
  await openListing(organizer, draft);

  await press('Publish');

  expect(await screen.findByText('On the map')).toBeOnTheScreen();
});

test('an edit shows on the page after saving', async () => {
  const organizer = await registerOrganizer();
  await openListing(organizer, await publishActivity(organizer));
  await press('Edit activity');

  await fillFields({ Title: 'Dusk Ridge Hike', 'Price per person': '0' });
  await press('Save changes');

  expect(await screen.findByRole('heading', { name: 'Dusk Ridge Hike' })).toBeOnTheScreen();
  expect(screen.getByText('Free · No photos yet')).toBeOnTheScreen();
});

test('an edit keeps a price that was changed on another device', async () => {
  const organizer = await registerOrganizer();
  const activity = await publishActivity(organizer);
  await openListing(organizer, activity);
  await press('Edit activity');
  await fillFields({ Title: 'Dusk Ridge Hike' });

  await organizer.api.patch(`/activities/${activity.id}`, { pricePerPerson: '0' });
  await press('Save changes');

  expect(await screen.findByText('Free · No photos yet')).toBeOnTheScreen();
});

test('editing the meeting point says that booked adventurers are told', async () => {
  const { organizer, activity } = await createBookingFixture();
  await renderApp({ account: organizer, path: `/listings/${activity.id}/edit` });

  await fillFields({ 'Place name': 'Skansen fire station' });

  expect(await screen.findByText(/is told of the new meeting point/)).toBeOnTheScreen();
});

test('an activity is archived after a confirmation', async () => {
  const { organizer, activity } = await createBookingFixture();
  await openListing(organizer, activity);

  await press('Archive activity');
  await press('Archive');

  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});

test('an archived activity can be published again', async () => {
  const { organizer, activity } = await createBookingFixture();
  await organizer.api.patch(`/activities/${activity.id}`, { status: 'archived' });
  await openListing(organizer, activity);

  await press('Publish again');

  expect(await screen.findByText('On the map')).toBeOnTheScreen();
});

test('an activity whose sessions are all full says why it is off the map', async () => {
  const organizer = await registerOrganizer();
  const activity = await publishActivity(organizer);
  await createBooking(await registerAdventurer(), await createSession(organizer, activity), 4);

  await openListing(organizer, activity);

  expect(await screen.findByText('Every session is full')).toBeOnTheScreen();
});

test('the Company tab lists activities by status', async () => {
  const organizer = await registerOrganizer();
  await publishActivity(organizer);
  await publishActivity(organizer, { title: 'Winter Idea', status: 'draft' });
  await renderApp({ account: organizer, path: '/company' });
  await screen.findByText('Dawn Ridge Hike');

  await press('Drafts', 'radio');

  expect(await screen.findByText('Winter Idea')).toBeOnTheScreen();
  expect(screen.queryByText('Dawn Ridge Hike')).toBeNull();
});

test("a link to edit another company's activity opens its public page", async () => {
  const activity = await publishActivity(await registerOrganizer());

  await renderApp({ account: await registerOrganizer(), path: `/listings/${activity.id}/edit` });

  expect(await screen.findByRole('heading', { name: 'Dawn Ridge Hike' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});
