import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../theme';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/**
 * A label and its `note` above any input, with the error or hint below. `fill` shares a Row with
 * other fields.
 *
 * @param {{
 *   label?: string,
 *   error?: string,
 *   hint?: string,
 *   note?: string,
 *   fill?: boolean,
 *   children: import('react').ReactNode,
 * }} props
 */
export function Field({ label, error, hint, note, fill, children }) {
  return (
    <View style={[styles.field, fill && styles.fill]}>
      {label && (
        <Row justify="space-between" style={styles.inset}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {note && <Text variant="caption">{note}</Text>}
        </Row>
      )}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert" aria-live="polite" style={styles.inset}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outlined box of an input. */
export function InputFrame({ isFocused, hasError, children }) {
  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame, hasError && styles.invalidFrame]}>
      {children}
    </View>
  );
}

/**
 * Looks like an input and opens a picker. It is announced as "`label`, `text`".
 *
 * @param {import('react-native').PressableProps & {
 *   label: string,
 *   text?: string,
 *   placeholder?: string,
 *   icon?: string,
 *   hasError?: boolean,
 * }} props
 */
export function PickerButton({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  hasError,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;
  const accessibility = touchableProps.onPress
    ? { 'aria-label': `${label}, ${text || placeholder}` }
    : { 'aria-hidden': true };
  return (
    <Container {...accessibility} {...touchableProps}>
      <InputFrame hasError={hasError}>
        <Text color={text ? 'textPrimary' : 'textSecondary'} style={styles.pickerText}>
          {text || placeholder}
        </Text>
        {!touchableProps.disabled && <Icon name={icon} size={18} />}
      </InputFrame>
    </Container>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  fill: { flex: 1, alignSelf: 'flex-start' },
  inset: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.textPrimary },
  invalidFrame: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.danger },
  pickerText: { flex: 1, paddingVertical: spacing.sm },
});
