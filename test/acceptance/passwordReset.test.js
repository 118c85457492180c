import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { backend } from '../support/backend';
import { createEmail, PASSWORD, registerAdventurer } from '../support/builders';
import { fillFields, findSelectedTab, press } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

const NEW_PASSWORD = 'a new password 7';

const findCodeCells = () => screen.findAllByLabelText('Code digit');
const getCellValues = () => screen.getAllByLabelText('Code digit').map((cell) => cell.props.value);

/** A text input reports an edit through both events. */
async function enterInCell(index, text) {
  const cell = (await findCodeCells())[index];
  await fireEventAsync(cell, 'change', { nativeEvent: { text } });
  await fireEventAsync.changeText(cell, text);
}

async function waitForMailedCode(email) {
  const findMessage = () => backend.mailMessages.findLast(({ to }) => to === email);
  await waitFor(() => expect(findMessage()).toBeDefined());
  return findMessage().text.match(/\d{6}/)[0];
}

const openResetScreen = (email = createEmail()) =>
  renderApp({ path: `/reset-password?email=${email}` });

test('check 12: after a reset the new password logs in and the old one fails', async () => {
  const { email } = (await registerAdventurer()).user;
  await renderApp({ path: '/login' });
  await fillFields({ Email: email });
  await press('Forgot password?');
  await press('Send code');

  await enterInCell(0, await waitForMailedCode(email));
  await fillFields({ 'New password': NEW_PASSWORD });
  await press('Reset password');

  await fillFields({ Password: PASSWORD });
  await press('Log in');
  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  await fillFields({ Password: NEW_PASSWORD });
  await press('Log in');
  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});

test('an unknown email leads to the code screen, where resending waits for a timer', async () => {
  await renderApp({ path: '/forgot-password' });

  await fillFields({ Email: createEmail() });
  await press('Send code');

  expect(await screen.findByText(/^Resend in \d+ s$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

test('a failed request for a code keeps the email', async () => {
  const email = createEmail();
  await renderApp({ path: `/forgot-password?email=${email}` });
  failRequests('POST /auth/forgot');

  await press('Send code');

  expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('a code pasted with spaces fills every cell', async () => {
  await openResetScreen();

  await enterInCell(0, ' 204 817\n');

  expect(getCellValues()).toEqual([...'204817']);
});

test('a seventh typed digit is dropped', async () => {
  await openResetScreen();
  for (const [index, digit] of [...'204817'].entries()) await enterInCell(index, digit);

  await enterInCell(5, '79');

  expect(getCellValues()).toEqual([...'204817']);
});

test('a wrong code is shown under the cells and the input is kept', async () => {
  await openResetScreen();
  await enterInCell(0, '204817');
  await fillFields({ 'New password': NEW_PASSWORD });

  await press('Reset password');

  expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});
