import { Avatar, Card, Column, Row, Text } from '../../../components/ui';

const ROLE_LABELS = { adventurer: 'Adventurer', organizer: 'Organizer' };

/** @param {{ user: import('../api').Schemas['User'] }} props */
export function AccountCard({ user }) {
  return (
    <Card tone="dark">
      <Row gap="lg">
        <Avatar name={user.displayName} url={user.avatarUrl} size={64} tone="accent" />
        <Column fill gap="xxs">
          <Text variant="label" color="accent">
            {ROLE_LABELS[user.role]}
          </Text>
          <Text variant="section" color="textInverse" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" color="textInverseSecondary" numberOfLines={2}>
            {user.email}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
