import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RidgeScene } from '../../../components/ui';
import { colors, radii } from '../../../theme';
import { ACTIVITY_TYPES } from '../activityTypes';

const MAX_ICON_SIZE = 56;

/**
 * An activity's photo, or a drawn scene with its type's icon when there is none or it cannot be
 * loaded. `size` makes a rounded square; otherwise `style` gives the size. It loads the thumbnail
 * unless `isFullSize`.
 *
 * @param {{
 *   photo?: { url: string, thumbnailUrl: string, blurhash: string } | null,
 *   type: keyof typeof ACTIVITY_TYPES,
 *   size?: number,
 *   isFullSize?: boolean,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export function ActivityPhoto({ photo, type, size, isFullSize = false, style }) {
  const [failedUrls, setFailedUrls] = useState([]);
  // Offline, the thumbnail is often cached when the full photo is not.
  const candidateUrls = photo ? [isFullSize && photo.url, photo.thumbnailUrl] : [];
  const url = candidateUrls.find((candidate) => candidate && !failedUrls.includes(candidate));
  const square = size && { width: size, height: size, borderRadius: radii.thumbnail };

  return (
    <View aria-hidden style={[styles.frame, square, style]}>
      {url ? (
        <Image
          accessibilityLabel=""
          source={url}
          recyclingKey={url}
          placeholder={{ blurhash: photo.blurhash }}
          placeholderContentFit="cover"
          onError={() => setFailedUrls([...failedUrls, url])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <RidgeScene
          icon={ACTIVITY_TYPES[type].icon}
          iconSize={size ? Math.min(size * 0.3 + 14, MAX_ICON_SIZE) : MAX_ICON_SIZE}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.ridgeFar },
});
