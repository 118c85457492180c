import { StyleSheet, View } from 'react-native';

import { Field } from '../../../components/ui';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoTile } from './PhotoTile';

/**
 * One wide photo. `uploads` has a `maxCount` of 1.
 *
 * @param {{ uploads: ReturnType<typeof import('../usePhotoUploads').usePhotoUploads> }} props
 */
export function CoverField({ uploads }) {
  const [photo] = uploads.photos;
  return (
    <Field label="Cover photo" error={uploads.errorMessage}>
      <View style={styles.frame}>
        {photo ? (
          <PhotoTile
            photo={photo}
            uploads={uploads}
            name="cover photo"
            badge="Change"
            action={{ label: 'Change cover photo', onPress: uploads.addPhotos }}
          />
        ) : (
          <AddPhotoTile label="Add cover photo" onPress={uploads.addPhotos} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2.4 },
});
