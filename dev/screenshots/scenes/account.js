import { scene } from '../scene';

const LONG_NAME = 'Ingeborg Maximiliane von Hohenzollern-Sigmaringen Fjellstad';
const LONG_EMAIL = 'ingeborg.maximiliane.von.hohenzollern@research.university.example';

scene('forgot password', async ({ app, capture }) => {
  await app.open('/forgot-password');
  await capture();
  await app.fill('Email', 'maya@wildweek.test');
  await app.network.fail('POST /auth/forgot');
  await app.press('Send code');
  await capture('error');
});

scene('reset password', async ({ app, capture, page }) => {
  await page.clock.install();
  await app.open('/reset-password?email=maya@wildweek.test');
  await capture();
  await page.getByLabel('Code digit').first().fill('204 817');
  await app.fill('New password', 'a new password 7');
  await capture('filled');
  await app.press('Reset password');
  await page.clock.fastForward('01:00');
  await capture('wrong code');
});

scene('settings', async ({ app, capture, backend }) => {
  const account = await backend.register({ role: 'adventurer', displayName: 'Maya Keller' });
  await app.open('/settings', { account });
  await capture();
  await app.press('Log out');
  await capture('log out');
  await app.press('Not now');
  await app.network.goOffline();
  await capture('offline');
});

scene('settings loading', async ({ app, capture, backend }) => {
  await app.network.hold('GET /me');
  await app.open('/settings', { account: await backend.register({ role: 'adventurer' }) });
  await capture();
  await app.press('Edit profile');
  await capture('edit profile');
});

scene('settings error', async ({ app, capture, backend, page }) => {
  await app.network.fail('GET /me');
  await app.open('/settings', { account: await backend.register({ role: 'adventurer' }) });
  await page.getByText("We couldn't load your profile").last().waitFor();
  await capture();
});

scene('longest text', async ({ app, capture, backend }) => {
  const fields = { role: 'organizer', displayName: LONG_NAME, email: LONG_EMAIL };
  await app.open('/settings', { account: await backend.register(fields) });
  await capture('settings');
  await app.press('Edit profile');
  await capture('edit profile');
});

scene('edit profile', async ({ app, capture, backend, page }) => {
  const account = await backend.register({ role: 'adventurer', displayName: 'Maya Keller' });
  await app.open('/settings/profile', { account });
  await capture();
  await app.pickPhotos('Add photo', ['nuthatch.jpg']);
  await page.getByRole('button', { name: 'Save' }).waitFor();
  await app.network.goOffline();
  await capture('with photo offline');
});

scene('change password', async ({ app, capture, backend }) => {
  await app.open('/settings/password', { account: await backend.register({ role: 'adventurer' }) });
  await capture();
  await app.fill('Current password', 'not my password');
  await app.fill('New password', 'a new password 7');
  await app.press('Save password');
  await capture('wrong password');
});

scene('delete adventurer', async ({ app, capture, backend }) => {
  await app.network.respond('GET /me/deletion-preview', { sessionCount: 0, bookingCount: 2 });
  await app.open('/settings/delete', { account: await backend.register({ role: 'adventurer' }) });
  await capture();
  await app.press('Delete my account');
  await app.scrollTo('Enter your password.');
  await capture('missing password');
});

scene('delete organizer', async ({ app, capture, backend }) => {
  await app.network.respond('GET /me/deletion-preview', { sessionCount: 14, bookingCount: 31 });
  await app.open('/settings/delete', { account: await backend.register({ role: 'organizer' }) });
  await capture();
});

scene('privacy', async ({ app, capture }) => {
  await app.open('/privacy');
  await capture(undefined, { isTall: true });
});
