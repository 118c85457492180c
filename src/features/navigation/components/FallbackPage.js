import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, RidgeScene, Text } from '../../../components/ui';
import { colors, radii, spacing } from '../../../theme';

/** A full page that says why there is no screen to show, with one way out. */
export function FallbackPage({ icon, title, message, action }) {
  const { top, bottom } = useSafeAreaInsets();
  const padding = { paddingTop: top + spacing.lg, paddingBottom: bottom + spacing.lg };
  return (
    <ScrollView style={styles.page} contentContainerStyle={[styles.content, padding]}>
      <RidgeScene icon={icon} iconSize={64} style={styles.scene} />
      <Column gap="sm">
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text align="center">{message}</Text>
      </Column>
      <Button {...action} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  scene: { height: 220, borderRadius: radii.card },
});
