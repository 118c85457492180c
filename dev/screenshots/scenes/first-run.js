import { randomUUID } from 'node:crypto';

import { TEST_PASSWORD } from '../../seed/data/logins';
import { scene } from '../scene';

// Each scene follows a new account from onboarding to deletion, in a town without seed data.

async function register(app, roleTitle, fields) {
  await app.press('Skip');
  await app.press(roleTitle);
  const credentials = { Email: `${randomUUID()}@wildweek.test`, Password: TEST_PASSWORD };
  for (const [label, text] of Object.entries({ ...fields, ...credentials })) {
    await app.fill(label, text);
  }
  await app.press('Create account');
}

async function chooseTown(app, name) {
  await app.fill('Town', name);
  await app.press(new RegExp(`^${name}.*Norway`));
}

async function deleteAccount(app) {
  await app.press('Settings');
  await app.press('Delete account');
  await app.fill('Password', TEST_PASSWORD);
  await app.press('Delete my account');
}

scene('adventurer', async ({ app, capture }) => {
  await app.open('/', { settings: { locationStatus: 'undetermined' } });
  await register(app, /I'm an Adventurer/, { 'Your name': 'Noor Hassan' });
  await app.press('Search for a town');
  await chooseTown(app, 'Florø');
  await capture('1 explore');
  await app.press('Calendar');
  await app.press('Add availability');
  await app.press('Next weekend');
  await app.press('Hiking');
  await app.press('Save availability');
  await capture('2 availability');
  await app.press('Back');
  await app.press('Profile');
  await deleteAccount(app);
  await capture('3 deleted');
});

scene('organizer', async ({ app, capture, page }) => {
  await app.open('/');
  await register(app, /I'm an Organizer/, {
    'Company name': 'Ridge Trails Co',
    'Your name': 'Eli Berg',
  });
  await page
    .getByRole('combobox', { name: 'Currency' })
    .selectOption({ label: 'Norwegian krone (NOK)' });
  await app.press('Finish set-up');
  await capture('1 first steps');
  await app.press('Post activity');
  await app.fill('Title', 'Dawn Ridge Hike');
  await page.getByRole('combobox', { name: 'Type' }).selectOption({ label: 'Hiking' });
  await app.fill('Price per person', '450');
  await app.press(/^Meeting point/);
  await chooseTown(app, 'Egersund');
  await app.press('Publish');
  await capture('2 published');
  await app.press('Add session');
  await app.press('Save session');
  await capture('3 scheduled');
  await app.press('Back');
  await app.press('Company');
  await deleteAccount(app);
  await capture('4 deleted');
});
