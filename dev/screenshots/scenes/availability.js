import { getDate } from '../../seed/dates';
import { scene } from '../scene';

const LONG_PLACE_NAME = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';
const ALL_TYPES = 'hiking kayaking climbing cycling camping skiing wildlife other'.split(' ');

async function selectDay({ app, page }, date) {
  const day = page.getByTestId(`day-${date}`).last();
  if (!(await day.isVisible())) await app.press('Next month');
  await day.click();
}

scene('calendar', async ({ app, capture, seed, page }) => {
  await app.open('/calendar', { account: seed.adventurer });
  await capture();
  await selectDay({ app, page }, getDate(9));
  await capture('free day', { isTall: true, isWide: true });
  await app.network.goOffline();
  await capture('offline');
});

scene('calendar empty', async ({ app, capture, backend }) => {
  await app.open('/calendar', { account: await backend.register({ role: 'adventurer' }) });
  await capture(undefined, { isTall: true });
});

scene('calendar loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /availability');
  await app.open('/calendar', { account: seed.adventurer });
  await capture();
});

scene('calendar error', async ({ app, capture, seed, page }) => {
  await app.network.fail('GET /availability');
  await app.open('/calendar', { account: seed.adventurer });
  await page.getByText("We couldn't load your calendar").waitFor();
  await capture();
});

scene('form', async ({ app, capture, backend }) => {
  await app.open('/availability/new', { account: await backend.register({ role: 'adventurer' }) });
  await capture();
  await app.press('Save availability');
  await capture('invalid');
  await app.press('Next week');
  await app.press('Kayaking');
  await app.press('Hiking');
  await app.press('Where, Town or current location');
  await app.fill('Town', 'Bergen');
  await app.press(/^Bergen.*Norway/);
  await capture('filled', { isTall: true });
  await app.press('Save availability');
  await capture('saved');
});

scene('window', async ({ app, capture, seed }) => {
  await app.open(`/availability/${seed.availabilityIds.matched}`, { account: seed.adventurer });
  await capture();
  await app.press('Delete availability');
  await capture('delete');
  await app.press('Keep it');
  await app.press('Edit availability');
  await capture('edit');
  await app.network.goOffline();
  await capture('edit offline');
});

scene('window with a response', async ({ app, capture, seed }) => {
  await app.open('/calendar', { account: seed.adventurer });
  await app.press(/Hiking · 25 km around Bergen/);
  await app.scrollTo('Answers your request');
  await capture();
  await app.network.goOffline();
  await capture('offline');
});

scene('window without matches', async ({ app, capture, seed }) => {
  await app.open(`/availability/${seed.availabilityIds.unmatched}`, { account: seed.adventurer });
  await capture();
});

scene('window loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /availability/*');
  await app.open(`/availability/${seed.availabilityIds.matched}`, { account: seed.adventurer });
  await capture();
});

scene('window gone', async ({ app, capture, seed }) => {
  await app.open(`/availability/${crypto.randomUUID()}`, { account: seed.adventurer });
  await capture();
});

scene('longest text', async ({ app, capture, backend }) => {
  const account = await backend.register({ role: 'adventurer' });
  await account.api.post('/availability', {
    startDate: getDate(0),
    endDate: getDate(170),
    types: ALL_TYPES,
    lat: 60.39,
    lng: 5.32,
    placeName: LONG_PLACE_NAME,
    radiusKm: 100,
    note: 'Two adults, a teenager and a dog that will not get into a boat. '.repeat(4),
  });
  await app.open('/calendar', { account });
  await app.scrollTo(/km around/);
  await capture('calendar');
  await app.press(/^(See them|Details)$/);
  await capture('window');
});
