import { ScrollView, StyleSheet } from 'react-native';

import { Column, OnboardingScene, Text, useIsShortScreen } from '../../../components/ui';
import { colors, radii, spacing } from '../../../theme';
import { Headline } from './Headline';

/** One page of onboarding: a landscape above a two-weight headline. It scrolls at large text sizes. */
export function OnboardingPanel({ scene, headline, subheadline, body }) {
  const isTall = !useIsShortScreen();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      <OnboardingScene name={scene} style={styles.scene} />
      <Column gap="md" style={[styles.panel, isTall && styles.tallPanel]}>
        <Headline title={headline} subtitle={subheadline} />
        <Text>{body}</Text>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  // Any lower, and the header would lie over the dark ridges.
  scene: { minHeight: 270 },
  tallPanel: { minHeight: 232, paddingTop: spacing.xxl },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
