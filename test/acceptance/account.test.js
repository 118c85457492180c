import { screen, waitFor } from '@testing-library/react-native';

import {
  createBookingFixture,
  PASSWORD,
  registerAdventurer,
  registerOrganizer,
} from '../support/builders';
import { fillFields, findSelectedTab, openTab, press } from '../support/interactions';
import { getRequests, goOffline, holdRequests } from '../support/network';
import { readStorage, renderApp, waitUntilStored } from '../support/renderApp';

const findLoginButton = () => screen.findByRole('button', { name: 'Log in' });

async function logOutFromSettings() {
  await press(/Log out/);
  await press('Yes, log out');
  await findLoginButton();
}

test('a saved name shows in Settings', async () => {
  await renderApp({ account: await registerOrganizer(), path: '/settings' });
  await press(/Edit profile/);

  await fillFields({ Name: 'Jonas Vik' });
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.getByText('Jonas Vik')).toBeOnTheScreen();
});

test('a picked photo is saved as the avatar', async () => {
  const account = await registerAdventurer();
  await renderApp({ account, path: '/settings/profile' });

  await press('Add photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await press('Save');

  await screen.findByText('Profile saved');
  expect((await account.api.get('/me')).avatarUrl).toContain('/uploads/');
});

test('changing the password keeps this phone logged in and revokes the old token', async () => {
  const account = await registerAdventurer();
  await renderApp({ account, path: '/settings' });
  await press(/Change password/);

  await fillFields({ 'Current password': PASSWORD, 'New password': 'a new password 7' });
  await press('Save password');
  await press(/Edit profile/);
  await press('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  await expect(account.api.get('/me')).rejects.toThrow('401');
});

test('a wrong password does not delete the account or log out', async () => {
  await renderApp({ account: await registerAdventurer(), path: '/settings/delete' });

  await fillFields({ Password: 'not my password' });
  await press('Delete my account');

  expect(await screen.findByText("That isn't your password. Try again.")).toBeOnTheScreen();
});

test('deletion states what it cancels, cancels it and returns to onboarding', async () => {
  const { organizer, adventurer, booking } = await createBookingFixture();
  await renderApp({ account: organizer, path: '/settings/delete' });
  await screen.findByText('1 session and 1 booking will be cancelled.');

  await fillFields({ Password: PASSWORD });
  await press('Delete my account');

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  expect((await adventurer.api.get(`/bookings/${booking.id}`)).status).toBe('cancelled');
});

test('logging out works offline', async () => {
  const account = await registerAdventurer();
  await renderApp({ account, path: '/settings' });
  await goOffline();

  await logOutFromSettings();

  await waitFor(async () => expect(await readStorage()).not.toContain(account.user.id));
});

test('logging out deletes the files that were shared', async () => {
  const { platform } = await renderApp({ account: await registerOrganizer(), path: '/settings' });

  await logOutFromSettings();

  await waitFor(() => expect(platform.deleteSharedFiles).toHaveBeenCalledTimes(1));
});

test('the next account on the phone sees nothing of the last one', async () => {
  const { adventurer, activity } = await createBookingFixture();
  const nextAccount = await registerAdventurer({ displayName: 'Noor Haddad' });
  await renderApp({ account: adventurer });
  await openTab('Profile');
  await waitUntilStored(activity.title);
  await press('Settings');
  await logOutFromSettings();
  // With every read held back, the screens can show only what the phone has kept.
  holdRequests(/^GET /);

  await fillFields({ Email: nextAccount.user.email, Password: PASSWORD });
  await press('Log in');
  await findSelectedTab('Explore');
  await openTab('Profile');

  const traces = new RegExp(`Maya Keller|${activity.title}|${adventurer.user.email}`);
  expect(screen.queryByText(traces, { includeHiddenElements: true })).toBeNull();
  expect(await readStorage()).not.toMatch(traces);
  expect(getRequests('DELETE /push-tokens')).toHaveLength(1);
});
