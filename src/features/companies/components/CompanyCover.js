import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { RidgeScene } from '../../../components/ui';

/**
 * The cover photo over a drawn scene, which shows when there is none or it cannot be loaded.
 * `style` gives the size, and `isBanner` goes to RidgeScene.
 *
 * @param {{
 *   company: { coverUrl?: string | null, coverBlurhash?: string | null },
 *   isBanner?: boolean,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export function CompanyCover({ company, isBanner, style }) {
  const { coverUrl, coverBlurhash } = company;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <RidgeScene isBanner={isBanner} style={StyleSheet.absoluteFill} />
      {coverUrl ? (
        <Image
          accessibilityLabel=""
          source={coverUrl}
          placeholder={coverBlurhash ? { blurhash: coverBlurhash } : undefined}
          placeholderContentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
