import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { PasswordField } from './TextField';

jest.mock('../Icon', () => ({ Icon: () => null }));

function PasswordForm() {
  const { control } = useForm({ defaultValues: { password: 'fjord-trail-27' } });
  return <PasswordField control={control} name="password" label="Password" />;
}

test('a password is hidden at first', () => {
  render(<PasswordForm />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('Show password reveals it', () => {
  render(<PasswordForm />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
