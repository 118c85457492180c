import { act, screen, waitFor } from '@testing-library/react-native';

import { useAuthStore } from '../../src/api/authStore';
import { logOut } from '../../src/features/auth/logOut';
import { backend } from '../support/backend';
import { PASSWORD, registerAdventurer, registerOrganizer } from '../support/builders';
import { findSelectedTab, submitLogin } from '../support/interactions';
import { failRequests, getRequests, goOffline, holdRequests } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

test("login opens the role's first tab", async () => {
  const organizer = await registerOrganizer();
  await renderApp({ path: '/login' });

  await submitLogin(organizer.user.email, PASSWORD);

  expect(await findSelectedTab('Dashboard')).toBeOnTheScreen();
});

test('a wrong password stays on the form with its input', async () => {
  const { user } = await registerAdventurer();
  await renderApp({ path: '/login' });

  await submitLogin(user.email, 'wrong-password-1');

  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
});

test('an offline cold start with a stored token shows the tabs and never Login', async () => {
  const app = await renderApp({ account: await registerAdventurer() });
  await goOffline();

  await restartApp(app);

  expect(screen.queryByText('Welcome back.')).toBeNull();
  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});

test('the tabs do not wait for the token renewal', async () => {
  holdRequests('POST /auth/refresh');

  await renderApp({ account: await registerAdventurer() });

  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
  expect(getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('the renewed token replaces the stored one', async () => {
  const account = await registerAdventurer();
  // A token signed in the same second would be identical.
  await new Promise((resolve) => setTimeout(resolve, 1000));

  await renderApp({ account });

  await waitFor(() => expect(useAuthStore.getState().token).not.toBe(account.token));
  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});

test('a revoked token returns to Login with the reason', async () => {
  const account = await registerAdventurer();
  await backend.runQuery('UPDATE users SET token_version = 1 WHERE id = $1', [account.user.id]);

  await renderApp({ account });

  expect(await screen.findByText(/Your login has expired/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a 403 returns to Login with the reason', async () => {
  failRequests('POST /auth/refresh', { status: 403 });

  await renderApp({ account: await registerAdventurer() });

  expect(await screen.findByText(/isn't allowed to do this/)).toBeOnTheScreen();
});

test('a server failure logs nobody out', async () => {
  failRequests(/./);

  await renderApp({ account: await registerAdventurer(), path: '/notifications' });

  await screen.findByText("We couldn't load your notifications");
  expect(await findSelectedTab('Notifications')).toBeOnTheScreen();
});

test('a restart after log-out shows Login, not onboarding', async () => {
  const app = await renderApp({ account: await registerAdventurer() });
  await act(logOut);

  await restartApp(app);

  expect(await screen.findByText('Welcome back.')).toBeOnTheScreen();
});
