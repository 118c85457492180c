import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { useAuthStore } from '../../../api/authStore';
import { useAllPages } from '../../../api/useAllPages';
import { Heading, HeroScreen, IconButton, ListItem, RowGroup } from '../../../components/ui';
import { formatPrice } from '../../../lib/money';
import { formatCount, joinDetails } from '../../../lib/text';
import { useActivityQuery } from '../../activities/api';
import { ActivityGallery } from '../../activities/components/ActivityGallery';
import { ActivitySummary } from '../../activities/components/ActivitySummary';
import { MeetingPointCard } from '../../activities/components/MeetingPointCard';
import { HiddenNotice } from '../../moderation/components/HiddenNotice';
import { useActivitySessionsQuery } from '../../sessions/api';
import { ArchiveButton } from '../components/ArchiveButton';
import { DraftDemand } from '../components/DraftDemand';
import { ListingFooter } from '../components/ListingFooter';
import { ListingSessions } from '../components/ListingSessions';
import { VisibilityNotice } from '../components/VisibilityNotice';

const openEditor = (activityId) => router.push(`/listings/${activityId}/edit`);

function ListingLinks({ activity: { id, pricePerPerson, currency, photos } }) {
  const photoCount = photos.length === 0 ? 'No photos yet' : formatCount(photos.length, 'photo');
  return (
    <RowGroup>
      <ListItem
        icon="edit-2"
        title="Edit details"
        subtitle={joinDetails(formatPrice(pricePerPerson, currency), photoCount)}
        onPress={() => openEditor(id)}
      />
      <ListItem
        icon="eye"
        title="Preview"
        subtitle="See it as adventurers do"
        onPress={() => router.push(`/activities/${id}`)}
      />
    </RowGroup>
  );
}

function ListingContent({ activity, sessionsQuery }) {
  const sessions = sessionsQuery.data?.items;
  return (
    <>
      {activity.isHidden ? (
        <HiddenNotice type="activity" />
      ) : (
        <VisibilityNotice status={activity.status} sessions={sessions} />
      )}
      {activity.status === 'draft' && <DraftDemand activity={activity} sessions={sessions} />}
      <ActivitySummary activity={activity} />
      <ListingLinks activity={activity} />
      <ListingSessions query={sessionsQuery} />
      <Heading title="Meeting point" />
      <MeetingPointCard activity={activity} />
      <ArchiveButton activity={activity} />
    </>
  );
}

/** The owner's page of an activity. */
export function ListingScreen() {
  const { id } = useLocalSearchParams();
  const query = useActivityQuery(id);
  const sessionsQuery = useAllPages(useActivitySessionsQuery(id));
  const companyId = useAuthStore((state) => state.companyId);
  const activity = query.data;

  if (activity && activity.companyId !== companyId) return <Redirect href={`/activities/${id}`} />;
  return (
    <HeroScreen
      query={query}
      subject="this activity"
      title={activity?.title}
      hero={<ActivityGallery activity={activity} />}
      isHeroLight={activity?.photos.length === 0}
      actions={<IconButton icon="edit-2" label="Edit activity" onPress={() => openEditor(id)} />}
      footer={!activity?.isHidden && <ListingFooter activity={activity} />}
      onRefresh={() => Promise.all([query.refetch(), sessionsQuery.refetch()])}
    >
      {() => <ListingContent activity={activity} sessionsQuery={sessionsQuery} />}
    </HeroScreen>
  );
}
