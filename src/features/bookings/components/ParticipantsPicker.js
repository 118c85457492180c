import { Card, Column, Row, Stepper, Text } from '../../../components/ui';

/**
 * @param {{ value: number, max: number, hint: string, onChange: (value: number) => void }} props
 */
export function ParticipantsPicker({ value, max, hint, onChange }) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column gap="xxs">
          <Text variant="rowTitle">Participants</Text>
          <Text variant="caption">{hint}</Text>
        </Column>
        <Stepper label="participants" value={value} max={max} onChange={onChange} />
      </Row>
    </Card>
  );
}
