import { StyleSheet, View } from 'react-native';

import { Field } from '../../../components/ui';
import { spacing } from '../../../theme';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoTile } from './PhotoTile';

/**
 * The photos of an activity, three to a row. Pressing one makes it the cover.
 *
 * @param {{
 *   uploads: ReturnType<typeof import('../usePhotoUploads').usePhotoUploads>,
 *   error?: string,
 * }} props
 */
export function PhotoGridField({ uploads, error }) {
  const { photos, maxCount } = uploads;
  return (
    <Field
      label={`Photos · ${photos.length} of ${maxCount}`}
      hint={photos.length > 1 ? 'Tap a photo to make it the cover.' : undefined}
      error={error ?? uploads.errorMessage}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.key} style={styles.cell}>
            <PhotoTile
              photo={photo}
              uploads={uploads}
              name={`photo ${index + 1}`}
              badge={index === 0 ? 'Cover' : undefined}
              action={{
                label: index === 0 ? 'Cover photo' : `Make photo ${index + 1} the cover`,
                onPress: () => uploads.setCover(photo),
              }}
            />
          </View>
        ))}
        {photos.length < maxCount && (
          <View style={photos.length > 0 ? styles.cell : styles.onlyCell}>
            <AddPhotoTile label="Add photos" onPress={uploads.addPhotos} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  onlyCell: { width: '100%', height: 120, padding: spacing.xs },
  cell: { width: '33.33%', aspectRatio: 1.1, padding: spacing.xs },
});
