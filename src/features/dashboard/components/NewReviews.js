import { router } from 'expo-router';

import { useAuthStore } from '../../../api/authStore';
import { EmptyCard, Heading } from '../../../components/ui';
import { ReviewCard } from '../../reviews/components/ReviewCard';

const MAX_LINES = 3;

/** @param {{ reviews: import('../api').Dashboard['newReviews'] }} props */
export function NewReviews({ reviews }) {
  const companyId = useAuthStore((state) => state.companyId);
  const seeAll = {
    label: 'See all',
    onPress: () => router.push(`/companies/${companyId}/reviews`),
  };
  return (
    <>
      <Heading title="New reviews" action={reviews.length > 0 && seeAll} />
      {reviews.length === 0 && (
        <EmptyCard
          icon="star"
          title="No reviews yet"
          message="Guests can review a trip once it has ended."
        />
      )}
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} maxLines={MAX_LINES} />
      ))}
    </>
  );
}
