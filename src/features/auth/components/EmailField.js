import { TextField } from '../../../components/ui';

/** The account's email, marked so that password managers store it as the user name. */
export function EmailField(props) {
  return (
    <TextField
      name="email"
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      returnKeyType="next"
      {...props}
    />
  );
}
