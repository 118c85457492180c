import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Column,
  IconCircle,
  OnboardingScene,
  Row,
  StackScreen,
  Text,
} from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import { Headline } from '../components/Headline';

const ROLES = [
  {
    role: 'adventurer',
    scene: 'fjord',
    title: "I'm an Adventurer",
    description: "Find activities nearby, book places and say when you're free.",
  },
  {
    role: 'organizer',
    scene: 'camp',
    title: "I'm an Organizer",
    description: 'Post your activities, fill your sessions and see what people ask for.',
  },
];

function RoleCard({ role, scene, title, description }) {
  return (
    <Card
      padding="sm"
      gap="xs"
      onPress={() => router.push({ pathname: '/register', params: { role } })}
      style={styles.card}
    >
      <View style={styles.sceneFrame}>
        <OnboardingScene name={scene} style={styles.scene} />
      </View>
      <Row gap="md" style={styles.caption}>
        <Column fill gap="xxs">
          <Text variant="section">{title}</Text>
          <Text variant="caption">{description}</Text>
        </Column>
        <IconCircle icon="arrow-right" tone="accent" />
      </Row>
    </Card>
  );
}

export function ChooseRoleScreen() {
  return (
    <StackScreen>
      <Headline title="What brings you" subtitle="to Wildweek?" style={styles.headline} />
      {ROLES.map((option) => (
        <RoleCard key={option.role} {...option} />
      ))}
      <Text variant="caption" align="center">
        An account keeps the role it was created with.
      </Text>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  card: { flexGrow: 1 },
  sceneFrame: { flexGrow: 1, minHeight: 84, overflow: 'hidden', borderRadius: radii.photo },
  // Crops the ground that onboarding covers with its panel.
  scene: { marginBottom: -radii.sheet },
  caption: { padding: spacing.sm },
});
