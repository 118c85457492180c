import { scene } from '../scene';

const settings = { fontScale: 2 };

scene('guest', async ({ app, capture }) => {
  await app.open('/', { settings });
  await capture('onboarding');
  await app.press('Skip');
  await capture('role picker');
  await app.press(/I'm an Organizer/);
  await capture('register');
});

scene('adventurer', async ({ app, capture, seed }) => {
  await app.open('/explore', { account: seed.adventurer, settings });
  await capture('explore');
  for (const tab of ['Calendar', 'Notifications', 'Profile']) {
    await app.press(new RegExp(`^${tab}`));
    await capture(tab, { isTall: true });
  }
  await app.press(/^Ulriken Sunrise Hike.*places/);
  await capture('trip', { isTall: true });
});

scene('booking', async ({ app, capture, seed, backend }) => {
  const account = await backend.register({ role: 'adventurer' });
  await app.open(`/activities/${seed.activityIds['Isdalen Gorge Walk']}`, { account, settings });
  await capture('activity', { isTall: true });
  await app.press('Book');
  await capture('sheet', { isTall: true });
  await app.network.fail('POST /bookings');
  await app.press('Book 1 place');
  await capture('sheet error');
});

scene('organizer', async ({ app, capture, seed }) => {
  await app.open('/dashboard', { account: seed.organizer, settings });
  for (const tab of ['Calendar', 'Demand', 'Company', 'Dashboard']) {
    await app.press(tab);
    await capture(tab, { isTall: true });
  }
  await app.press('Post activity');
  await capture('post activity', { isTall: true });
});

scene('roster', async ({ app, capture, seed }) => {
  await app.open(`/sessions/${seed.sessionIds.nearlyFull}`, { account: seed.organizer, settings });
  await capture(undefined, { isTall: true });
  await app.press('Edit');
  await capture('edit');
});
