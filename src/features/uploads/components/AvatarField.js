import { useIsOnline } from '../../../api/useIsOnline';
import { Avatar, Button, Column, Field, ProgressBar, Row } from '../../../components/ui';

function AvatarActions({ noun, uploads }) {
  const isOnline = useIsOnline();
  const [photo] = uploads.photos;
  const primaryAction =
    photo?.status === 'failed'
      ? { label: 'Retry', icon: 'refresh-cw', onPress: () => uploads.retryPhoto(photo) }
      : { label: photo ? 'Change' : 'Add', icon: 'image', onPress: uploads.addPhotos };
  return (
    <Row wrap gap="xs">
      <Button
        {...primaryAction}
        aria-label={`${primaryAction.label} ${noun}`}
        variant="muted"
        size="small"
        disabled={!isOnline}
      />
      {photo && (
        <Button
          label="Remove"
          aria-label={`Remove ${noun}`}
          variant="text"
          size="small"
          onPress={() => uploads.removePhoto(photo)}
        />
      )}
    </Row>
  );
}

/**
 * A round picture, such as a profile photo or a logo, that shows the initials of `name` while
 * empty. `uploads` has a `maxCount` of 1.
 *
 * @param {{
 *   label: string,
 *   name: string,
 *   uploads: ReturnType<typeof import('../usePhotoUploads').usePhotoUploads>,
 *   tone?: import('../../../theme/colors').ToneName,
 * }} props
 */
export function AvatarField({ label, name, uploads, tone = 'accent' }) {
  const [photo] = uploads.photos;
  const noun = label.toLowerCase();
  return (
    <Field label={label} error={uploads.errorMessage}>
      <Row gap="md">
        <Avatar name={name} url={photo?.previewUri} size={68} tone={tone} />
        <Column fill gap="sm">
          <AvatarActions noun={noun} uploads={uploads} />
          {uploads.isUploading && (
            <ProgressBar label={`Uploading ${noun}`} value={photo.progress ?? 0} />
          )}
        </Column>
      </Row>
    </Field>
  );
}
