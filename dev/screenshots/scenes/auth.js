import { scene } from '../scene';

scene('onboarding', async ({ app, capture }) => {
  await app.open('/');
  await capture('1', { isWide: true });
  await app.press('Next');
  await capture('2');
  await app.press('Next');
  await capture('3');
  await app.press('Get started');
  await capture('role picker');
});

scene('register', async ({ app, capture }) => {
  await app.open('/register?role=adventurer');
  await capture('adventurer');
  await app.fill('Your name', 'Maya Keller');
  await app.fill('Email', 'maya@example.com');
  await app.fill('Password', 'fjord-trail-27');
  await app.network.fail('POST /auth/register');
  await app.press('Create account');
  await capture('server error');
});

scene('register organizer', async ({ app, capture }) => {
  await app.open('/register?role=organizer');
  await capture();
  await app.fill('Password', 'fjord');
  await app.press('Create account');
  await capture('invalid');
});

scene('login', async ({ app, capture }) => {
  await app.open('/login');
  await capture();
  await app.fill('Email', 'nobody@example.com');
  await app.fill('Password', 'wrong-password-1');
  await app.press('Log in');
  await capture('wrong password');
  await app.network.goOffline();
  await capture('offline');
});

scene('login expired', async ({ app, backend, capture }) => {
  const account = await backend.register({ role: 'adventurer' });
  await app.open('/', { account: { ...account, token: 'expired' } });
  await capture();
});
