import { expect } from '@playwright/test';

import { test } from '../../dev/browser/fixtures';
import { chooseTown, registerOrganizer } from './steps';

async function copyAvailabilityToNewAdventurer(backend, source) {
  const { items } = await source.api.get('/availability');
  const { startDate, endDate, types, lat, lng, radiusKm } = items[0];
  const { api } = await backend.register({ role: 'adventurer' });
  await api.post('/availability', { startDate, endDate, types, lat, lng, radiusKm });
}

test('free days become demand, and a response reaches the Adventurer', async ({
  app,
  backend,
  page,
}) => {
  const organizer = await registerOrganizer(backend);
  const adventurer = await backend.register({ role: 'adventurer' });

  await test.step('three Adventurers are free to kayak next week', async () => {
    await app.open('/availability/new', { account: adventurer });
    await app.press('Next week');
    await app.press('Kayaking');
    await app.press(/^Where/);
    await chooseTown(app, 'Trondheim');
    await app.press('Save availability');
    await copyAvailabilityToNewAdventurer(backend, adventurer);
    await copyAvailabilityToNewAdventurer(backend, adventurer);
    await backend.runJob('demand');
  });

  await test.step('the Organizer responds to the uncovered cell', async () => {
    await app.open('/demand', { account: organizer });
    await app.press('Choose a town');
    await chooseTown(app, 'Trondheim');
    await expect(page.getByText('Kayaking near Trondheim')).toBeVisible();
    await page
      .getByRole('button', { name: /^Respond/ })
      .first()
      .click();
    await app.fill('Title', 'Nidelva River Paddle');
    await app.fill('Price per person', '58');
    await app.press('Publish');
    await expect(page.getByText('On the map', { exact: true })).toBeVisible();
  });

  await test.step('the cell is covered', async () => {
    await app.open('/demand');
    await expect(page.getByText('Covered by you')).toBeVisible();
  });

  await test.step("the Adventurer's notification opens the activity", async () => {
    await app.open('/notifications', { account: adventurer });
    await app.press(/Nidelva River Paddle/);
    await expect(page.getByRole('heading', { name: 'Nidelva River Paddle' })).toBeVisible();
  });
});
