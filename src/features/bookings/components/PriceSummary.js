import { Card, Divider, Row, Text } from '../../../components/ui';
import { formatPrice, formatTotal } from '../../../lib/money';
import { formatCount } from '../../../lib/text';

const CANCELLATION_TERMS = 'Cancel any time before the start.';

/**
 * The total for a party, and who is paid.
 *
 * @param {{ participants: number, pricePerPerson: string, currency: string, companyName: string }} props
 */
export function PriceSummary({ participants, pricePerPerson, currency, companyName }) {
  const isFree = Number(pricePerPerson) === 0;
  const total = formatTotal({ pricePerPerson, participants, currency });
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text>
          {isFree
            ? formatCount(participants, 'place')
            : `${participants} × ${formatPrice(pricePerPerson, currency)}`}
        </Text>
        <Text>{total}</Text>
      </Row>
      <Divider />
      <Row wrap justify="space-between">
        <Text variant="rowTitle">Total</Text>
        <Text variant="section">{total}</Text>
      </Row>
      <Text variant="caption">
        {isFree ? CANCELLATION_TERMS : `You pay ${companyName} directly. ${CANCELLATION_TERMS}`}
      </Text>
    </Card>
  );
}
