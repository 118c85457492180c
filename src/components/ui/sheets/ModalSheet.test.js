import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { ModalSheet } from './ModalSheet';

jest.mock('../Icon', () => ({ Icon: () => null }));

afterEach(() => jest.restoreAllMocks());

function renderSheet(props) {
  render(
    <ModalSheet title="Filters" {...props}>
      <Text>Distance</Text>
    </ModalSheet>,
  );
}

test('a closed sheet does not mount its children', () => {
  renderSheet({ isOpen: false });
  expect(screen.queryByText('Distance')).toBeNull();
});

test("Android's back button closes the sheet instead of the screen", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderSheet({ isOpen: true, onClose });

  const [, pressBackButton] = addEventListener.mock.lastCall;

  expect(pressBackButton()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
