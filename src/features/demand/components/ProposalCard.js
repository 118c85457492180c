import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { DateTile, ListItem, ProgressBar, RowGroup, Text } from '../../../components/ui';
import { formatLocalTime } from '../../../lib/dates';
import { spacing } from '../../../theme';
import { ACTIVITY_TYPES } from '../../activities/activityTypes';
import { formatDemandTitle, formatDemandWeek } from '../demandText';

function ProposalSessionRow({ session: { id, localStart, booked, capacity } }) {
  return (
    <ListItem
      leading={<DateTile date={localStart} />}
      title={booked === capacity ? 'Full' : `${booked} of ${capacity} filled`}
      subtitle={`Starts at ${formatLocalTime(localStart)}`}
      onPress={() => router.push(`/sessions/${id}`)}
    >
      <ProgressBar value={booked} max={capacity} style={styles.progress} />
    </ListItem>
  );
}

/** @param {{ proposal: import('../api').Schemas['Proposal'] }} props */
export function ProposalCard({ proposal }) {
  const { activityId, activityTitle, type, townName, sessions } = proposal;
  return (
    <RowGroup>
      <ListItem
        icon={ACTIVITY_TYPES[type].icon}
        title={activityTitle}
        subtitle={`${formatDemandTitle(type, townName)}, ${formatDemandWeek(proposal)}`}
        onPress={() => router.push(`/listings/${activityId}`)}
      >
        {sessions.length === 0 && (
          <Text variant="caption" color="warning">
            No session in that week any more
          </Text>
        )}
      </ListItem>
      {sessions.map((session) => (
        <ProposalSessionRow key={session.id} session={session} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
});
