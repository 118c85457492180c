import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ConfirmSheet, showToast, TextField } from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { useCancelSessionMutation } from '../api';
import { CANCELLATION_REASON_LIMITS, cancellationSchema } from '../sessionSchema';

function describeConsequence(bookingCount) {
  if (bookingCount === 0) return "Nobody has booked yet. This can't be undone.";
  return `${formatCount(bookingCount, 'booking')} will be cancelled. We'll tell everyone in the app and by email. This can't be undone.`;
}

/**
 * @param {{ session: import('../api').SessionWithRoster, isOpen: boolean, onClose: () => void }} props
 */
export function CancelSessionSheet({ session, isOpen, onClose }) {
  const mutation = useCancelSessionMutation(session.id);
  const form = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });

  function close() {
    mutation.reset();
    onClose();
  }

  function handleSuccess() {
    showToast('Session cancelled');
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Cancel session?"
      message={describeConsequence(session.roster.length)}
      confirmLabel="Yes, cancel"
      cancelLabel="Keep session"
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={form.handleSubmit((request) =>
        mutation.mutate(request, { onSuccess: handleSuccess }),
      )}
      onClose={close}
    >
      {session.roster.length > 0 && (
        <TextField
          multiline
          control={form.control}
          name="reason"
          label="Reason (optional)"
          placeholder="For example, a storm warning"
          hint="Your guests will see this."
          maxLength={CANCELLATION_REASON_LIMITS.maxLength}
        />
      )}
    </ConfirmSheet>
  );
}
