import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, fonts, sizes, spacing } from '../../../theme';
import { Icon } from '../Icon';
import { IsInSheetContext } from '../sheets/ModalSheet';
import { Text } from '../Text';
import { InputFrame } from './Field';

/**
 * A text input that is not bound to a form. `label` is what a screen reader announces.
 *
 * @param {import('react-native').TextInputProps & {
 *   label: string,
 *   hasError?: boolean,
 *   icon?: string,
 *   prefix?: string,
 *   suffix?: string,
 *   trailing?: import('react').ReactNode,
 * }} props
 */
export function Input({ label, hasError, icon, prefix, suffix, trailing, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      {icon && <Icon name={icon} size={18} />}
      {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
      <NativeInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.ridgeMiddle}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 4,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.textPrimary,
    // InputFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 240,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
