import { screen, waitFor } from '@testing-library/react-native';

import { createBookingFixture, registerAdventurer } from '../support/builders';
import { press } from '../support/interactions';
import { failRequests, getRequests, goOffline, holdRequests } from '../support/network';
import { createFakeNotifications } from '../support/platform';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';
import { reopenApp } from '../support/systemEvents';

const TOGGLE = 'Push notifications';

const tapToggle = () => press(TOGGLE, 'switch');
const findToggle = (checked) => screen.findByRole('switch', { name: TOGGLE, checked });

async function openNotifications(account, notifications = createFakeNotifications()) {
  const app = await renderApp({ account, path: '/notifications', platform: { notifications } });
  await findToggle(true);
  return app;
}

function waitUntilSaved(account, pushEnabled) {
  return waitFor(async () => expect(await account.api.get('/me')).toMatchObject({ pushEnabled }));
}

async function cancelAndWaitForList({ organizer, session }) {
  await organizer.api.post(`/sessions/${session.id}/cancel`, { reason: 'Storm' });
  await reopenApp();
  await screen.findByText('Session cancelled');
}

test('check 10: with the toggle off, a cancellation is listed but not shown on the phone', async () => {
  const fixture = await createBookingFixture();
  const { platform } = await openNotifications(fixture.adventurer);
  await waitUntilStored('notification-check');
  await tapToggle();
  await waitUntilSaved(fixture.adventurer, false);

  await cancelAndWaitForList(fixture);

  expect(platform.notifications.display).not.toHaveBeenCalled();
});

test('check 10, control: with the toggle on, a cancellation is also shown on the phone', async () => {
  const fixture = await createBookingFixture();
  const { platform } = await openNotifications(fixture.adventurer);
  await waitUntilStored('notification-check');

  await cancelAndWaitForList(fixture);

  expect(platform.notifications.display.mock.calls).toEqual([
    [expect.objectContaining({ title: 'Session cancelled' })],
  ]);
});

test('turning the toggle on replays nothing that happened while it was off', async () => {
  const { adventurer, organizer, session } = await createBookingFixture();
  const { platform } = await openNotifications(adventurer);
  await tapToggle();
  await waitUntilSaved(adventurer, false);
  await organizer.api.post(`/sessions/${session.id}/cancel`, {});

  await tapToggle();
  await screen.findByText('Session cancelled');
  await waitUntilStored('\\"pushEnabled\\":true,\\"ids\\"');

  expect(platform.notifications.display).not.toHaveBeenCalled();
});

test('the toggle changes before the server answers, and settles on the last tap', async () => {
  const account = await registerAdventurer();
  await openNotifications(account);
  const releaseRequests = holdRequests('PATCH /me');

  for (const isOn of [false, true, false]) {
    await tapToggle();
    await findToggle(isOn);
  }
  releaseRequests();

  await waitFor(() => expect(getRequests('PATCH /me')).toHaveLength(3));
  await waitUntilSaved(account, false);
  expect(await findToggle(false)).toBeOnTheScreen();
});

test('a failed change rolls back with a message', async () => {
  await openNotifications(await registerAdventurer());
  failRequests('PATCH /me');

  await tapToggle();

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(await findToggle(true)).toBeOnTheScreen();
});

test('after an offline restart the toggle keeps its value and is disabled', async () => {
  const app = await openNotifications(await registerAdventurer());
  await tapToggle();
  await waitUntilStored('\\"pushEnabled\\":false,\\"createdAt');
  await goOffline();

  await restartApp(app, { path: '/notifications' });

  expect(await findToggle(false)).toBeDisabled();
});

test('the permission is requested when the toggle is turned on, not at start', async () => {
  const notifications = createFakeNotifications({ permission: 'undetermined' });
  await openNotifications(await registerAdventurer(), notifications);
  await tapToggle();
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await tapToggle();

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('the permission is requested after the first booking', async () => {
  const { activity } = await createBookingFixture();
  const notifications = createFakeNotifications({ permission: 'undetermined' });
  const path = `/activities/${activity.id}?book=1`;
  await renderApp({ account: await registerAdventurer(), path, platform: { notifications } });

  await press('Book 1 place');

  await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
});

test('a refused permission offers the system settings, until it is granted there', async () => {
  const notifications = createFakeNotifications({ permission: 'blocked' });
  await openNotifications(await registerAdventurer(), notifications);

  await press('Open settings');
  notifications.getPermission.mockResolvedValue('granted');
  await reopenApp();

  expect(notifications.openSettings).toHaveBeenCalled();
  await waitFor(() => expect(screen.queryByText('Blocked on this phone')).toBeNull());
});
