import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  EmptyCard,
  GroupLabel,
  hasQueryContent,
  ListScreen,
  Notice,
  Row,
  RowGroupItem,
  RowsSkeleton,
  Skeleton,
  WriteButton,
} from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { useSessionQuery } from '../api';
import { AnnouncementsRow } from '../components/AnnouncementsRow';
import { CancelSessionSheet } from '../components/CancelSessionSheet';
import { OccupancyTile } from '../components/OccupancyTile';
import { RosterRow } from '../components/RosterRow';
import { SessionSummary } from '../components/SessionSummary';
import { ShareRosterButton } from '../components/ShareRosterButton';
import { WalkInRow } from '../components/WalkInRow';
import { hasStarted, isActive, isCancelled } from '../sessionState';

const SKELETON = (
  <>
    <Skeleton height={80} />
    <Skeleton height={100} />
    <RowsSkeleton />
  </>
);

function RosterHeader({ session }) {
  const { roster, cancellationReason } = session;
  return (
    <>
      <SessionSummary session={session} />
      {isCancelled(session) ? (
        <Notice
          tone="danger"
          icon="x-circle"
          title="You cancelled this session"
          message={cancellationReason && `“${cancellationReason}”`}
        />
      ) : (
        <OccupancyTile session={session} />
      )}
      <WalkInRow session={session} />
      <AnnouncementsRow session={session} />
      {roster.length > 0 && (
        <GroupLabel title="Guests" meta={formatCount(roster.length, 'booking')} />
      )}
    </>
  );
}

function EmptyRoster({ session }) {
  if (!isCancelled(session) && !hasStarted(session)) {
    return (
      <EmptyCard
        icon="users"
        title="No bookings yet"
        message="Guests appear here as soon as they book."
      />
    );
  }
  const params = { activityId: session.activityId };
  return (
    <EmptyCard
      icon="users"
      title={isCancelled(session) ? 'Anyone who had booked was told' : 'Nobody booked this session'}
      actions={[
        {
          label: 'Add another date',
          onPress: () => router.push({ pathname: '/sessions/new', params }),
        },
      ]}
    />
  );
}

function RosterActions({ session, onCancel }) {
  const isEditable = !hasStarted(session);
  const openForm = () => router.push(`/sessions/${session.id}/edit`);
  return (
    <Row>
      <WriteButton
        fill={!isEditable}
        label="Cancel session"
        variant="dangerMuted"
        onPress={onCancel}
      />
      {isEditable && <WriteButton fill label="Edit" onPress={openForm} />}
    </Row>
  );
}

export function RosterScreen() {
  const { id } = useLocalSearchParams();
  const query = useSessionQuery(id);
  const [isCancelling, setIsCancelling] = useState(false);
  const session = hasQueryContent(query) ? query.data : undefined;
  const hasActions = session && isActive(session);

  return (
    <ListScreen
      isGrouped
      title="Roster"
      actions={session?.booked > 0 && <ShareRosterButton session={session} />}
      subject="this roster"
      query={query}
      skeleton={SKELETON}
      listHeader={session && <RosterHeader session={session} />}
      items={session?.roster}
      keyExtractor={(entry) => entry.bookingId}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === session.roster.length - 1}>
          <RosterRow entry={item} />
        </RowGroupItem>
      )}
      empty={<EmptyRoster session={session} />}
      footer={
        hasActions && <RosterActions session={session} onCancel={() => setIsCancelling(true)} />
      }
    >
      {session && (
        <CancelSessionSheet
          session={session}
          isOpen={isCancelling}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </ListScreen>
  );
}
