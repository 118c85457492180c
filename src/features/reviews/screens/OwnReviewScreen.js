import { router, useLocalSearchParams } from 'expo-router';

import { ListItem, QueryView, RowGroup, StackScreen } from '../../../components/ui';
import { HiddenNotice } from '../../moderation/components/HiddenNotice';
import { openReportForm } from '../../moderation/reportLink';
import { useReviewQuery } from '../api';
import { ReviewCard } from '../components/ReviewCard';
import { ReviewSkeleton } from '../components/ReviewSkeleton';

function ReviewLinks({ review: { id, bookingId, reply } }) {
  return (
    <RowGroup>
      <ListItem
        icon="edit-2"
        title="Edit review"
        onPress={() => router.push(`/bookings/${bookingId}/review`)}
      />
      {reply && (
        <ListItem
          icon="flag"
          iconTone="muted"
          title="Report the reply"
          onPress={() => openReportForm({ type: 'review', id, subject: 'reply' })}
        />
      )}
    </RowGroup>
  );
}

/** One of the Adventurer's reviews with its reply. The notification of a reply opens it. */
export function OwnReviewScreen() {
  const query = useReviewQuery(useLocalSearchParams().id);
  return (
    <StackScreen title="Your review" query={query}>
      <QueryView isPage query={query} subject="your review" skeleton={<ReviewSkeleton count={1} />}>
        {(review) => (
          <>
            {review.isHidden && <HiddenNotice type="review" />}
            <ReviewCard review={review} />
            {!review.isHidden && <ReviewLinks review={review} />}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
