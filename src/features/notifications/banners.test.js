import { createFakeNotifications } from '../../../test/support/platform';
import { displayNewBanners, forgetLastCheck } from './banners';

const buildPage = (ids, fields) => ({
  pushEnabled: true,
  items: ids.map((id) => ({ id, ...fields })),
});

async function getDisplayedIds(pages, service = createFakeNotifications()) {
  for (const page of pages) await displayNewBanners(service, page);
  return service.display.mock.calls.map(([{ id }]) => id);
}

beforeEach(forgetLastCheck);

test('the first check shows nothing', async () => {
  expect(await getDisplayedIds([buildPage(['a'])])).toEqual([]);
});

test('new events are shown once each, oldest first', async () => {
  const page = buildPage(['c', 'b', 'a']);

  expect(await getDisplayedIds([buildPage(['a']), page, page])).toEqual(['b', 'c']);
});

test('an event that commits after a newer one is still shown', async () => {
  expect(await getDisplayedIds([buildPage(['b']), buildPage(['b', 'a'])])).toEqual(['a']);
});

test('an older response that arrives late causes no repeat', async () => {
  const pages = [[], ['a'], [], ['a']].map((ids) => buildPage(ids));

  expect(await getDisplayedIds(pages)).toEqual(['a']);
});

test('an event that was read on another device is not shown', async () => {
  expect(await getDisplayedIds([buildPage([]), buildPage(['a'], { read: true })])).toEqual([]);
});

test('nothing is shown without the system permission', async () => {
  const service = createFakeNotifications({ permission: 'denied' });

  expect(await getDisplayedIds([buildPage([]), buildPage(['a'])], service)).toEqual([]);
});
