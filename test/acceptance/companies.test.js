import { screen } from '@testing-library/react-native';

import { registerAdventurer, registerOrganizer } from '../support/builders';
import { fillFields, press } from '../support/interactions';
import { failRequests, goOffline } from '../support/network';
import { renderApp } from '../support/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-GB', currencyCode: 'GBP' }],
}));

const getCompanyPath = (organizer) => `/companies/${organizer.user.companyId}`;
const fetchCompany = (organizer) => organizer.api.get(getCompanyPath(organizer));

async function openStorefrontEditor() {
  const organizer = await registerOrganizer();
  await renderApp({ account: organizer, path: '/company' });
  await press('Edit storefront');
  return organizer;
}

test("set-up takes the phone's currency and leads to the next first step", async () => {
  const organizer = await registerOrganizer({ currency: null });
  await renderApp({ account: organizer, path: '/company' });

  await press('Finish set-up');

  expect(await screen.findByRole('button', { name: 'Post activity' })).toBeOnTheScreen();
  expect((await fetchCompany(organizer)).currency).toBe('GBP');
});

test('saving the storefront keeps a field that was changed on another phone', async () => {
  const organizer = await openStorefrontEditor();
  await fillFields({ About: 'Guides since 2009.' });
  await organizer.api.patch(`/companies/${organizer.user.companyId}`, { name: 'Fjord Guides' });

  await press('Save');

  await screen.findByRole('button', { name: 'Edit storefront' });
  expect(await fetchCompany(organizer)).toMatchObject({
    name: 'Fjord Guides',
    about: 'Guides since 2009.',
  });
});

test('an edited storefront shows on the public profile', async () => {
  await openStorefrontEditor();

  await fillFields({ About: 'Guides since 2009.', 'Contact email': 'Hei@Ridge.example ' });
  await press('Save');
  await screen.findByRole('button', { name: 'Edit storefront' });
  await press('Preview');

  expect(await screen.findByText('Guides since 2009.')).toBeOnTheScreen();
  expect(screen.getByText('hei@ridge.example')).toBeOnTheScreen();
});

test('the preview shows changes without saving them', async () => {
  const organizer = await openStorefrontEditor();

  await fillFields({ 'Company name': 'Fjord Trails' });
  await press('Preview');

  expect(await screen.findByRole('heading', { name: 'Fjord Trails' })).toBeOnTheScreen();
  expect((await fetchCompany(organizer)).name).toBe('Ridge Trails Co');
});

test('a cover whose upload failed is saved after a retry', async () => {
  const restoreUploads = failRequests('POST /uploads');
  const organizer = await openStorefrontEditor();
  await press('Add cover photo');
  await screen.findByRole('button', { name: 'Retry cover photo' });
  restoreUploads();

  await press('Retry cover photo');
  await press('Save');

  await screen.findByText('Storefront saved');
  expect((await fetchCompany(organizer)).coverUrl).toContain('/uploads/');
});

test('a followed company is listed under Following until it is unfollowed', async () => {
  const [adventurer, organizer] = await Promise.all([registerAdventurer(), registerOrganizer()]);
  await renderApp({ account: adventurer, path: getCompanyPath(organizer) });
  await press('Follow');
  await screen.findByText('1 follower');

  await renderApp({ account: adventurer, path: '/profile' });
  await press('Following', 'radio');
  await press(/Ridge Trails Co/);
  await press('Unfollow');
  await press('Back');

  expect(await screen.findByText("You're not following anyone yet")).toBeOnTheScreen();
});

test('a company without reviews is shown as New', async () => {
  const [adventurer, organizer] = await Promise.all([registerAdventurer(), registerOrganizer()]);

  await renderApp({ account: adventurer, path: getCompanyPath(organizer) });

  expect(await screen.findByText('New')).toBeOnTheScreen();
  expect(screen.queryByText('0.0')).toBeNull();
});

test('Follow is disabled offline', async () => {
  const [adventurer, organizer] = await Promise.all([registerAdventurer(), registerOrganizer()]);
  await renderApp({ account: adventurer, path: getCompanyPath(organizer) });
  await screen.findByRole('button', { name: 'Follow' });

  await goOffline();

  expect(screen.getByRole('button', { name: 'Follow' })).toBeDisabled();
});
