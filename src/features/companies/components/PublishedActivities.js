import { useState } from 'react';

import {
  Button,
  CardSkeleton,
  Column,
  EmptyCard,
  Heading,
  QueryView,
  showErrorToast,
} from '../../../components/ui';
import { ActivityCard } from '../../activities/components/ActivityCard';

const PREVIEW_COUNT = 4;

/** A company's activities, a few at first so that the reviews below stay in reach. */
export function PublishedActivities({ query }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const activities = query.data?.items ?? [];
  const shownActivities = isExpanded ? activities : activities.slice(0, PREVIEW_COUNT);
  const hasMore = shownActivities.length < activities.length || query.hasNextPage;

  async function showMore() {
    setIsExpanded(true);
    const result = isExpanded ? await query.fetchNextPage() : null;
    if (result?.error) showErrorToast(result.error);
  }

  return (
    <Column gap="sm">
      <Heading title="Activities" />
      <QueryView query={query} subject="the activities" skeleton={<CardSkeleton count={2} />}>
        {() =>
          activities.length === 0 ? (
            <EmptyCard
              icon="compass"
              title="Nothing on offer right now"
              message="Followers are told when a new activity is published."
            />
          ) : (
            shownActivities.map((activity) => (
              <ActivityCard key={activity.id} activity={activity} />
            ))
          )
        }
      </QueryView>
      {hasMore && (
        <Button
          label="Show more activities"
          variant="muted"
          loading={query.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </Column>
  );
}
