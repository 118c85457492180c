import { useLocalSearchParams } from 'expo-router';

import { hasQueryContent, ListScreen, Notice, Skeleton } from '../../../components/ui';
import { useReviewsQuery } from '../api';
import { NoReviewsCard } from '../components/NoReviewsCard';
import { ReviewCard } from '../components/ReviewCard';
import { ReviewSkeleton } from '../components/ReviewSkeleton';
import { ReviewSummary } from '../components/ReviewSummary';

const SKELETON = (
  <>
    <Skeleton height={120} />
    <ReviewSkeleton count={3} />
  </>
);

const ALL_BLOCKED_NOTICE = (
  <Notice tone="muted" icon="slash" message="These reviews are all by people you've blocked." />
);

/** @param {import('../api').ReviewSubject} subject */
function ReviewList(subject) {
  const query = useReviewsQuery(subject);
  const hasReviews = hasQueryContent(query) && query.data.summary.ratingCount > 0;
  return (
    <ListScreen
      title="Reviews"
      query={query}
      subject="the reviews"
      listHeader={hasReviews && <ReviewSummary summary={query.data.summary} />}
      renderItem={({ item }) => <ReviewCard review={item} showActivity={!subject.activityId} />}
      skeleton={SKELETON}
      empty={hasReviews ? ALL_BLOCKED_NOTICE : <NoReviewsCard />}
    />
  );
}

export function ActivityReviewsScreen() {
  return <ReviewList activityId={useLocalSearchParams().id} />;
}

export function CompanyReviewsScreen() {
  return <ReviewList companyId={useLocalSearchParams().id} />;
}
