import { ConfirmSheet, showToast } from '../../../components/ui';
import { useCreateBlockMutation } from '../api';

const TEXTS = {
  company: {
    title: 'Block organizer?',
    describe: (name) =>
      `Activities by ${name} will leave your map, matches, waitlists and notifications, and you'll stop following them. Trips you've booked stay.`,
  },
  review: {
    title: 'Block author?',
    describe: (name) =>
      `You'll no longer see reviews by ${name}. Everyone else still will, and ratings stay the same.`,
  },
};

/** @typedef {{ type: import('../api').Schemas['BlockTargetType'], id: string, name: string }} BlockTarget */

/**
 * Open while it is mounted.
 *
 * @param {{ target: BlockTarget, onClose: () => void }} props
 */
export function BlockSheet({ target: { type, id, name }, onClose }) {
  const mutation = useCreateBlockMutation();
  const { title, describe } = TEXTS[type];

  function handleSuccess() {
    showToast('Blocked. You can undo this in Settings.');
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      title={title}
      message={`${describe(name)} We won't tell them.`}
      confirmLabel="Block"
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={() =>
        mutation.mutate({ targetType: type, targetId: id }, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    />
  );
}
