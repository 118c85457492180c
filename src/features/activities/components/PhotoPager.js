import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/ui';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../theme';

/** Swipeable photos that fill their parent, with a "1 / 5" counter `counterOffset` above its bottom edge. */
export function PhotoPager({ photos, index, onIndexChange, renderPhoto, counterOffset }) {
  const { Pager } = usePlatform();
  return (
    <>
      <Pager pageIndex={index} onPageChange={onIndexChange} style={StyleSheet.absoluteFill}>
        {photos.map((photo, photoIndex) => (
          <View key={photo.url} collapsable={false} style={styles.page}>
            {renderPhoto(photo, `Photo ${photoIndex + 1} of ${photos.length}`)}
          </View>
        ))}
      </Pager>
      {photos.length > 1 && (
        <Badge
          tone="dark"
          label={`${index + 1} / ${photos.length}`}
          style={[styles.counter, { bottom: counterOffset }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', height: '100%' },
  counter: { position: 'absolute', right: spacing.gutter },
});
