import { useLocalSearchParams } from 'expo-router';

import { useAuthStore } from '../../../api/authStore';
import { Heading, HeroScreen, navigateBack, Notice, RowGroup } from '../../../components/ui';
import { ActivitySessionList } from '../../bookings/components/ActivitySessionList';
import { BookingBar } from '../../bookings/components/BookingBar';
import { BookingSheet } from '../../bookings/components/BookingSheet';
import { WaitlistSheet } from '../../bookings/components/WaitlistSheet';
import { useSessionSelection } from '../../bookings/useSessionSelection';
import { CompanyRow } from '../../companies/components/CompanyRow';
import { HiddenNotice } from '../../moderation/components/HiddenNotice';
import { ModerationMenu } from '../../moderation/components/ModerationMenu';
import { ReviewPreview } from '../../reviews/components/ReviewPreview';
import { useReviewsQuery } from '../../reviews/api';
import { useActivityQuery } from '../api';
import { ActivityGallery } from '../components/ActivityGallery';
import { ActivitySummary } from '../components/ActivitySummary';
import { MeetingPointCard } from '../components/MeetingPointCard';

const GONE = {
  title: 'This activity is no longer available',
  message: 'It has been taken off Wildweek.',
  actions: [{ label: 'Go back', onPress: navigateBack }],
};

function StatusNotice({ activity }) {
  const isOwner = useAuthStore((state) => state.companyId === activity.companyId);
  if (activity.isHidden) return <HiddenNotice type="activity" />;
  if (activity.status === 'archived') {
    return (
      <Notice
        tone="warning"
        icon="archive"
        title="No longer offered"
        message="Existing bookings still stand."
      />
    );
  }
  if (!isOwner) return null;
  const message =
    activity.status === 'draft'
      ? 'Adventurers will see this page once you publish it.'
      : 'This is how adventurers see your activity.';
  return <Notice icon="eye" title="Preview" message={message} />;
}

function ActivityMenu({ activity: { id, company } }) {
  const isOwner = useAuthStore((state) => state.companyId === company.id);
  const canBlock = useAuthStore((state) => state.role === 'adventurer');
  if (isOwner) return null;
  return (
    <ModerationMenu
      label="Report or block"
      reportTarget={{ type: 'activity', id }}
      blockTarget={canBlock && { type: 'company', id: company.id, name: company.name }}
    />
  );
}

export function ActivityDetailScreen() {
  const { id, sessionId, book } = useLocalSearchParams();
  const query = useActivityQuery(id);
  // Sessions and reviews load beside the activity, not after it.
  const selection = useSessionSelection(id, { sessionId, book });
  const reviewsQuery = useReviewsQuery({ activityId: id });
  const activity = query.data;
  const isOffered = activity?.status !== 'archived';

  function refresh() {
    return Promise.all([query.refetch(), selection.query.refetch(), reviewsQuery.refetch()]);
  }

  return (
    <HeroScreen
      query={query}
      subject="this activity"
      gone={GONE}
      onRefresh={refresh}
      title={activity?.title}
      isHeroLight={activity?.photos.length === 0}
      actions={<ActivityMenu activity={activity} />}
      hero={<ActivityGallery activity={activity} />}
      footer={isOffered && <BookingBar activity={activity} selection={selection} />}
    >
      {() => (
        <>
          <StatusNotice activity={activity} />
          <ActivitySummary activity={activity} durationMin={selection.session?.durationMin} />
          <RowGroup>
            <CompanyRow company={activity.company} />
          </RowGroup>
          {isOffered && <ActivitySessionList activity={activity} selection={selection} />}
          <Heading title="Meeting point" />
          <MeetingPointCard activity={activity} />
          <ReviewPreview activityId={id} />
          {isOffered && <BookingSheet activity={activity} selection={selection} />}
          {isOffered && <WaitlistSheet selection={selection} />}
        </>
      )}
    </HeroScreen>
  );
}
