import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { countCodePoints } from '../../../lib/text';
import { spacing } from '../../../theme';
import { IconButton } from '../IconButton';
import { Field } from './Field';
import { Input } from './Input';

const FOCUS_NEXT_PROPS = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/**
 * @typedef {Parameters<typeof Input>[0] & {
 *   control: import('react-hook-form').Control,
 *   name: string,
 *   hint?: string,
 *   isOptional?: boolean,
 *   maxLength?: number,
 *   fill?: boolean,
 * }} TextFieldProps
 */

/**
 * A labelled text input bound to a react-hook-form field. `maxLength` shows a code-point counter
 * and never cuts the text; the schema reports the excess. `returnKeyType="next"` moves the focus on.
 *
 * @param {TextFieldProps} props
 */
export function TextField({
  control,
  name,
  label,
  hint,
  isOptional,
  maxLength,
  fill,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text = String(value ?? '');
  const counter = maxLength && `${countCodePoints(text.trim())} / ${maxLength}`;
  const note = isOptional && text === '' ? 'Optional' : counter;

  return (
    <Field label={label} error={error?.message} hint={hint} note={note} fill={fill}>
      <Input
        ref={ref}
        label={label}
        value={text}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...(inputProps.returnKeyType === 'next' && FOCUS_NEXT_PROPS)}
        {...inputProps}
      />
    </Field>
  );
}

/**
 * A TextField that hides its text, with a button to reveal it. Pass `autoComplete="new-password"`
 * where a password is chosen.
 *
 * @param {TextFieldProps} props
 */
export function PasswordField(props) {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      repeatable
      tone="plain"
      icon={isRevealed ? 'eye-off' : 'eye'}
      label={isRevealed ? 'Hide password' : 'Show password'}
      onPress={() => setIsRevealed(!isRevealed)}
      style={styles.revealButton}
    />
  );
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={revealButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: { marginRight: -spacing.sm },
});
