import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ConfirmSheet, TextField } from '../../../components/ui';
import { CANCELLATION_REASON_LIMITS, cancellationSchema } from '../sessionSchema';

/**
 * Confirms a cancellation. It sends `request` to `mutation`, with a reason if `hasBookings`. Other
 * props go to ConfirmSheet.
 *
 * @param {{
 *   mutation: import('@tanstack/react-query').UseMutationResult,
 *   request: object,
 *   hasBookings: boolean,
 *   onCancelled: () => void,
 *   onClose: () => void,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function CancellationSheet({
  mutation,
  request,
  hasBookings,
  onCancelled,
  onClose,
  children,
  ...sheetProps
}) {
  const form = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });

  function close() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={form.handleSubmit(({ reason }) =>
        mutation.mutate({ ...request, reason }, { onSuccess: onCancelled }),
      )}
      onClose={close}
      {...sheetProps}
    >
      {children}
      {hasBookings && (
        <TextField
          multiline
          control={form.control}
          name="reason"
          isOptional
          label="Reason"
          placeholder="For example, a storm warning"
          hint="Your guests will see this."
          maxLength={CANCELLATION_REASON_LIMITS.maxLength}
        />
      )}
    </ConfirmSheet>
  );
}
