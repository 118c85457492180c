import { act, screen, waitFor } from '@testing-library/react-native';

import { logOut } from '../../src/features/auth/logOut';
import { checkNotificationsInBackground } from '../../src/features/notifications/backgroundCheck';
import { backend } from '../support/backend';
import { createBookingFixture, PASSWORD, registerAdventurer } from '../support/builders';
import { openTab, press, submitLogin } from '../support/interactions';
import { goOffline, goOnline } from '../support/network';
import { createFakeNotifications } from '../support/platform';
import { readStorage, renderApp, restartApp, waitUntilStored } from '../support/renderApp';
import { reopenApp } from '../support/systemEvents';

/** Starts the app of an Adventurer with one booking, and waits until its reminder is scheduled. */
async function renderWithBooking(path) {
  const fixture = await createBookingFixture();
  const app = await renderApp({ account: fixture.adventurer, path });
  const { notifications } = app.platform;
  await waitFor(() => expect(notifications.scheduled.size).toBe(1));
  await waitUntilStored('notification-check');
  return { ...fixture, ...app, notifications };
}

function cancelSession({ organizer, session }) {
  return organizer.api.post(`/sessions/${session.id}/cancel`, { reason: 'Storm' });
}

function listPushTokens({ user }) {
  return backend.runQuery('SELECT token FROM push_tokens WHERE user_id = $1', [user.id]);
}

describe('the list', () => {
  test('the tab counts unread events until Mark all read', async () => {
    await renderWithBooking();
    await press('Notifications, 1 unread', 'tab');

    await press('Mark all read');

    expect(await screen.findByRole('tab', { name: 'Notifications' })).toBeOnTheScreen();
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  test('pressing an event opens its trip and marks it as read', async () => {
    const { adventurer } = await renderWithBooking('/notifications');

    await press(/^Unread. Booking confirmed/);

    expect(await screen.findByRole('button', { name: /^Cancel/ })).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await adventurer.api.get('/notifications')).unreadCount).toBe(0),
    );
  });

  test('it is still there after an offline restart', async () => {
    const app = await renderWithBooking('/notifications');
    await waitUntilStored('Booking confirmed');
    await goOffline();

    await restartApp(app, { path: '/notifications' });

    expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('system notifications', () => {
  test('a press that launches the app opens the trip', async () => {
    const { adventurer, booking } = await createBookingFixture();
    const launchPress = { kind: 'trip_reminder', targetId: booking.id };

    await renderApp({
      account: adventurer,
      platform: { notifications: createFakeNotifications({ launchPress }) },
    });

    expect(await screen.findByRole('button', { name: /^Cancel/ })).toBeOnTheScreen();
  });

  test('a press whose target is gone says so', async () => {
    const { notifications, activity } = await renderWithBooking();

    await act(async () =>
      notifications.emitPress({ kind: 'session_changed', targetId: activity.id }),
    );

    expect(await screen.findByText("We couldn't find this trip")).toBeOnTheScreen();
  });

  test('the background task and a poll show one event once', async () => {
    const fixture = await renderWithBooking('/notifications');
    await cancelSession(fixture);

    await Promise.all([checkNotificationsInBackground(fixture.platform), reopenApp()]);

    await screen.findByText('Session cancelled');
    expect(fixture.notifications.display).toHaveBeenCalledTimes(1);
  });

  test('a cancelled session is also emailed as plain text and HTML', async () => {
    const fixture = await createBookingFixture();

    await cancelSession(fixture);

    const mail = {
      to: fixture.adventurer.user.email,
      text: expect.stringContaining('Storm'),
      html: expect.stringMatching(/<p .*Storm/),
    };
    await waitFor(() => expect(backend.mailMessages).toContainEqual(expect.objectContaining(mail)));
  });
});

describe('a reminder', () => {
  test('is removed when a poll finds the trip cancelled', async () => {
    const fixture = await renderWithBooking();

    await cancelSession(fixture);
    await reopenApp();

    await waitFor(() => expect(fixture.notifications.scheduled.size).toBe(0));
  });

  test('is removed when the background task finds the trip cancelled', async () => {
    const fixture = await renderWithBooking();

    await cancelSession(fixture);
    await checkNotificationsInBackground(fixture.platform);

    expect(fixture.notifications.scheduled.size).toBe(0);
  });

  test('follows the toggle, as the background task does', async () => {
    const { notifications, platform } = await renderWithBooking('/notifications');

    await press('Push notifications', 'switch');
    await waitFor(() => expect(notifications.scheduled.size).toBe(0));
    expect(platform.backgroundTask.unregister).toHaveBeenCalled();

    await press('Push notifications', 'switch');
    await waitFor(() => expect(notifications.scheduled.size).toBe(1));
    expect(platform.backgroundTask.register).toHaveBeenCalledTimes(2);
  });
});

describe('log-out', () => {
  test('removes the push token, the reminders and everything stored about the account', async () => {
    const { adventurer, notifications } = await renderWithBooking('/notifications');
    await waitUntilStored('Dawn Ridge Hike');
    await waitFor(async () => expect(await listPushTokens(adventurer)).toHaveLength(1));

    await act(logOut);

    const traces = new RegExp(`${adventurer.user.id}|Dawn Ridge Hike|notification-check|eyJ`);
    await waitFor(async () => expect(await readStorage()).not.toMatch(traces));
    expect(notifications.scheduled.size).toBe(0);
    expect(await listPushTokens(adventurer)).toEqual([]);
  });

  test('while offline removes the push token once the phone reconnects', async () => {
    const app = await renderWithBooking();
    await waitFor(async () => expect(await listPushTokens(app.adventurer)).toHaveLength(1));
    await goOffline();
    await act(logOut);
    await restartApp(app);

    await goOnline();

    await waitFor(async () => expect(await listPushTokens(app.adventurer)).toEqual([]));
  });

  test("leaves the next account none of the last one's events", async () => {
    const nextAccount = await registerAdventurer();
    await renderWithBooking('/notifications');
    await screen.findByText('Booking confirmed');
    await act(logOut);

    await submitLogin(nextAccount.user.email, PASSWORD);
    await openTab('Notifications');

    expect(screen.queryByText('Booking confirmed')).toBeNull();
    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });
});
