import { StyleSheet } from 'react-native';

import { Badge, Card, Column, ProgressBar, Row, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { colors } from '../../../theme';
import { hasEnded, hasStarted } from '../sessionState';
import { formatRemainingCapacity } from '../sessionText';

function describeState(session) {
  if (hasEnded(session)) return 'Completed';
  if (hasStarted(session)) return 'Happening now';
  return formatRemainingCapacity(session.remainingCapacity);
}

function describeWaitlist({ partyCount, participantCount }) {
  const parties = formatCount(partyCount, 'party', 'parties');
  return `${parties} on the waitlist, for ${formatCount(participantCount, 'place')}`;
}

/** @param {{ session: import('../api').SessionWithRoster }} props */
export function OccupancyTile({ session }) {
  return (
    <Card tone="dark">
      <Row wrap justify="space-between">
        <Column gap="xxs">
          <Text variant="label" color="accent">
            Places
          </Text>
          <Text variant="title" color="textInverse">
            {session.booked}
            <Text variant="rowTitle" weight="medium" color="textInverseSecondary">
              {` of ${session.capacity} filled`}
            </Text>
          </Text>
        </Column>
        <Badge label={describeState(session)} tone="accent" />
      </Row>
      <ProgressBar
        value={session.booked}
        max={session.capacity}
        color="accent"
        style={styles.track}
      />
      {session.waitlist.partyCount > 0 && !hasStarted(session) && (
        <Text variant="caption" color="textInverseSecondary">
          {describeWaitlist(session.waitlist)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.surfaceInverseMuted },
});
