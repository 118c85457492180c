import { showErrorToast, showToast, WriteButton } from '../../../components/ui';
import { useDeleteBlockMutation } from '../api';

/** @param {{ blockId: string, name: string }} props */
export function UnblockButton({ blockId, name }) {
  const mutation = useDeleteBlockMutation();
  const callbacks = { onSuccess: () => showToast('Unblocked'), onError: showErrorToast };
  return (
    <WriteButton
      label="Unblock"
      aria-label={`Unblock ${name}`}
      variant="muted"
      size="small"
      loading={mutation.isPending}
      onPress={() => mutation.mutate(blockId, callbacks)}
    />
  );
}
