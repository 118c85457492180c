import { screen } from '@testing-library/react-native';

import { registerAdventurer } from '../support/builders';
import { fillFields, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function changeName() {
  await renderApp({ account: await registerAdventurer(), path: '/settings' });
  await press(/Edit profile/);
  await fillFields({ Name: 'Maya Berg' });
}

test('going back from a changed form asks first, and can keep the input', async () => {
  await changeName();

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Berg');
});

test('discarding leaves the form without saving', async () => {
  await changeName();

  await press('Back');
  await press('Discard');

  expect(await screen.findByText('Maya Keller')).toBeOnTheScreen();
});

test('saving leaves the form without asking', async () => {
  await changeName();

  await press('Save');

  expect(await screen.findByText('Maya Berg')).toBeOnTheScreen();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});
