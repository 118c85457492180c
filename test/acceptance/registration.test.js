import { fireEventAsync, screen } from '@testing-library/react-native';

import { createEmail, PASSWORD, registerAdventurer } from '../support/builders';
import { fillFields, findSelectedTab, getTabNames, press } from '../support/interactions';
import { failRequests, getRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

function fillAccount(fields) {
  return fillFields({ 'Your name': 'Maya', Email: createEmail(), Password: PASSWORD, ...fields });
}

test('check 1: a new Adventurer lands on Explore with the four Adventurer tabs', async () => {
  await renderApp();

  await press('Next');
  await press('Next');
  await press('Get started');
  await press(/I'm an Adventurer/);
  await fillAccount();
  await press('Create account');

  await findSelectedTab('Explore');
  expect(getTabNames()).toEqual(['Explore', 'Calendar', 'Notifications', 'Profile']);
});

test('check 2: a new Organizer lands on company set-up and sees the Demand tab', async () => {
  await renderApp();

  await press('Skip');
  await press(/I'm an Organizer/);
  await fillAccount({ 'Company name': 'Ridge Trails Co' });
  await press('Create account');

  expect(await screen.findByRole('heading', { name: /Set up/ })).toBeOnTheScreen();
  expect(getTabNames()).toEqual(['Dashboard', 'Calendar', 'Demand', 'Company']);
});

test('a swipe shows the next onboarding panel', async () => {
  await renderApp();

  await fireEventAsync(await screen.findByTestId('pager'), 'pageChange', 1);

  expect(screen.getByText("Say when you're free.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('password rules are ticked off as they are met', async () => {
  await renderApp({ path: '/register' });

  await fillFields({ Password: 'ø' });

  expect(screen.getByLabelText('A letter: done')).toBeOnTheScreen();
  expect(screen.getByLabelText('A digit: needed')).toBeOnTheScreen();
});

test('an invalid form shows its errors and sends nothing', async () => {
  await renderApp({ path: '/register' });

  await fillAccount({ Email: 'maya', Password: 'no digits here' });
  await press('Create account');

  expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByText('Include at least one digit.')).toBeOnTheScreen();
  expect(getRequests('POST /auth/register')).toEqual([]);
});

test('an email that has an account is refused, whatever its case', async () => {
  const { user } = await registerAdventurer();
  await renderApp({ path: '/register' });

  await fillAccount({ Email: ` ${user.email.toUpperCase()} ` });
  await press('Create account');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test('the form keeps its input while the server is down, and then succeeds', async () => {
  await renderApp({ path: '/register' });
  const restoreServer = failRequests('POST /auth/register');
  await fillAccount();
  await press('Create account');
  await screen.findByText(/Something went wrong on our side/);

  restoreServer();
  await press('Create account');

  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});
