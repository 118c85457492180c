import { router } from 'expo-router';

import { Column, Heading, QueryView } from '../../../components/ui';
import { getReviewsPath, useReviewsQuery } from '../api';
import { NoReviewsCard } from './NoReviewsCard';
import { ReviewCard } from './ReviewCard';
import { ReviewSkeleton } from './ReviewSkeleton';
import { ReviewSummary } from './ReviewSummary';

const PREVIEW_COUNT = 2;
const PREVIEW_LINE_COUNT = 4;

/**
 * The "Reviews" section of an activity or a company: the distribution and the newest reviews.
 *
 * @param {import('../api').ReviewSubject} subject
 */
export function ReviewPreview(subject) {
  const query = useReviewsQuery(subject);
  const hasReviews = query.data?.summary.ratingCount > 0;
  const seeAll = { label: 'See all', onPress: () => router.push(getReviewsPath(subject)) };

  return (
    <Column gap="sm">
      <Heading title="Reviews" action={hasReviews ? seeAll : undefined} />
      <QueryView query={query} subject="the reviews" skeleton={<ReviewSkeleton count={1} />}>
        {({ summary, items }) =>
          hasReviews ? (
            <>
              <ReviewSummary summary={summary} />
              {items.slice(0, PREVIEW_COUNT).map((review) => (
                <ReviewCard
                  key={review.id}
                  review={review}
                  showActivity={!subject.activityId}
                  maxLines={PREVIEW_LINE_COUNT}
                />
              ))}
            </>
          ) : (
            <NoReviewsCard />
          )
        }
      </QueryView>
    </Column>
  );
}
