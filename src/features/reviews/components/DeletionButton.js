import { useState } from 'react';

import { ConfirmSheet, leaveForm, WriteButton } from '../../../components/ui';

const SUCCESS_MESSAGES = { review: 'Review deleted', reply: 'Reply deleted' };

/**
 * Deletes a review or a reply after a confirmation, then leaves its form.
 *
 * @param {{
 *   subject: 'review' | 'reply',
 *   consequence: string,
 *   mutation: import('@tanstack/react-query').UseMutationResult,
 * }} props
 */
export function DeletionButton({ subject, consequence, mutation }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted() {
    setIsConfirming(false);
    leaveForm(SUCCESS_MESSAGES[subject]);
  }

  return (
    <>
      <WriteButton
        label={`Delete ${subject}`}
        icon="trash-2"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Delete your ${subject}?`}
        message={consequence}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: handleDeleted })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
