import { scene } from '../scene';

const LONG_TOWN_NAME = 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson';

scene('demand', async ({ app, capture, seed, page }) => {
  await app.open('/demand', { account: seed.organizer });
  await capture(undefined, { isTall: true, isWide: true });
  await page
    .getByRole('button', { name: /^Week of/ })
    .nth(1)
    .click();
  await capture('week');
  await app.press(/^Clear Week of/);
  await app.press('Show map');
  await capture('map');
  await app.press('Any date');
  await capture('dates');
  await app.press('Close');
  await app.press('Show chart');
  await app.network.goOffline();
  await capture('offline');
});

scene('respond', async ({ app, capture, seed }) => {
  await app.network.patch('GET /demand', (body) => ({
    ...body,
    items: [{ ...body.items[0], type: 'hiking', covered: false, coveredByOwnCompany: false }],
  }));
  await app.open('/demand', { account: seed.organizer });
  await app.press('Respond');
  await capture();
  await app.press(/Three Summits in a Day/);
  await capture('activities');
  await app.press(/Isdalen Gorge Walk/);
  await app.press(/8 places/);
  await capture('schedule');
});

scene('new company', async ({ app, capture, backend }) => {
  await app.open('/demand', { account: await backend.register({ role: 'organizer' }) });
  await capture();
  await app.press('Choose a town');
  await app.fill('Town', 'Bergen');
  await app.press(/^Bergen.*Norway/);
  await capture('with town');
});

scene('empty', async ({ app, capture, seed }) => {
  await app.network.respondEmpty('GET /demand/weeks');
  await app.network.patch('GET /demand', (body) => ({ ...body, items: [], nextCursor: null }));
  await app.network.respondEmpty('GET /proposals');
  await app.open('/demand', { account: seed.organizer });
  await capture();
  await app.press('Proposals');
  await capture('proposals');
});

scene('loading', async ({ app, capture, seed }) => {
  await app.network.hold('GET /(demand|demand/weeks|proposals)');
  await app.open('/demand', { account: seed.organizer });
  await capture();
  await app.press('Proposals');
  await capture('proposals');
});

scene('error', async ({ app, capture, seed, page }) => {
  await app.network.fail('GET /(demand|demand/weeks)');
  await app.open('/demand', { account: seed.organizer });
  await page.getByText("We couldn't load demand").waitFor();
  await capture();
});

scene('longest text', async ({ app, capture, seed }) => {
  const lengthenCell = (cell) => ({
    ...cell,
    type: 'other',
    town: { ...cell.town, name: LONG_TOWN_NAME },
    adventurerCount: 1284,
    covered: true,
  });
  await app.network.patch('GET /demand', (body) => ({
    ...body,
    items: body.items.map(lengthenCell),
  }));
  await app.open('/demand', { account: seed.organizer });
  await app.scrollTo('Within 100 km');
  await capture();
});

scene('proposals', async ({ app, capture, seed }) => {
  await app.open('/proposals', { account: seed.organizer });
  await capture();
  await app.network.goOffline();
  await capture('offline');
});
