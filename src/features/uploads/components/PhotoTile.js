import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/useIsOnline';
import { Badge, IconCircle, ProgressBar, Touchable } from '../../../components/ui';
import { colors, radii, sizes, spacing } from '../../../theme';

/**
 * A photo with its upload state and a remove button. A press retries a failed upload, and otherwise
 * runs `action`. `name` identifies the photo to screen readers, as in "photo 2".
 *
 * @param {{
 *   photo: import('../usePhotoUploads').PhotoItem,
 *   uploads: ReturnType<typeof import('../usePhotoUploads').usePhotoUploads>,
 *   name: string,
 *   badge?: string,
 *   action: { label: string, onPress: () => void },
 * }} props
 */
export function PhotoTile({ photo, uploads, name, badge, action }) {
  const isOnline = useIsOnline();
  const hasFailed = photo.status === 'failed';
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={hasFailed ? `Retry ${name}` : action.label}
        disabled={hasFailed && !isOnline}
        onPress={hasFailed ? () => uploads.retryPhoto(photo) : action.onPress}
        style={styles.photo}
      >
        <Image accessibilityLabel="" source={photo.previewUri} style={StyleSheet.absoluteFill} />
        {photo.status !== 'uploaded' && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
        {hasFailed && <Badge label="Retry" icon="refresh-cw" tone="warning" style={styles.badge} />}
        {badge && !hasFailed && <Badge label={badge} tone="dark" style={styles.badge} />}
      </Touchable>
      {photo.status === 'uploading' && (
        <ProgressBar
          label={`Uploading ${name}`}
          value={photo.progress ?? 0}
          color="accent"
          style={styles.progress}
        />
      )}
      <Touchable
        aria-label={`Remove ${name}`}
        onPress={() => uploads.removePhoto(photo)}
        style={styles.removeButton}
      >
        <IconCircle icon="x" tone="surface" size={28} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  photo: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  badge: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  progress: {
    position: 'absolute',
    top: '50%',
    right: spacing.lg,
    left: spacing.lg,
    backgroundColor: colors.ridgeMiddle,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
});
