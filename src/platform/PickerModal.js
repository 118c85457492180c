import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Row, Text } from '../components/ui';
import { colors, radii, spacing } from '../theme';

/** Frames a picker that has no dialog of its own. A Modal stacks above any open bottom sheet. */
export function PickerModal({ title, onConfirm, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <Pressable role="button" aria-label="Close" style={styles.backdrop} onPress={onDismiss} />
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          {children}
          <Row>
            <Button fill label="Cancel" variant="muted" onPress={onDismiss} />
            <Button fill label="Done" onPress={onConfirm} />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  panel: {
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
