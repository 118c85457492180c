import { Card, Column, IconCircle, Row, Text } from '../../../components/ui';

const STEPS = [
  { icon: 'calendar', text: "Say when you're free, where, and for what." },
  { icon: 'users', text: 'Organizers see the demand, never who you are.' },
  { icon: 'bell', text: 'You hear as soon as something fits.' },
];

/** Explains availability to someone who has declared none. */
export function AvailabilityIntroduction() {
  return (
    <Card tone="dark">
      <Column>
        <Text variant="section" color="textInverse" role="heading" aria-level={2}>
          Name your days.
        </Text>
        <Text variant="section" weight="light" color="textInverse">
          Let the trip come to you.
        </Text>
      </Column>
      {STEPS.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <IconCircle icon={icon} tone="accent" size={34} />
          <Column fill>
            <Text color="textInverse">{text}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
