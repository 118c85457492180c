import { router, useLocalSearchParams } from 'expo-router';

import { useIsOnline } from '../../../api/useIsOnline';
import {
  CardSkeleton,
  EmptyCard,
  GroupLabel,
  hasQueryContent,
  IconButton,
  ListScreen,
  QueryView,
  Skeleton,
  StackScreen,
} from '../../../components/ui';
import { useAvailabilityQuery, useMatchingSessionsQuery } from '../api';
import { AvailabilitySummary } from '../components/AvailabilitySummary';
import { DeleteAvailabilityButton } from '../components/DeleteAvailabilityButton';
import { MatchingSessionCard } from '../components/MatchingSessionCard';
import { AVAILABILITY_GONE } from '../goneState';

const TITLE = 'Availability';

const SKELETON = (
  <>
    <Skeleton height={290} />
    <CardSkeleton count={2} />
  </>
);

export function AvailabilityScreen() {
  const { id } = useLocalSearchParams();
  const isOnline = useIsOnline();
  const windowQuery = useAvailabilityQuery(id);
  const sessionsQuery = useMatchingSessionsQuery(id);
  const refetchAll = () => Promise.all([windowQuery.refetch(), sessionsQuery.refetch()]);
  const openForm = () => router.push(`/availability/${id}/edit`);

  if (!hasQueryContent(windowQuery)) {
    return (
      <StackScreen title={TITLE} onRefresh={refetchAll}>
        <QueryView
          isPage
          query={{ ...windowQuery, refetch: refetchAll }}
          subject="this availability"
          skeleton={SKELETON}
          gone={AVAILABILITY_GONE}
        />
      </StackScreen>
    );
  }

  return (
    <ListScreen
      title={TITLE}
      actions={
        <>
          <IconButton
            icon="edit-2"
            label="Edit availability"
            disabled={!isOnline}
            onPress={openForm}
          />
          <DeleteAvailabilityButton availabilityId={id} />
        </>
      }
      query={sessionsQuery}
      onRefresh={refetchAll}
      subject="your matches"
      listHeader={
        <>
          <AvailabilitySummary availability={windowQuery.data} />
          <GroupLabel title="Open for booking" />
        </>
      }
      renderItem={({ item }) => <MatchingSessionCard session={item} />}
      skeleton={<CardSkeleton count={2} />}
      empty={
        <EmptyCard
          icon="bell"
          title="Nothing fits yet"
          message="Your days count towards the demand that organizers see. We'll tell you when one posts a match."
          actions={[{ label: 'Widen your search', disabled: !isOnline, onPress: openForm }]}
        />
      }
    />
  );
}
