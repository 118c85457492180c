import { screen } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { createFakePlatform } from '../support/platform';
import { renderApp } from '../support/renderApp';

test('a crash while rendering shows a page from which the app restarts', async () => {
  const Pager = jest.fn(createFakePlatform().Pager);
  await renderApp({ platform: { Pager } });
  await screen.findByText('Find your wild.');
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  Pager.mockImplementation(() => {
    throw new Error('Pager failed');
  });
  await press('Next');
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();
  Pager.mockImplementation(createFakePlatform().Pager);

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});
