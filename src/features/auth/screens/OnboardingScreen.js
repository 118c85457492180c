import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, Logo, Row } from '../../../components/ui';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../theme';
import { OnboardingPanel } from '../components/OnboardingPanel';
import { PageDots } from '../components/PageDots';
import { PromptLink } from '../components/PromptLink';

const PANELS = [
  {
    scene: 'fjord',
    headline: 'Find your wild.',
    subheadline: 'Guided days out,\nclose to you.',
    body: 'Hikes, paddles, climbs and more on one map. See at a glance who has places left.',
  },
  {
    scene: 'trail',
    headline: "Say when you're free.",
    subheadline: 'Local guides plan\nthe rest.',
    body: 'Mark your free days and what you love doing. Organizers see the demand, never your name.',
  },
  {
    scene: 'camp',
    headline: 'Book in a few taps.',
    subheadline: 'Then just show up\nand go.',
    body: 'Pay the organizer directly, and hear from us whenever the plan changes.',
  },
];

const openRolePicker = () => router.push('/choose-role');

export function OnboardingScreen() {
  const { Pager } = usePlatform();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PANELS.length - 1;

  return (
    <View style={styles.fill}>
      <Row justify="space-between" style={[styles.header, { top: insets.top + spacing.sm }]}>
        <Logo />
        <Button label="Skip" variant="text" size="small" onPress={openRolePicker} />
      </Row>
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex} style={styles.fill}>
        {PANELS.map((panel) => (
          <OnboardingPanel key={panel.scene} {...panel} />
        ))}
      </Pager>
      <Column gap="xs" style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        <Row justify="space-between">
          <PageDots pageCount={PANELS.length} pageIndex={pageIndex} />
          <Button
            repeatable={!isLastPage}
            label={isLastPage ? 'Get started' : 'Next'}
            trailingIcon="arrow-right"
            onPress={isLastPage ? openRolePicker : () => setPageIndex(pageIndex + 1)}
          />
        </Row>
        <PromptLink
          question="Have an account?"
          label="Log in"
          onPress={() => router.push('/login')}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { position: 'absolute', left: spacing.xl, right: spacing.sm, zIndex: 1 },
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
});
