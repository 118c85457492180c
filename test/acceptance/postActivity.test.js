import { fireEventAsync, screen } from '@testing-library/react-native';

import { registerAdventurer, registerOrganizer } from '../support/builders';
import { fillFields, press, selectOption } from '../support/interactions';
import { failRequests, getRequests, goOffline, holdRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

async function openForm() {
  const organizer = await registerOrganizer();
  await renderApp({ account: organizer, path: '/listings/new' });
  return organizer;
}

async function fillRequiredFields(title = 'Evening Paddle') {
  await fillFields({ Title: title, 'Price per person': '8,50' });
  await selectOption('Type', 'Hiking');
  await press(/^Meeting point/);
  await fillFields({ Town: 'bergen, norway' });
  await press(/Vestland, Norway/);
}

async function fetchOnlyActivity({ api, user }) {
  const { items } = await api.get(`/companies/${user.companyId}/activities`);
  expect(items).toHaveLength(1);
  return api.get(`/activities/${items[0].id}`);
}

test('check 3: a posted activity with a session is a pin on the Explore map', async () => {
  await renderApp({ account: await registerOrganizer() });
  await press('Post activity');
  await fillRequiredFields('Dawn Ridge Hike');
  await press('Publish');
  await screen.findByText('Not on the map yet');
  await press('Add session');
  await fillFields({ Capacity: '4' });
  await press('Save session');
  await screen.findByText('On the map');

  await renderApp({ account: await registerAdventurer() });

  expect(await screen.findByRole('button', { name: 'Dawn Ridge Hike, €8.50' })).toHaveProp(
    'testID',
    'map-pin',
  );
  expect(screen.getByTestId('map').props.circle.radiusKm).toBe(25);
});

test('a first session puts the activity on the map at once', async () => {
  await openForm();
  await fillRequiredFields();
  await press('Schedule it now', 'switch');
  await fillFields({ Capacity: '6' });

  await press('Publish');

  expect(await screen.findByText('On the map')).toBeOnTheScreen();
  expect(screen.getByText('0 of 6')).toBeOnTheScreen();
});

test('moving the map adjusts the meeting point', async () => {
  const organizer = await openForm();
  await fillRequiredFields();
  const center = { lat: 60.3947, lng: 5.3432 };

  await fireEventAsync(screen.getByTestId('map'), 'cameraIdle', { center, isUserMove: true });
  await press('Save draft');

  await screen.findByText('Draft');
  expect(await fetchOnlyActivity(organizer)).toMatchObject({ ...center, placeName: 'Bergen' });
});

test('saving waits for a running upload, and then includes the photo', async () => {
  const organizer = await openForm();
  await fillRequiredFields();
  const releaseUpload = holdRequests('POST /uploads');
  await press('Add photos');
  await screen.findByText('Uploading photos…');
  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();

  releaseUpload();
  await press('Save draft');

  await screen.findByText('Draft');
  expect((await fetchOnlyActivity(organizer)).photoUrls).toHaveLength(1);
});

test('a failed upload does not block a draft', async () => {
  const organizer = await openForm();
  await fillRequiredFields();
  failRequests('POST /uploads');
  await press('Add photos');
  await screen.findByText("1 photo didn't upload and will be left out.");

  await press('Save draft');

  await screen.findByText('Draft');
  expect(await fetchOnlyActivity(organizer)).toMatchObject({ status: 'draft', photoUrls: [] });
});

test('an empty form shows its errors and sends nothing', async () => {
  await openForm();

  await press('Publish');

  expect(await screen.findByText('Give your activity a title.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a type.')).toBeOnTheScreen();
  expect(screen.getByText('Choose where you meet.')).toBeOnTheScreen();
  expect(getRequests('POST /activities')).toEqual([]);
});

test('a first session in the past is refused, and the input is kept', async () => {
  await openForm();
  await fillRequiredFields();
  await press('Schedule it now', 'switch');
  await press(/^Date,/);
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', '2020-06-01');

  await press('Publish');

  expect(await screen.findByText(/That time has already passed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Evening Paddle');
});

test('offline, saving is disabled with the reason', async () => {
  await openForm();
  await screen.findByLabelText('Title');

  await goOffline();

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to continue.")).toBeOnTheScreen();
});

test('a company without a currency is sent to set-up first', async () => {
  const account = await registerOrganizer({ currency: null });

  await renderApp({ account, path: '/listings/new' });

  expect(await screen.findByText('Set up your company first')).toBeOnTheScreen();
});

test('the form still opens when its demand cell is gone', async () => {
  const path = '/listings/new?demandKey=kayaking_60.5_5.5_2020-06-01';

  await renderApp({ account: await registerOrganizer(), path });

  expect(await screen.findByText("We can't show this demand")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});
