import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/ui';
import { colors, spacing } from '../../../theme';
import { PhotoPager } from './PhotoPager';

function renderPhoto(photo, label) {
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={photo.url}
      placeholder={photo.thumbnailUrl}
      contentFit="contain"
      placeholderContentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The photos, uncropped and full screen. It is open while mounted. */
export function PhotoViewer({ onClose, ...pagerProps }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={styles.viewer}>
        <PhotoPager
          renderPhoto={renderPhoto}
          counterOffset={insets.bottom + spacing.lg}
          {...pagerProps}
        />
        <IconButton
          icon="x"
          label="Close"
          onPress={onClose}
          style={[styles.close, { top: insets.top + spacing.sm }]}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.surfaceInverse },
  close: { position: 'absolute', right: spacing.gutter },
});
