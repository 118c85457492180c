import { Card, Column, Row, Stepper, Text } from '../../../components/ui';

/**
 * @param {{
 *   value: number,
 *   min?: number,
 *   max: number,
 *   hint: string,
 *   onChange: (value: number) => void,
 *   children?: import('react').ReactNode,
 * }} props
 */
export function ParticipantsPicker({ value, min, max, hint, onChange, children }) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column gap="xxs">
          <Text variant="rowTitle">Participants</Text>
          <Text variant="caption">{hint}</Text>
        </Column>
        <Stepper label="participants" value={value} min={min} max={max} onChange={onChange} />
      </Row>
      {children}
    </Card>
  );
}
