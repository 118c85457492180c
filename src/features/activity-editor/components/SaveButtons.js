import { useFormState } from 'react-hook-form';

import { OfflineHint, Row, Text, WriteButton } from '../../../components/ui';
import { formatCount } from '../../../lib/text';

/** Points to what needs attention, since the form is too long to show it all at once. */
function getHint(errors, uploads) {
  if (Object.keys(errors).some((name) => name !== 'root')) {
    return { color: 'danger', text: 'Some details need another look.' };
  }
  if (uploads.isUploading) return { text: 'Uploading photos…' };
  if (uploads.failedCount > 0) {
    const photos = formatCount(uploads.failedCount, 'photo');
    return { color: 'warning', text: `${photos} didn't upload and will be left out.` };
  }
  return null;
}

/**
 * The footer of ActivityForm. A running upload disables it, and a failed one does not.
 *
 * @param {{
 *   editor: ReturnType<typeof import('../useActivityForm').useActivityForm>,
 *   isDraft: boolean,
 * }} props
 */
export function SaveButtons({ editor: { form, uploads, mutation, save }, isDraft }) {
  const { errors } = useFormState({ control: form.control });
  const hint = getHint(errors, uploads);

  function getButtonProps(status) {
    const loading = mutation.isPending && mutation.variables.status === status;
    const disabled = uploads.isUploading || (mutation.isPending && !loading);
    return { fill: true, loading, disabled, onPress: () => save(status) };
  }

  return (
    <>
      <OfflineHint />
      {hint && (
        <Text variant="caption" color={hint.color} align="center" aria-live="polite">
          {hint.text}
        </Text>
      )}
      <Row gap="md">
        {isDraft ? (
          <>
            <WriteButton label="Save draft" variant="muted" {...getButtonProps('draft')} />
            <WriteButton label="Publish" {...getButtonProps('published')} />
          </>
        ) : (
          <WriteButton label="Save changes" {...getButtonProps()} />
        )}
      </Row>
    </>
  );
}
