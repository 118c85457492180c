import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import OtpInput from 'react-native-otp-textinput';

import { Field } from '../../../components/ui';
import { colors, fonts, radii, sizes, spacing } from '../../../theme';
import { RESET_CODE_LENGTH } from '../schemas';

/** Returns the code in pasted `text` such as "123 456", or null if it has too few digits. */
function findCode(text) {
  const digits = text.replace(/\D/g, '');
  return digits.length >= RESET_CODE_LENGTH ? digits.slice(-RESET_CODE_LENGTH) : null;
}

/**
 * One cell per digit. The library limits a cell to one character, which would cut a pasted or
 * autofilled code, so the limit is lifted and longer text is spread over the cells.
 */
export function ResetCodeField({ control, name }) {
  const { field, fieldState } = useController({ control, name });
  const inputRef = useRef(null);
  const joinedTextRef = useRef('');

  function handleTextChange(joinedText) {
    joinedTextRef.current = joinedText;
    field.onChange(joinedText);
  }

  function handleCellTextChange(cellText) {
    if (cellText.length <= 1) return;
    const code = findCode(cellText) ?? joinedTextRef.current.slice(0, RESET_CODE_LENGTH);
    inputRef.current.setValue(code);
  }

  // The library drops text with a space or punctuation before it reaches `handleCellTextChange`.
  function handleRawChange({ nativeEvent }) {
    const code = findCode(nativeEvent.text);
    if (code) inputRef.current.setValue(code);
  }

  return (
    <Field label="Code" error={fieldState.error?.message}>
      <OtpInput
        ref={inputRef}
        autoFocus
        selectTextOnFocus
        aria-label="Code digit"
        autoComplete="one-time-code"
        keyboardType="number-pad"
        inputCount={RESET_CODE_LENGTH}
        maxLength={undefined}
        maxFontSizeMultiplier={1.4}
        handleTextChange={handleTextChange}
        handleCellTextChange={handleCellTextChange}
        onChange={handleRawChange}
        tintColor={fieldState.error ? colors.danger : colors.textPrimary}
        offTintColor={fieldState.error ? colors.danger : colors.inputBorder}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.xs },
  cell: {
    flex: 1,
    minWidth: 0,
    height: sizes.input + spacing.xs,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    fontFamily: fonts.bold,
    fontWeight: 'normal',
    color: colors.textPrimary,
  },
});
