import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createBookingFixture,
  publishActivity,
  registerAdventurer,
  registerOrganizer,
} from '../support/builders';
import { press } from '../support/interactions';
import { createFakePlatform } from '../support/platform';
import { renderApp } from '../support/renderApp';

const openActivity = (account, activity) =>
  renderApp({ account, path: `/activities/${activity.id}` });

function archiveActivity(organizer, activity) {
  return organizer.api.patch(`/activities/${activity.id}`, { status: 'archived' });
}

async function uploadPhoto(account) {
  const { photos } = createFakePlatform();
  const [photo] = await photos.pickPhotos();
  const body = new FormData();
  body.append('file', await photos.createUploadPart(photo));
  return (await account.api.post('/uploads', body)).url;
}

test('Activity Detail shows the facts, the company and the places left', async () => {
  const { activity } = await createBookingFixture();
  await openActivity(await registerAdventurer(), activity);

  await screen.findByRole('heading', { name: 'Dawn Ridge Hike' });
  for (const text of ['Moderate', activity.description, 'Ridge Trails Co', '3 places left']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('the photo that was swiped to opens full screen', async () => {
  const organizer = await registerOrganizer();
  const photoUrls = [await uploadPhoto(organizer), await uploadPhoto(organizer)];
  await openActivity(organizer, await publishActivity(organizer, { photoUrls }));

  await fireEventAsync(await screen.findByTestId('pager'), 'pageChange', 1);
  await press('Photo 2 of 2');

  const viewer = within(await screen.findByLabelText('Photos'));
  expect(viewer.getByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

test('Directions opens the maps app at the meeting point', async () => {
  const { adventurer, activity } = await createBookingFixture();
  Linking.openURL.mockResolvedValue();
  await openActivity(adventurer, activity);

  await press('Directions');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('=60.3947,5.3422'));
});

test('a booking holder still sees an archived activity, but cannot book it', async () => {
  const { organizer, adventurer, activity } = await createBookingFixture();
  await archiveActivity(organizer, activity);
  await openActivity(adventurer, activity);

  await screen.findByText('No longer offered');
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

test('for anyone else an archived activity is gone', async () => {
  const { organizer, activity } = await createBookingFixture();
  await archiveActivity(organizer, activity);
  await openActivity(await registerAdventurer(), activity);

  expect(await screen.findByText('This activity is no longer available')).toBeOnTheScreen();
});

test('its Organizer sees a preview without Book', async () => {
  const { organizer, activity } = await createBookingFixture();
  await openActivity(organizer, activity);

  await screen.findByText('This is how adventurers see your activity.');
  await screen.findByText('3 places left');
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});
