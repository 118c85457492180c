import { router } from 'expo-router';

import { Card, Column, EmptyCard, Icon, ListScreen, Row, Text } from '../../../components/ui';
import { HiddenNotice } from '../../moderation/components/HiddenNotice';
import { useOwnReviewsQuery } from '../api';
import { ReviewBody } from './ReviewCard';
import { ReviewSkeleton } from './ReviewSkeleton';

function OwnReviewCard({ review }) {
  const openEditor = () => router.push(`/bookings/${review.bookingId}/review`);
  return (
    <Card
      {...(!review.isHidden && {
        accessibilityHint: 'Opens the review to edit or delete it',
        onPress: openEditor,
      })}
    >
      <Row gap="md" align="flex-start">
        <Column fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {review.activityTitle}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {review.companyName}
          </Text>
        </Column>
        {!review.isHidden && <Icon name="edit-2" size={18} />}
      </Row>
      <ReviewBody review={review} />
      {review.isHidden && <HiddenNotice type="review" />}
    </Card>
  );
}

/**
 * The My Reviews section of Profile, as a whole tab screen under `header`.
 *
 * @param {{ header: import('react').ReactNode, onShowBookings: () => void }} props
 */
export function OwnReviewList({ header, onShowBookings }) {
  return (
    <ListScreen
      isTab
      header={header}
      query={useOwnReviewsQuery()}
      subject="your reviews"
      renderItem={({ item }) => <OwnReviewCard review={item} />}
      skeleton={<ReviewSkeleton />}
      empty={
        <EmptyCard
          hasScene
          icon="star"
          title="No reviews yet"
          message="After a trip, tell others how it was."
          actions={[{ label: 'See your trips', onPress: onShowBookings }]}
        />
      }
    />
  );
}
