import { expect } from '@playwright/test';

import { test } from '../../dev/browser/fixtures';
import { chooseTown, registerOrganizer } from './steps';

test('a published activity is found on the map, booked, and seen by both sides', async ({
  app,
  backend,
  page,
}) => {
  const organizer = await registerOrganizer(backend);
  const adventurer = await backend.register({ role: 'adventurer', displayName: 'Noor Hassan' });

  await test.step('the Organizer publishes an activity with a session', async () => {
    await app.open('/', { account: organizer });
    await app.press('Post activity');
    await app.pickPhotos('Add photos', ['limestone-trail.jpg']);
    await app.fill('Title', 'Dawn Ridge Hike');
    await page.getByRole('combobox', { name: 'Type' }).selectOption({ label: 'Hiking' });
    await app.fill('Price per person', '45');
    await app.press(/^Meeting point/);
    await chooseTown(app, 'Stavanger');
    await app.press('Schedule it now');
    await app.fill('Capacity', '4');
    await app.press('Publish');
    await expect(page.getByText('On the map', { exact: true })).toBeVisible();
  });

  await test.step('the Adventurer books 3 places from its pin', async () => {
    await app.open('/', { account: adventurer });
    await app.press(/^Change place/);
    await chooseTown(app, 'Stavanger');
    await page.getByTestId('map-pin').filter({ hasText: '€45' }).click();
    await app.press('Book');
    await app.press('More participants');
    await app.press('More participants');
    await app.press('Book 3 places');
    await expect(page.getByText('3 places confirmed')).toBeVisible();
  });

  await test.step("the trip is on the Adventurer's profile", async () => {
    await app.open('/profile');
    await expect(page.getByRole('button', { name: /Dawn Ridge Hike.*3 places/ })).toBeVisible();
  });

  await test.step("the booking is on the Organizer's roster", async () => {
    await app.open('/', { account: organizer });
    await app.press(/Noor Hassan/);
    await expect(page.getByText('3 of 4 filled')).toBeVisible();
  });
});
