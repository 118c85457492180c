import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { logOut } from '../../src/features/auth/logOut';
import { PASSWORD, registerAdventurer, registerOrganizer } from '../support/builders';
import { findSelectedTab, press, submitLogin } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { openDeepLink } from '../support/systemEvents';

const accounts = {};

beforeAll(async () => {
  accounts.Adventurer = await registerAdventurer();
  accounts.Organizer = await registerOrganizer();
});

async function logInFromOnboarding({ user }) {
  await press(/Log in/, 'link');
  await submitLogin(user.email, PASSWORD);
}

test.each(['/explore', '/dashboard', '/listings/new'])(
  'a guest who opens %s gets onboarding',
  async (path) => {
    await renderApp({ path });

    expect(await screen.findByText('Find your wild.')).toBeOnTheScreen();
  },
);

describe.each([
  ['Adventurer', '/demand', 'Explore'],
  ['Adventurer', '/listings/new', 'Explore'],
  ['Adventurer', '/login', 'Explore'],
  ['Organizer', '/notifications', 'Dashboard'],
  ['Organizer', '/availability/new', 'Dashboard'],
])('an %s with a link to %s stays on %s', (role, path, homeTab) => {
  test('when the link launches the app', async () => {
    await renderApp({ account: accounts[role], path });

    expect(await findSelectedTab(homeTab)).toBeOnTheScreen();
  });

  test('when the app is running', async () => {
    await renderApp({ account: accounts[role] });
    await findSelectedTab(homeTab);

    await openDeepLink(path);

    expect(await findSelectedTab(homeTab)).toBeOnTheScreen();
  });
});

test('a link that launched the app for a guest continues after login', async () => {
  await renderApp({ path: '/notifications' });

  await logInFromOnboarding(accounts.Adventurer);

  expect(await findSelectedTab('Notifications')).toBeOnTheScreen();
});

test('a link that a guest opens in the running app continues after login', async () => {
  await renderApp();
  await openDeepLink('/demand');

  await logInFromOnboarding(accounts.Organizer);

  expect(await findSelectedTab('Demand')).toBeOnTheScreen();
});

test("a guest's link to another role's screen ends on their own first tab", async () => {
  await renderApp({ path: '/listings/new' });

  await logInFromOnboarding(accounts.Adventurer);

  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});

test('Back cannot return to Login after logging in', async () => {
  await renderApp();

  await logInFromOnboarding(accounts.Adventurer);

  await findSelectedTab('Explore');
  expect(router.canGoBack()).toBe(false);
});

test("the next account does not resume on the last account's screen", async () => {
  await renderApp({ account: accounts.Adventurer, path: '/notifications' });
  await findSelectedTab('Notifications');
  await act(logOut);
  expect(router.canGoBack()).toBe(false);

  await submitLogin(accounts.Adventurer.user.email, PASSWORD);

  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});

test('an unknown link explains itself and leads back into the app', async () => {
  await renderApp({ account: accounts.Adventurer, path: '/no-such-screen' });

  await press('Back to Wildweek');

  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});
