import { setTimeout as sleep } from 'node:timers/promises';

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

// Controls ignore a second press within 300 ms as a double tap.
const PRESS_INTERVAL_MS = 310;

let doubleTapWindow = Promise.resolve();

/** Waits until the control with this accessible name is enabled, and presses it. */
export async function press(name, role = 'button') {
  await doubleTapWindow;
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  await fireEventAsync.press(screen.getByRole(role, { name }));
  doubleTapWindow = sleep(PRESS_INTERVAL_MS);
}

/** Replaces the text of each field, given by its label. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

/** Sets a date or time field, given by its label, in the fake system picker. */
export async function pickValue(label, value) {
  await press(new RegExp(`^${label},`));
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', value);
}

export function openTab(name) {
  return press(new RegExp(`^${name}`), 'tab');
}

/** Waits until the tab bar is visible with this tab selected. */
export function findSelectedTab(name) {
  return screen.findByRole('tab', { name: new RegExp(`^${name}`), selected: true });
}

export function getTabNames() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

export async function submitLogin(email, password) {
  await fillFields({ Email: email, Password: password });
  await press('Log in');
}

/** Chooses an option of a SelectField. On iOS the picker is in a sheet; on Android it is inline. */
export async function selectOption(fieldLabel, optionLabel) {
  const isInSheet = Platform.OS === 'ios';
  if (isInSheet) await press(new RegExp(`^${fieldLabel},`));
  const picker = await waitFor(() => screen.UNSAFE_getByProps({ prompt: fieldLabel }));
  const option = picker.props.children.find((item) => item.props.label === optionLabel);
  await fireEventAsync(picker, 'valueChange', option.props.value);
  if (isInSheet) await press('Done');
}
