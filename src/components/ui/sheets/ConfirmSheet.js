import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { Button } from '../Button';
import { SubmitButton } from '../forms/SubmitButton';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { ModalSheet } from './ModalSheet';

/**
 * Asks before a destructive action; `message` states its consequence. The confirm button is
 * disabled offline unless `worksOffline`. Pass the mutation's `isPending` and `error` as `loading`
 * and `error`.
 *
 * @param {{
 *   isOpen: boolean,
 *   title: string,
 *   message: string,
 *   confirmLabel: string,
 *   cancelLabel?: string,
 *   confirmVariant?: import('../Button').ButtonProps['variant'],
 *   onConfirm: () => void,
 *   onClose: () => void,
 *   loading?: boolean,
 *   error?: Error | null,
 *   worksOffline?: boolean,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  confirmVariant = 'danger',
  onConfirm,
  loading,
  error,
  worksOffline = false,
  children,
  ...sheetProps
}) {
  const ConfirmButton = worksOffline ? Button : SubmitButton;
  return (
    <ModalSheet
      footer={
        <>
          {error && <Notice tone="danger" message={error.message} />}
          <ConfirmButton
            label={confirmLabel}
            variant={confirmVariant}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="muted" onPress={sheetProps.onClose} />
        </>
      }
      {...sheetProps}
    >
      <Text style={styles.message}>{message}</Text>
      {children}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
});
