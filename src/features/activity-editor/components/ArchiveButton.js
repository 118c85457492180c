import { useState } from 'react';

import { ConfirmSheet, showToast, WriteButton } from '../../../components/ui';
import { useUpdateActivityMutation } from '../api';

const CONSEQUENCES = {
  draft: 'It moves to Archived, where you can still edit and publish it.',
  published:
    "It leaves the map and takes no new bookings. Existing bookings stand, so cancel any session that you won't run. You can publish it again at any time.",
};

/** @param {{ activity: import('../api').Schemas['Activity'] }} props */
export function ArchiveButton({ activity }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useUpdateActivityMutation(activity.id);

  function closeSheet() {
    setIsConfirming(false);
    mutation.reset();
  }

  function archiveActivity() {
    const onSuccess = () => {
      closeSheet();
      showToast('Activity archived');
    };
    mutation.mutate({ status: 'archived' }, { onSuccess });
  }

  return (
    <>
      {activity.status !== 'archived' && (
        <WriteButton
          label="Archive activity"
          icon="archive"
          variant="dangerText"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Archive this activity?"
        message={CONSEQUENCES[activity.status]}
        confirmLabel="Archive"
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={archiveActivity}
        onClose={closeSheet}
      />
    </>
  );
}
