import { scene } from '../scene';

scene('not found', async ({ app, capture }) => {
  await app.open('/no-such-page');
  await capture();
});

scene.describe(() => {
  scene.use({ isConsoleChecked: false });

  scene('crash', async ({ app, capture, seed, page }) => {
    await app.network.patch('GET /dashboard', (dashboard) => ({ ...dashboard, week: null }));
    await app.open('/dashboard', { account: seed.organizer });
    await page.getByText('Something went wrong').waitFor();
    await capture();
  });
});
