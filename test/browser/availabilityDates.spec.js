import { expect } from '@playwright/test';
import { addMonths, format } from 'date-fns';

import { test } from '../../dev/browser/fixtures';

// Midnight UTC is the previous day here, so converting a date through UTC would shift it.
test.use({ timezoneId: 'America/Los_Angeles' });

test('a window that is reopened and saved in Los Angeles keeps its dates', async ({
  app,
  backend,
  page,
}) => {
  const month = format(addMonths(new Date(), 1), 'yyyy-MM');
  const dates = { startDate: `${month}-24`, endDate: `${month}-28` };
  const account = await backend.register({ role: 'adventurer' });
  const area = { lat: 34.05, lng: -118.24, radiusKm: 25 };
  const { id } = await account.api.post('/availability', { ...dates, ...area, types: ['hiking'] });
  await app.open(`/availability/${id}`, { account });

  await app.press('Edit availability');
  await expect(page.getByText(/^24\s–\s28\s.*\s5\sdays$/)).toBeVisible();
  await app.press('Save availability');

  await expect(page.getByText('Availability saved')).toBeVisible();
  expect(await account.api.get(`/availability/${id}`)).toMatchObject(dates);
});
