import {
  AdaptiveRow,
  Badge,
  Card,
  Column,
  IconCircle,
  Row,
  Text,
  useIsLargeText,
  WriteButton,
} from '../../../components/ui';
import { formatWeekday } from '../../../lib/dates';
import { formatDistance } from '../../../lib/geo';
import { getNumberFormatter } from '../../../lib/locale';
import { joinDetails } from '../../../lib/text';
import { ACTIVITY_TYPES } from '../../activities/activityTypes';
import { formatDemandTitle, formatDemandWeek } from '../demandText';

function getCoverageBadge({ covered, coveredByOwnCompany }) {
  if (coveredByOwnCompany) return { tone: 'success', icon: 'check', label: 'Covered by you' };
  return covered ? { label: 'Covered by others' } : { tone: 'warning', label: 'Uncovered' };
}

/** @param {{ cell: import('../api').Schemas['DemandCell'], onRespond: () => void }} props */
export function DemandCard({ cell, onRespond }) {
  const { type, town, adventurerCount, bestDay, distanceKm } = cell;
  const isLargeText = useIsLargeText();
  const details = joinDetails(
    distanceKm !== null && `${formatDistance(Math.max(1, Math.round(distanceKm)))} away`,
    bestDay && `Best day ${formatWeekday(bestDay, 'long')}`,
  );

  return (
    <Card gap="sm">
      <Row accessible gap="md" align="flex-start">
        {!isLargeText && <IconCircle icon={ACTIVITY_TYPES[type].icon} />}
        <Column fill gap="xxs">
          <AdaptiveRow align="flex-start">
            <Column fill gap="xxs">
              <Text variant="rowTitle">{formatDemandTitle(type, town.name)}</Text>
              <Text variant="control" weight="semibold" color="textBody">
                {formatDemandWeek(cell)}
              </Text>
            </Column>
            <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
              <Text variant="title">{getNumberFormatter().format(adventurerCount)}</Text>
              <Text variant="small" weight="medium" color="textSecondary">
                adventurers
              </Text>
            </Column>
          </AdaptiveRow>
          {details ? <Text variant="caption">{details}</Text> : null}
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <Badge {...getCoverageBadge(cell)} />
        {!cell.coveredByOwnCompany && (
          <WriteButton
            size="small"
            variant={cell.covered ? 'muted' : 'accent'}
            label="Respond"
            onPress={onRespond}
          />
        )}
      </Row>
    </Card>
  );
}
